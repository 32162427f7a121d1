import type { CaseReport, ReportCase, ReportedMedia } from '@eloba/contract/moderation';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { PreviewButton } from '@/components/sounds/preview-button';
import { Button } from '@/components/ui/button';
import { Icon, IconCircle } from '@/components/ui/icon';
import { RemoteImage } from '@/components/ui/image';
import { Quote } from '@/components/ui/quote';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatTimeAgo } from '@/lib/format-time';
import type { QueueSheetControls } from './queue-sheets';

interface ReportDetailsProps {
  report: CaseReport;
  /** The report above this one. Content that has not changed since then is not repeated. */
  previousReport?: CaseReport;
  onOpenMedia(media: ReportedMedia): void;
}

function ReportedContent({ report, onOpenMedia }: ReportDetailsProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <Text variant="caption" tone="muted">
        {t('moderation.contentWhenReported')}
      </Text>
      <Quote text={report.text} />
      {report.media.length > 0 ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2"
        >
          {report.media.map((media, index) =>
            media.thumbnailUrl ? (
              <Touchable
                key={media.key}
                aria-label={t('moderation.openFile', { position: index + 1 })}
                onPress={() => onOpenMedia(media)}
                className="size-20 items-center justify-center overflow-hidden rounded-[14px] bg-tint"
              >
                <RemoteImage
                  url={media.thumbnailUrl}
                  cachePolicy="memory"
                  className="absolute inset-0"
                />
                {media.kind === 'video' && <IconCircle name="play" size={32} tone="onMedia" />}
              </Touchable>
            ) : (
              <PreviewButton key={media.key} url={media.url} title={t('moderation.reportedFile')} />
            ),
          )}
        </ScrollView>
      ) : (
        !report.text && <Text>{t('moderation.fileDeleted')}</Text>
      )}
    </View>
  );
}

const getContentKey = ({ text, media }: CaseReport) =>
  [text, ...media.map(({ key }) => key)].join();

export function ReportDetails(props: ReportDetailsProps) {
  const { t } = useTranslation();
  const { report, previousReport } = props;
  const isRepeated = previousReport && getContentKey(previousReport) === getContentKey(report);
  return (
    <>
      {!isRepeated && <ReportedContent {...props} />}
      <View className="flex-row gap-2">
        <Icon name="flag-outline" size={16} tone="danger" />
        <View className="flex-1">
          <Text variant="caption" tone="muted">
            {`${t(`moderation.categories.${report.category}`)} · ${formatTimeAgo(report.createdAt)}`}
          </Text>
          {report.reason ? <Text>{report.reason}</Text> : null}
        </View>
      </View>
    </>
  );
}

export function CaseReports({
  reportCase,
  sheets,
}: {
  reportCase: ReportCase;
  sheets: QueueSheetControls;
}) {
  const { t } = useTranslation();
  const { id, reports, reportCount } = reportCase;
  return (
    <>
      {reports.map((report, index) => (
        <ReportDetails
          key={report.id}
          report={report}
          previousReport={reports[index - 1]}
          onOpenMedia={sheets.openMedia}
        />
      ))}
      {reportCount > reports.length && (
        <Button
          isCompact
          variant="tinted"
          label={t('moderation.allReports')}
          onPress={() => sheets.openCaseReports(id)}
        />
      )}
    </>
  );
}
