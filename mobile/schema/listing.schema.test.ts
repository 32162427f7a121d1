import { listingFilterFormSchema } from './listing-filter.schema';
import { createEmptyListingForm, listingFormSchema } from './listing.schema';

const BERLIN = {
  id: 'berlin',
  name: 'Berlin',
  names: { az: 'Berlin', en: 'Berlin', ru: 'Берлин' },
  countryCode: 'DE',
  lat: 52.5,
  lng: 13.4,
  timeZone: 'Europe/Berlin',
};

function parseListing(values) {
  const emptyForm = createEmptyListingForm('housing', BERLIN);
  const requiredValues = { clientId: 'draft', category: 'rental', title: 'Flat' };
  return listingFormSchema.safeParse({ ...emptyForm, ...requiredValues, ...values });
}

function parseFilter(minPrice, maxPrice) {
  const otherValues = { city: null, currency: 'EUR', pricePeriod: null };
  return listingFilterFormSchema.safeParse({ ...otherValues, minPrice, maxPrice });
}

it.each([
  ['10 000,50', 10000.5],
  ['10,000.50', 10000.5],
  ['10.000,50', 10000.5],
  ['200,50', 200.5],
  ['1,500', 1500],
  ['1.500', 1500],
  ['', null],
])('reads "%s" as %p in every price field', (text, amount) => {
  expect(parseListing({ price: text, deposit: text }).data).toMatchObject({
    price: amount,
    deposit: amount,
  });
  expect(parseFilter(text, text).data).toMatchObject({ minPrice: amount, maxPrice: amount });
});

it('puts the error of an unreadable amount on its field', () => {
  expect(parseListing({ deposit: 'a lot' }).error.issues).toMatchObject([{ path: ['deposit'] }]);
});

it('ignores a field that the category hides', () => {
  expect(parseListing({ category: 'legal', deposit: 'a lot' }).data.deposit).toBeNull();
});

it('refuses a reversed price range', () => {
  expect(parseFilter('900', '100').error.issues).toMatchObject([{ path: ['maxPrice'] }]);
});
