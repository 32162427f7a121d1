import type { UserSummary } from '@eloba/contract/people';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportSheet, type ReportSheetTarget } from '@/components/moderation/report-sheet';
import { MenuButton } from '@/components/ui/menu-button';
import { useScreenRouter } from '@/hooks/common/use-screen-router';
import { useBlockUser } from '@/hooks/people/use-block-user';

export function ProfileMenu({ user }: { user: UserSummary }) {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const { blockUser } = useBlockUser();
  const [reportTarget, setReportTarget] = useState<ReportSheetTarget | null>(null);

  async function blockAndLeave() {
    if (await blockUser(user)) screenRouter.goBack();
  }

  return (
    <>
      <MenuButton
        title={user.displayName}
        actions={[
          {
            label: t('common.report'),
            icon: 'flag-outline',
            onPress: () => setReportTarget({ type: 'user', id: user.id }),
          },
          {
            label: t('people.block.action'),
            icon: 'ban-outline',
            isDestructive: true,
            onPress: blockAndLeave,
          },
        ]}
      />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
}
