import { listEmergencyNumbers, listPrimaryEmergencyNumbers } from './emergency-numbers';

const listPhones = (numbers) => numbers.map(({ phone }) => phone);

it('lists a number that several services share once', () => {
  expect(listEmergencyNumbers('DE')).toEqual([
    { phone: '112', services: ['general', 'ambulance', 'fire'] },
    { phone: '110', services: ['police'] },
  ]);
});

it('keeps leading zeros', () => {
  expect(listPhones(listEmergencyNumbers('AU'))).toEqual(['000']);
});

it('lists no number for a country that is not on record', () => {
  expect(listPrimaryEmergencyNumbers('UZ')).toEqual([]);
});

it('treats every number as primary where there is no general one', () => {
  expect(listPhones(listPrimaryEmergencyNumbers('JP'))).toEqual(['119', '110']);
});
