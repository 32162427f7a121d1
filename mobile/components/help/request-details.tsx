import type { HelpRequest } from '@eloba/contract/help';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useThemeColor } from '@/components/ui/theme-color';
import { copyText } from '@/lib/copy-text';
import { formatDateTime } from '@/lib/format-time';
import { formatCoordinates } from '@/lib/geography';
import { findPhoneNumber, getContactDetails } from '@/lib/help/contact';
import { isOpenCritical } from '@/lib/help/urgency';
import { getServices } from '@/lib/services';
import { openDialer } from '@/lib/system-apps';
import { RequestFacts } from './request-facts';
import { RequestHeading } from './request-heading';

const PREVIEW_SPAN_DEGREES = 0.05;

function ContactRow({ contactDetails }: { contactDetails: string }) {
  const { t } = useTranslation();
  const phone = findPhoneNumber(contactDetails);
  const button = phone ? (
    <IconButton
      icon="call"
      tone="onAccent"
      label={t('missions.callNumber', { phone })}
      onPress={() => openDialer(phone)}
    />
  ) : (
    <IconButton
      icon="copy-outline"
      onPress={() => copyText(contactDetails)}
      label={t('help.copyContact')}
    />
  );
  return (
    <Row
      icon="call-outline"
      title={contactDetails}
      subtitle={t('help.contactDetails')}
      trailing={button}
    />
  );
}

function LocationPreview({ request }: { request: HelpRequest }) {
  const { t } = useTranslation();
  const { PinMap } = getServices();
  const color = useThemeColor(isOpenCritical(request) ? 'danger' : 'accent');
  const { id, lat, lng } = request;
  if (!PinMap) return null;
  return (
    <View className="h-44 overflow-hidden rounded-card border border-border">
      <PinMap
        initialRegion={{ lat, lng, latSpan: PREVIEW_SPAN_DEGREES, lngSpan: PREVIEW_SPAN_DEGREES }}
        pins={[{ id, lat, lng, color, label: t('help.preciseLocation'), requestCount: 1 }]}
      />
    </View>
  );
}

export function RequestDetails({ request }: { request: HelpRequest }) {
  const { t } = useTranslation();
  const contactDetails = getContactDetails(request);
  const coordinates = formatCoordinates(request);
  return (
    <>
      <Card className={isOpenCritical(request) ? 'border-danger' : ''}>
        <RequestHeading request={request} />
        <Text selectable className="text-[16px] leading-[24px]">
          {request.text}
        </Text>
        <RequestFacts request={request} />
      </Card>
      {request.status === 'open' && (
        <Section>
          {contactDetails && <ContactRow contactDetails={contactDetails} />}
          {request.hasPreciseLocation ? (
            <Row
              icon="locate-outline"
              title={t('help.preciseLocation')}
              subtitle={coordinates}
              trailing={
                <IconButton
                  icon="copy-outline"
                  onPress={() => copyText(coordinates)}
                  label={t('help.copyCoordinates')}
                />
              }
            />
          ) : (
            <Row
              icon="lock-closed-outline"
              title={t('help.preciseLocation')}
              subtitle={t('help.notShared')}
            />
          )}
          <Row
            icon="time-outline"
            title={t('help.openUntil')}
            subtitle={formatDateTime(request.expiresAt)}
          />
        </Section>
      )}
      {request.hasPreciseLocation && <LocationPreview request={request} />}
    </>
  );
}
