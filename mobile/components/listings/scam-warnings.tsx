import type { Listing } from '@eloba/contract/listings';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';

export function ScamBadge({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  if (listing.scamSigns.length === 0) return null;
  return <Badge tone="warning" icon="warning-outline" label={t('listings.scam.badge')} />;
}

export function ScamWarnings({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  return listing.scamSigns.map(({ type, excerpt }) => (
    <Notice
      key={type}
      tone="warning"
      title={t(`listings.scam.${type}.title`)}
      message={t(`listings.scam.${type}.advice`)}
    >
      <Text variant="caption" tone="warning">
        {t('listings.scam.excerpt', { excerpt })}
      </Text>
    </Notice>
  ));
}
