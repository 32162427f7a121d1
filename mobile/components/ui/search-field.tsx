import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input } from './input';

const DEBOUNCE_MS = 350;
const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  /** Receives the trimmed text after a pause in typing. */
  onSearch(query: string): void;
  defaultValue?: string;
  autoFocus?: boolean;
}

/** Holds its own text, so that a keystroke does not re-render the list beside it. */
export function SearchField({ label, onSearch, defaultValue = '', autoFocus }: SearchFieldProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(defaultValue);
  const reportQuery = useEffectEvent(onSearch);

  useEffect(() => {
    const timer = setTimeout(() => reportQuery(text.trim()), text ? DEBOUNCE_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <View className="justify-center">
      <Input
        label={label}
        placeholder={label}
        value={text}
        onChangeText={setText}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        className={`rounded-full pl-11 ${text ? 'pr-11' : ''}`}
      />
      <View className="pointer-events-none absolute left-4 z-10">
        <Icon name="search-outline" tone="muted" />
      </View>
      {text !== '' && (
        <View className="absolute right-1 z-10">
          <IconButton
            icon="close-circle"
            label={t('common.clear')}
            tone="muted"
            size={32}
            isPlain
            onPress={() => setText('')}
          />
        </View>
      )}
    </View>
  );
}
