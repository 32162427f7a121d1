import { eventFormSchema, toEventFormValues } from './event.schema';

function parseForm(values: object) {
  return eventFormSchema.safeParse({
    ...toEventFormValues(),
    clientId: 'draft-1',
    title: 'Novruz evening',
    venue: 'Community hall',
    startDate: '2027-03-20',
    startTime: '18:00',
    ...values,
  });
}

it.each([
  ['', null],
  [' 1 000 ', 1000],
])('reads the capacity %j', (capacity, expectedCapacity) => {
  expect(parseForm({ capacity }).data?.capacity).toBe(expectedCapacity);
});

it.each(['0', '-3', '2,5', 'ten'])('refuses the capacity %j', (capacity) => {
  expect(parseForm({ capacity }).error?.issues).toMatchObject([{ path: ['capacity'] }]);
});

it.each([
  [{ hasEnd: true, endTime: '22:00' }, '2027-03-20T22:00'],
  [{ hasEnd: true, endTime: '02:00', endDate: '2027-03-21' }, '2027-03-21T02:00'],
  [{ hasEnd: false, endTime: '22:00' }, null],
])('builds endsAt from %j', (values, expectedEnd) => {
  expect(parseForm(values).data?.endsAt).toBe(expectedEnd);
});
