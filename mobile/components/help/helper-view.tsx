import type { HelpRequest } from '@eloba/contract/help';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/screen';
import { EmergencyCallCard } from '@/components/missions/emergency-call-card';
import { ReportSheet } from '@/components/moderation/report-sheet';
import { PersonRow } from '@/components/people/person-row';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { isOpenCritical } from '@/lib/help/urgency';
import { useCreateHelpOfferMutation } from '@/store/api/help-api';
import { RequestDetails } from './request-details';

function OfferFooter({ request }: { request: HelpRequest }) {
  const { t } = useTranslation();
  const [createOffer, { error, isLoading }] = useCreateHelpOfferMutation();

  async function offerHelp() {
    const { data: offer } = await createOffer(request.id);
    if (offer) router.push(`/chats/${offer.threadId}`);
  }

  if (request.offerThreadId) {
    return (
      <Button
        icon="chatbubble-outline"
        label={t('help.openChat')}
        onPress={() => router.push(`/chats/${request.offerThreadId}`)}
      />
    );
  }
  return (
    <>
      <ErrorNotice error={error} />
      <Text variant="caption" tone="muted" className="text-center">
        {t('help.offerHint')}
      </Text>
      <Button
        icon="heart-outline"
        label={t('help.offer')}
        isLoading={isLoading}
        onPress={offerHelp}
      />
    </>
  );
}

/** A request as everyone but its author sees it. */
export function HelperView({ request }: { request: HelpRequest }) {
  const { t } = useTranslation();
  const [isReporting, setIsReporting] = useState(false);
  const isOpen = request.status === 'open';
  return (
    <Screen
      title={t('help.request')}
      isScrollable
      actions={
        <IconButton
          icon="flag-outline"
          label={t('common.report')}
          onPress={() => setIsReporting(true)}
        />
      }
      footer={(isOpen || request.offerThreadId) && <OfferFooter request={request} />}
    >
      {!isOpen && <Notice message={t('help.endedForHelper')} />}
      <PersonRow user={request.author} />
      <RequestDetails request={request} />
      {isOpenCritical(request) && (
        <EmergencyCallCard
          countryCode={request.city.countryCode}
          message={t('help.helperCallFirst')}
        />
      )}
      {isOpen && <Notice icon="shield-checkmark-outline" message={t('help.safetyTip')} />}
      <ReportSheet
        target={isReporting ? { type: 'help', id: request.id } : null}
        onClose={() => setIsReporting(false)}
      />
    </Screen>
  );
}
