import {
  CONDITIONS,
  EMPLOYMENT_TYPES,
  getDetailNames,
  type ListingDetails,
  MAX_LISTING_DESCRIPTION_LENGTH,
  MAX_LISTING_TITLE_LENGTH,
} from '@eloba/contract/listings';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '@/components/form/amount-field';
import { ChoiceField } from '@/components/form/choice-field';
import { CityField } from '@/components/form/city-field';
import { DateTimeField } from '@/components/form/date-time-field';
import { SelectField } from '@/components/form/select-field';
import { SwitchField } from '@/components/form/switch-field';
import { TextField } from '@/components/form/text-field';
import { CURRENCY_OPTIONS, getCategoryOptions, getPeriodOptions } from './listing-options';
import { type ListingControl, PhotosField } from './photos-field';

type FieldName = keyof ListingDetails | 'category' | 'title' | 'description';

/** The editor's fields for the chosen kind and category. */
export function ListingFields({ control }: { control: ListingControl }) {
  const { t } = useTranslation();
  const [kind, category, currency] = useWatch({ control, name: ['kind', 'category', 'currency'] });
  const details = new Set(getDetailNames(kind, category));
  const priceLabel = details.has('rooms') ? t('listings.fields.rent') : t('listings.fields.price');
  const bindField = (name: FieldName) => ({ control, name, label: t(`listings.fields.${name}`) });

  return (
    <>
      <TextField
        {...bindField('title')}
        placeholder={t(`listings.editor.titleExamples.${kind}`)}
        maxCharacters={MAX_LISTING_TITLE_LENGTH}
      />
      <SelectField {...bindField('category')} options={getCategoryOptions(kind)} />
      {kind !== 'job' && <PhotosField control={control} />}
      {details.has('businessName') && <TextField {...bindField('businessName')} isOptional />}
      {details.has('employmentType') && (
        <ChoiceField
          {...bindField('employmentType')}
          options={EMPLOYMENT_TYPES.map((value) => ({
            value,
            label: t(`listings.employmentTypes.${value}`),
          }))}
        />
      )}
      {details.has('condition') && (
        <ChoiceField
          {...bindField('condition')}
          isOptional
          options={CONDITIONS.map((value) => ({ value, label: t(`listings.conditions.${value}`) }))}
        />
      )}
      <TextField
        {...bindField('description')}
        isOptional
        multiline
        maxCharacters={MAX_LISTING_DESCRIPTION_LENGTH}
      />
      <CityField control={control} name="city" label={t('common.city')} />
      {details.has('isRemote') && <SwitchField {...bindField('isRemote')} icon="laptop-outline" />}
      <AmountField
        control={control}
        name="price"
        label={kind === 'job' ? t('listings.fields.pay') : priceLabel}
        isOptional
        currency={currency}
      />
      <ChoiceField
        control={control}
        name="currency"
        label={t('common.currency')}
        options={CURRENCY_OPTIONS}
      />
      {details.has('pricePeriod') && (
        <ChoiceField {...bindField('pricePeriod')} options={getPeriodOptions(kind)} />
      )}
      {details.has('deposit') && (
        <AmountField {...bindField('deposit')} isOptional currency={currency} />
      )}
      {details.has('rooms') && (
        <TextField {...bindField('rooms')} isOptional keyboardType="number-pad" />
      )}
      {details.has('availableFrom') && (
        <DateTimeField {...bindField('availableFrom')} isOptional mode="date" />
      )}
      {details.has('allowsRegistration') && (
        <ChoiceField
          {...bindField('allowsRegistration')}
          options={[
            { value: true, label: t('listings.registration.possible') },
            { value: false, label: t('listings.registration.impossible') },
            { value: null, label: t('listings.registration.unknown') },
          ]}
        />
      )}
      {kind === 'job' && <PhotosField control={control} />}
    </>
  );
}
