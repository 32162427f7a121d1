import { formatNumber } from '../format-number';
import { i18n } from '../i18n';

const THOUSAND = 1000;
const MILLION = 1_000_000;

/** Shortens a count to fit under an icon, rounding down: 1,290 is "1.2K" and 12,900 is "12K". */
export function formatCount(count: number): string {
  if (count < THOUSAND) return String(count);
  const unit = count < MILLION ? THOUSAND : MILLION;
  const tenths = Math.floor(count / (unit / 10));
  const value = formatNumber(tenths < 100 ? tenths / 10 : Math.floor(tenths / 10), 0, 1);
  return i18n.t(unit === THOUSAND ? 'posts.thousands' : 'posts.millions', { value });
}
