import type { ApplicantProfile } from '@eloba/contract/people';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { openLink } from '@/lib/open-link';
import { shareCvFile } from '@/lib/people/cv-files';
import { showErrorToast } from '@/lib/toast';

/** Opens a member's CV. Renders nothing when they have none that the viewer may see. */
export function CvButton({ profile }: { profile: Pick<ApplicantProfile, 'cvUrl' | 'cvKind'> }) {
  const { t } = useTranslation();
  const [isOpening, setIsOpening] = useState(false);
  const { cvUrl, cvKind } = profile;
  if (!cvUrl) return null;

  const openCv = async () => {
    setIsOpening(true);
    await (cvKind === 'file' ? shareCvFile(cvUrl) : openLink(cvUrl)).catch(showErrorToast);
    setIsOpening(false);
  };

  return (
    <Button
      isCompact
      variant="tinted"
      icon={cvKind === 'file' ? 'document-text-outline' : 'link-outline'}
      label={t('people.openCv')}
      isLoading={isOpening}
      onPress={openCv}
    />
  );
}
