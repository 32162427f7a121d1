import { useTranslation } from 'react-i18next';
import { Text, type Tone } from './text';

/** A small uppercase label above a title or a group of rows. */
export function Eyebrow({ text, tone = 'accent' }: { text: string; tone?: Tone }) {
  const { i18n } = useTranslation();
  // `text-transform` follows the device's locale, but the capital of Azerbaijani i is İ.
  const uppercaseText = (i18n.language === 'az' ? text.replaceAll('i', 'İ') : text).toUpperCase();
  return (
    <Text variant="caption" tone={tone} className="font-bold tracking-wider">
      {uppercaseText}
    </Text>
  );
}
