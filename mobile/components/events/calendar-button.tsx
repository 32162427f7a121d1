import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { getServices } from '@/lib/services';
import { showErrorToast } from '@/lib/toast';
import { useDownloadCalendarFileMutation } from '@/store/api/events-api';

export function CalendarButton({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const [downloadCalendarFile, { isLoading }] = useDownloadCalendarFileMutation();

  async function shareCalendarFile() {
    const content = await downloadCalendarFile(eventId).unwrap();
    await getServices().shareFile({ name: 'eloba-event.ics', mimeType: 'text/calendar', content });
  }

  return (
    <Button
      isCompact
      variant="outline"
      icon="calendar-outline"
      label={t('events.addToCalendar')}
      isLoading={isLoading}
      onPress={() => shareCalendarFile().catch(showErrorToast)}
    />
  );
}
