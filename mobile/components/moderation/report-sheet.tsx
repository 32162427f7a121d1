import {
  MAX_REPORT_REASON_LENGTH,
  REPORT_CATEGORIES,
  reportReasonSchema,
  type ReportTargetType,
} from '@eloba/contract/reports';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/form/choice-field';
import { SubmitButton } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useDraftForm } from '@/hooks/common/use-draft-form';
import { useLastPresentValue } from '@/hooks/common/use-last-present-value';
import { showToast } from '@/lib/toast';
import { useCreateReportMutation } from '@/store/api/moderation-api';

export interface ReportSheetTarget {
  type: ReportTargetType;
  id: string;
}

function ReportForm({ target, onSent }: { target: ReportSheetTarget; onSent(): void }) {
  const { t } = useTranslation();
  const [createReport] = useCreateReportMutation();
  const { control, ...formState } = useDraftForm({
    schema: reportReasonSchema,
    defaultValues: { reason: '' },
    draft: { key: `reports/${target.type}/${target.id}` },
    onSubmit: (values) =>
      createReport({ ...values, targetType: target.type, targetId: target.id }).unwrap(),
    onSuccess() {
      showToast(t('moderation.report.sent'));
      onSent();
    },
  });
  const category = useWatch({ control, name: 'category' }) ?? 'other';

  return (
    <>
      <Text tone="muted">{t('moderation.report.privacy')}</Text>
      <ChoiceField
        control={control}
        name="category"
        label={t('moderation.report.category')}
        options={REPORT_CATEGORIES.map((value) => ({
          value,
          label: t(`moderation.categories.${value}`),
        }))}
      />
      <TextField
        control={control}
        name="reason"
        label={t('moderation.report.details')}
        isOptional={category !== 'other'}
        maxCharacters={MAX_REPORT_REASON_LENGTH}
        multiline
      />
      <SubmitButton label={t('moderation.report.send')} formState={formState} />
    </>
  );
}

interface ReportSheetProps {
  /** The sheet is open while this is set. */
  target: ReportSheetTarget | null;
  onClose(): void;
}

export function ReportSheet({ target, onClose }: ReportSheetProps) {
  const { t } = useTranslation();
  const type = useLastPresentValue(target?.type);
  const id = useLastPresentValue(target?.id);
  if (!type || !id) return null;
  return (
    <Sheet title={t(`moderation.report.titles.${type}`)} isOpen={target !== null} onClose={onClose}>
      <ReportForm key={id} target={{ type, id }} onSent={onClose} />
    </Sheet>
  );
}
