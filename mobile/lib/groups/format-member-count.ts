import { formatNumber } from '../format-number';
import { i18n } from '../i18n';

export function formatMemberCount(count: number): string {
  return i18n.t('groups.memberCount', { count, formattedCount: formatNumber(count) });
}
