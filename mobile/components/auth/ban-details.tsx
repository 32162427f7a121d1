import { DELETION_PAGE_PATH } from '@eloba/contract/people';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { usePreference } from '@/hooks/common/use-preference';
import { openLink } from '@/lib/open-link';
import { getServices } from '@/lib/services';
import { showErrorToast } from '@/lib/toast';

/** A banned member gets no new session, so they delete the account on the server's page. */
export function BanDetails({ reason }: { reason: string }) {
  const { t } = useTranslation();
  const language = usePreference('language');
  const deletionUrl = `${getServices().apiUrl}${DELETION_PAGE_PATH}?language=${language}`;
  return (
    <>
      <Notice tone="warning" title={t('settings.banned.reason')} message={reason} />
      <Button
        variant="dangerOutline"
        label={t('settings.deletion.title')}
        onPress={() => openLink(deletionUrl).catch(showErrorToast)}
      />
    </>
  );
}
