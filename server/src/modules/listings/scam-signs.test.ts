import { describe, expect, it } from 'vitest';
import { findScamSigns } from './scam-signs';

const findTypes = (description, kind = 'job') =>
  findScamSigns({ kind, title: 'Listing', description }).map(({ type }) => type);

const SUSPICIOUS_TEXTS = {
  depositBeforeViewing: [
    'Deposit required before viewing.',
    'Please send the DEPOSIT of 1,500 EUR before you see the flat.',
    'Before the viewing, please transfer a deposit.',
    'Viewing only after the deposit is paid.',
    'No viewing without a deposit.',
    'No agents, deposit before viewing.',
    'Smoke free flat deposit before viewing',
    'No pets and a deposit before viewing.',
    'Depo\u200bsit before view\u00ading.',
    'Evə baxmazdan əvvəl beh göndərmək lazımdır.',
    'BAXIŞDAN ƏVVƏL DEPOZİT ÖDƏNİLMƏLİDİR.',
    'baxisdan evvel beh gonderin',
    'Baxış yalnız behdən sonra mümkündür.',
    'Behsiz ev göstərilmir.',
    'Нужна предоплата до просмотра.',
    'Перед просмотром переведите задаток на карту.',
    'Просмотр только после внесения залога.',
    'Без предоплаты квартиру не показываем.',
    'Без посредников, залог до просмотра.',
  ],
  recruitmentFee: [
    'A recruitment fee of 300 EUR applies.',
    'Pay a small registration fee to start.',
    'No experience needed, placement fee 200 USD.',
    'İşə düzəltmə haqqı 200 manatdır.',
    'Ise qebul ucun odenis teleb olunur',
    'Qeydiyyat haqqı 50 AZN.',
    'Плата за трудоустройство 5000 рублей.',
    'Вступительный взнос 3000 ₽.',
    'Трудоустройство платное.',
  ],
  passportHandover: [
    'You must hand over your passport on arrival.',
    'The employer keeps your passport until the contract ends.',
    'Passports will be held at the office.',
    'Pasportunuzu təhvil verməlisiniz.',
    'Pasport müqavilə bitənədək bizdə qalır.',
    'Паспорт остаётся у работодателя.',
    'По приезде нужно сдать загранпаспорт.',
    'Паспорт в залог.',
  ],
};

describe.each(Object.entries(SUSPICIOUS_TEXTS))('%s', (type, texts) => {
  it.each(texts)('is found in: %s', (text) => {
    expect(findTypes(text)).toEqual([type]);
  });
});

it.each([
  'No deposit before viewing.',
  'Never pay a deposit before viewing!',
  "We don't take any deposit before you see the flat.",
  'A deposit before viewing is not required.',
  'Deposit only after viewing.',
  'Viewing before deposit, of course.',
  'Deposit 1000 EUR, call before viewing.',
  'Deposit: two months. Please write before visiting.',
  'Deposit is due before moving in.',
  'Deposit 1000 EUR - please call before viewing.',
  'Deposit is two months and you can call before viewing.',
  'No recruitment fee.',
  'Recruitment fees are paid by the employer.',
  'Bring your passport to the interview.',
  'You must hold a valid passport.',
  'You keep your passport at all times.',
  'We never ask you to hand over your passport.',
  'Baxışdan əvvəl beh tələb olunmur.',
  'Evi görmədən heç kimə pul göndərməyin.',
  'Depozit baxışdan sonra ödənilir.',
  'İşə düzəltmə haqqı yoxdur.',
  'İşə qəbul üçün ödəniş alınmır.',
  'İşə qəbul olunanlara əmək haqqı hər həftə verilir.',
  'Pasportunuzu təhvil almırıq.',
  'Müsahibəyə pasportla gəlin.',
  'Depozit 500 AZN baxmazdan əvvəl zəng edin.',
  'Pasport üçün sənədlərin təhvil verilməsində kömək.',
  'Пишите перед просмотром - залог 500 евро.',
  'Поможем сдать документы на загранпаспорт.',
  'Технический паспорт отдаю вместе с машиной.',
  'Без предоплаты до просмотра.',
  'Залог до просмотра не нужен.',
  'Залог после просмотра.',
  'Никакой платы за трудоустройство.',
  'Трудоустройство бесплатное, оплата каждую неделю.',
  'Паспорт не забираем.',
  'Паспорт остаётся у вас.',
  'Нужно оставить копию паспорта.',
])('finds nothing in a legitimate listing: %s', (text) => {
  expect(findTypes(text)).toEqual([]);
});

it('accepts a registration fee outside job listings', () => {
  expect(findTypes('Language course. Registration fee 20 EUR.', 'classified')).toEqual([]);
});

it('quotes the sentence that matched', () => {
  const description = 'Lovely flat. Deposit before viewing! Send the deposit before you visit.';
  expect(findScamSigns({ kind: 'housing', title: 'Flat', description })).toEqual([
    { type: 'depositBeforeViewing', excerpt: 'Deposit before viewing!' },
  ]);
});
