import { COUNTRY_CODES, getCountryName, getCountrySearchText } from '@eloba/contract/countries';
import { foldSpelling } from '@eloba/contract/spelling';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceCard } from '@/components/ui/choice-card';
import { SearchField } from '@/components/ui/search-field';
import { EmptyState } from '@/components/ui/states';
import { usePreference } from '@/hooks/common/use-preference';
import { List } from './list';

interface CountryPickerProps {
  selectedCode?: string;
  onSelect(countryCode: string): void;
}

/** Lists every country by name, with the one that was selected on opening first. */
export function CountryPicker({ selectedCode, onSelect }: CountryPickerProps) {
  const { t } = useTranslation();
  const language = usePreference('language');
  const [searchText, setSearchText] = useState('');
  const [firstCode] = useState(selectedCode);

  const countries = useMemo(() => {
    const collator = new Intl.Collator(language);
    return COUNTRY_CODES.map((code) => ({
      code,
      name: getCountryName(code, language),
      searchKey: getCountrySearchText(code),
    })).sort(
      (left, right) =>
        Number(right.code === firstCode) - Number(left.code === firstCode) ||
        collator.compare(left.name, right.name),
    );
  }, [language, firstCode]);
  const queryKey = foldSpelling(searchText);

  return (
    <>
      <View className="px-gutter pb-1">
        <SearchField label={t('common.searchCountries')} onSearch={setSearchText} />
      </View>
      <List
        data={countries.filter(({ searchKey }) => searchKey.includes(queryKey))}
        keyExtractor={({ code }) => code}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t('common.noResults')}
            message={t('common.noResultsHint')}
          />
        }
        renderItem={({ item: { code, name } }) => (
          <ChoiceCard
            title={name}
            isSelected={code === selectedCode}
            onPress={() => onSelect(code)}
          />
        )}
      />
    </>
  );
}
