import type { ReportedMedia } from '@eloba/contract/moderation';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/common/paged-list';
import { Card } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { useLastPresentValue } from '@/hooks/common/use-last-present-value';
import { usePagedItems } from '@/hooks/common/use-paged-items';
import { useListCaseReportsInfiniteQuery } from '@/store/api/moderation-api';
import { MediaViewer } from './media-viewer';
import { ReasonForm, type ReasonRequest } from './reason-form';
import { ReportDetails } from './report-details';

export interface QueueSheetControls {
  requestReason(request: ReasonRequest): void;
  openCaseReports(caseId: string): void;
  openMedia(media: ReportedMedia): void;
}

function AllCaseReports({ caseId, sheets }: { caseId: string; sheets: QueueSheetControls }) {
  const { t } = useTranslation();
  const query = useListCaseReportsInfiniteQuery(caseId);
  const reports = usePagedItems(query);
  return (
    <PagedList
      query={query}
      empty={{ icon: 'checkmark-done-outline', title: t('errors.already_decided') }}
      renderItem={({ item, index }) => (
        <Card>
          <ReportDetails
            report={item}
            previousReport={reports?.[index - 1]}
            onOpenMedia={sheets.openMedia}
          />
        </Card>
      )}
    />
  );
}

/** Holds the sheets that queue cards open, because recycled cards cannot hold state. */
export function QueueSheets({ children }: { children(sheets: QueueSheetControls): ReactNode }) {
  const { t } = useTranslation();
  const [request, setRequest] = useState<ReasonRequest | null>(null);
  const [caseId, setCaseId] = useState<string | null>(null);
  const [media, setMedia] = useState<ReportedMedia | null>(null);
  const lastRequest = useLastPresentValue(request);
  const lastCaseId = useLastPresentValue(caseId);
  const sheets = { requestReason: setRequest, openCaseReports: setCaseId, openMedia: setMedia };

  return (
    <>
      {children(sheets)}
      {lastRequest && (
        <Sheet
          title={t(`moderation.${lastRequest.action}.title`)}
          isOpen={request !== null}
          onClose={() => setRequest(null)}
        >
          <ReasonForm
            key={`${lastRequest.action}/${lastRequest.subjectId}`}
            request={lastRequest}
            onDone={() => setRequest(null)}
          />
        </Sheet>
      )}
      <Sheet
        title={t('moderation.allReports')}
        height="86%"
        isOpen={caseId !== null}
        onClose={() => setCaseId(null)}
      >
        {lastCaseId ? <AllCaseReports caseId={lastCaseId} sheets={sheets} /> : null}
      </Sheet>
      <Sheet
        title={t('moderation.reportedFile')}
        height="86%"
        isOpen={media !== null}
        onClose={() => setMedia(null)}
      >
        {media && <MediaViewer media={media} />}
      </Sheet>
    </>
  );
}
