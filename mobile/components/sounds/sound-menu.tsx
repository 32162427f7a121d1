import type { Sound } from '@eloba/contract/sounds';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportSheet, type ReportSheetTarget } from '@/components/moderation/report-sheet';
import { MenuButton } from '@/components/ui/menu-button';
import { useAccount } from '@/hooks/common/use-account';
import { useScreenRouter } from '@/hooks/common/use-screen-router';
import { useSoundActions } from '@/hooks/sounds/use-sound-actions';

export function SoundMenu({ sound }: { sound: Sound }) {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const account = useAccount();
  const { withdrawSound } = useSoundActions(sound);
  const [reportTarget, setReportTarget] = useState<ReportSheetTarget | null>(null);
  const { id, ownerId, sourcePostId } = sound;
  const canWithdraw = ownerId ? ownerId === account.id : account.role === 'moderator';

  async function withdrawAndLeave() {
    if (await withdrawSound()) screenRouter.goBack();
  }

  return (
    <>
      <MenuButton
        title={t('sounds.title')}
        actions={[
          ownerId !== null && {
            icon: 'person-outline',
            label: t('sounds.openOwner'),
            onPress: () => router.push(`/people/${ownerId}`),
          },
          sourcePostId !== null && {
            icon: 'videocam-outline',
            label: t('sounds.openSource'),
            onPress: () => router.push(`/posts/${sourcePostId}`),
          },
          canWithdraw
            ? {
                icon: 'trash-outline',
                label: t('sounds.withdraw'),
                isDestructive: true,
                onPress: withdrawAndLeave,
              }
            : {
                icon: 'flag-outline',
                label: t('common.report'),
                isDestructive: true,
                onPress: () => setReportTarget({ type: 'sound', id }),
              },
        ]}
      />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
}
