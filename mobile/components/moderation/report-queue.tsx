import type { ReportCase } from '@eloba/contract/moderation';
import type { ReportTargetType } from '@eloba/contract/reports';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedList } from '@/components/common/paged-list';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { showErrorToast, showToast } from '@/lib/toast';
import { useDecideCaseMutation, useListReportCasesInfiniteQuery } from '@/store/api/moderation-api';
import { OwnerRow } from './owner-row';
import type { QueueSheetControls } from './queue-sheets';
import { CaseReports } from './report-details';

const TARGET_ROUTES: Partial<Record<ReportTargetType, string>> = {
  post: 'posts',
  listing: 'listings',
  help: 'help',
  sound: 'sounds',
  event: 'events',
};

function ReportCaseCard({
  reportCase,
  sheets,
}: {
  reportCase: ReportCase;
  sheets: QueueSheetControls;
}) {
  const { t } = useTranslation();
  const [decideCase, decision] = useDecideCaseMutation();
  const { id, targetType, targetId, owner, canRemove, canBan } = reportCase;
  const route = TARGET_ROUTES[targetType];
  const mainAction = canRemove ? 'remove' : 'ban';

  const sendDismissal = () =>
    decideCase({ id, action: 'dismiss' })
      .unwrap()
      .then(() => showToast(t('moderation.outcomes.dismiss')), showErrorToast);

  function requestDecision(action: 'remove' | 'ban') {
    sheets.requestReason({
      action,
      subjectId: id,
      name: owner?.displayName ?? '',
      sendDecision: (reason) => decideCase({ id, action, reason }).unwrap(),
    });
  }

  return (
    <Card>
      {owner && (
        <OwnerRow
          user={owner}
          subtitle={t(`moderation.targets.${targetType}`)}
          onBan={canBan && canRemove ? () => requestDecision('ban') : undefined}
        />
      )}
      <View className="flex-row items-center">
        <View className="flex-1 flex-row flex-wrap gap-1.5">
          {!owner && <Badge label={t(`moderation.targets.${targetType}`)} />}
          <Badge
            tone="danger"
            label={t('moderation.reportCount', { count: reportCase.reportCount })}
          />
        </View>
        {route ? (
          <IconButton
            icon="open-outline"
            label={t('moderation.openTarget')}
            onPress={() => router.push(`/${route}/${targetId}`)}
          />
        ) : null}
      </View>
      <CaseReports reportCase={reportCase} sheets={sheets} />
      <View className="flex-row flex-wrap gap-2">
        {(canRemove || canBan) && (
          <Button
            isCompact
            className="grow"
            variant="dangerOutline"
            label={t(`moderation.${mainAction}.button`)}
            onPress={() => requestDecision(mainAction)}
          />
        )}
        <Button
          isCompact
          className="grow"
          variant="outline"
          label={t('moderation.dismiss')}
          isLoading={decision.isLoading && decision.originalArgs?.id === id}
          onPress={sendDismissal}
        />
      </View>
    </Card>
  );
}

export function ReportQueue({ sheets }: { sheets: QueueSheetControls }) {
  const { t } = useTranslation();
  const query = useListReportCasesInfiniteQuery();
  return (
    <PagedList
      query={query}
      empty={{
        icon: 'flag-outline',
        title: t('moderation.tabs.reports.empty'),
        message: t('moderation.tabs.reports.emptyHint'),
      }}
      renderItem={({ item }) => <ReportCaseCard reportCase={item} sheets={sheets} />}
    />
  );
}
