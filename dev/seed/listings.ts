import type { CreateListingInput } from '@eloba/contract/listings';
import { approveListing, createListing, rejectListing } from '@eloba/server/test/listings';
import { uploadProcessedMedia } from '@eloba/server/test/uploads';
import { renderArtwork } from './artwork';
import { LISTING_SCENES } from './listing-scenes';
import type { MemberName, SeedContext } from './seed-context';

interface SeedListing extends Partial<CreateListingInput> {
  poster: MemberName;
  scenes?: Parameters<typeof renderArtwork>[0][];
}

const { livingRoom, bedroom, kitchen, bicycle } = LISTING_SCENES;

const COOK_JOB: SeedListing = {
  poster: 'aysel',
  category: 'hospitality',
  title: 'Cook for an Azerbaijani restaurant',
  businessName: 'Nar Bağı',
  description:
    'Plov, dolma and qutab for sixty guests a night. Five shifts a week, a written contract and staff meals. No recruitment fee.',
  employmentType: 'full',
  price: 2900,
  pricePeriod: 'month',
};

const JOBS: SeedListing[] = [
  {
    poster: 'elnur',
    category: 'transport',
    title: 'Водитель-экспедитор',
    businessName: 'Гранат Логистик',
    description: 'Доставка фруктов по магазинам. График 5/2, трудовой договор, машина компании.',
    employmentType: 'full',
    price: 110_000,
    currency: 'RUB',
    pricePeriod: 'month',
  },
  {
    poster: 'farid',
    category: 'it',
    title: 'Designer for a tea brand',
    description: 'A logo and packaging for three Lankaran teas. Send your portfolio.',
    employmentType: 'freelance',
    isRemote: true,
    price: 1200,
    currency: 'GBP',
    pricePeriod: 'project',
  },
  {
    poster: 'gunel',
    category: 'education',
    title: 'Azərbaycan dili müəllimi',
    businessName: 'Şənbə məktəbi',
    description: '6–10 yaşlı uşaqlar üçün şənbə günləri dörd saat dərs. Dərsliklər bizdəndir.',
    employmentType: 'part',
    price: 24,
    pricePeriod: 'hour',
  },
];

const HOUSING: SeedListing[] = [
  {
    poster: 'narmin',
    category: 'legal',
    title: 'Помощь с патентом и РВП',
    description: 'Проверю документы и заполню заявление. Первая консультация бесплатно.',
    price: null,
  },
  {
    poster: 'sevinj',
    title: 'Kadıköydə dəniz mənzərəli mənzil',
    scenes: [kitchen, 'sea'],
    description: 'Əşyalı, metroya beş dəqiqə. Baxışdan əvvəl beh tələb olunmur.',
    price: 32_000,
    currency: 'TRY',
    pricePeriod: 'month',
    rooms: 3,
  },
  {
    poster: 'leyla',
    category: 'flatshare',
    title: 'Tələbə üçün işıqlı otaq',
    scenes: [bedroom, kitchen],
    description:
      'Weddingdə iki tələbə ilə bir mənzildə. İnternet və kommunal xərclər qiymətə daxildir.',
    price: 480,
    pricePeriod: 'month',
    rooms: 1,
    deposit: 480,
    allowsRegistration: true,
  },
  {
    poster: 'rashad',
    title: 'Two-room flat in Neukölln',
    scenes: [livingRoom, bedroom, 'berlin'],
    description:
      'Furnished, third floor, quiet courtyard. Six minutes to the U8. No deposit before viewing.',
    price: 1150,
    pricePeriod: 'month',
    rooms: 2,
    deposit: 2300,
    allowsRegistration: true,
  },
];

const CLASSIFIEDS: SeedListing[] = [
  {
    poster: 'elnur',
    category: 'food',
    title: 'Гёйчайские гранаты, ящик 5 кг',
    scenes: ['pomegranates'],
    description: 'Новый урожай. Самовывоз или доставка до метро.',
    price: 1800,
    currency: 'RUB',
  },
  {
    poster: 'aysel',
    category: 'vehicles',
    title: 'City bicycle',
    scenes: [bicycle],
    description: 'Seven gears, new brakes, lock included.',
    price: 140,
    condition: 'used',
  },
  {
    poster: 'gunel',
    category: 'furniture',
    title: 'Armudu stəkan dəsti',
    scenes: ['tea'],
    description: 'Altı stəkan və nəlbəki. Bakıdan gətirilib, qutusu açılmayıb.',
    price: 35,
    condition: 'new',
  },
  {
    poster: 'tural',
    category: 'furniture',
    title: 'Hand-woven Quba carpet',
    scenes: ['carpet', livingRoom],
    description: 'Wool, 150 by 220 cm, with its export certificate.',
    price: 620,
    condition: 'likeNew',
  },
];

export async function postSeedListing(seed: SeedContext, listing: SeedListing) {
  const { poster, scenes = [], ...fields } = listing;
  const member = seed.members[poster];
  const photos = [];
  for (const scene of scenes) {
    const photo = await renderArtwork(scene, { width: 1000, height: 800 });
    photos.push(await uploadProcessedMedia(seed, member, photo));
  }
  return createListing(member, { ...fields, photos });
}

export async function seedListings(seed: SeedContext): Promise<void> {
  const { moderator, aysel, tural, leyla } = seed.members;
  const postJob = (job: SeedListing) => postSeedListing(seed, { ...job, kind: 'job' });

  for (const listing of CLASSIFIEDS) {
    await postSeedListing(seed, { ...listing, kind: 'classified' });
  }
  for (const listing of HOUSING) {
    const { id, allowsRegistration } = await postSeedListing(seed, listing);
    if (allowsRegistration) await aysel.put(`/listings/${id}/save`);
  }
  for (const job of JOBS) {
    const { id, isRemote } = await approveListing(moderator, await postJob(job));
    const note = 'I have designed labels for two cafés and grew up on Lankaran tea.';
    if (isRemote) await aysel.post(`/listings/${id}/applications`, { note });
  }

  const vagueJob = await postJob({
    poster: 'aysel',
    category: 'other',
    title: 'Weekend helper',
    description: 'Write for details.',
    price: null,
  });
  await rejectListing(moderator, vagueJob, 'Say what the work is and what it pays.');

  const { id } = await approveListing(moderator, await postJob(COOK_JOB));
  await tural.post(`/listings/${id}/applications`, {
    note: 'Gəncədə altı il aşpaz işləmişəm. Gələn həftə başlaya bilərəm.',
  });
  await leyla.post(`/listings/${id}/applications`, {
    note: 'Would evening shifts alone be possible? I make very good qutab.',
  });
}
