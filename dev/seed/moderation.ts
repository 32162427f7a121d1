import { createMember } from '@eloba/server/test/members';
import { createJob, createListing } from '@eloba/server/test/listings';
import { createReport } from '@eloba/server/test/moderation';
import { postSeedListing } from './listings';
import type { SeedContext } from './seed-context';

/** Leaves work in every tab of the Moderation Queue. */
export async function seedModeration(seed: SeedContext): Promise<void> {
  const { moderator, rashad, leyla, gunel, tural, narmin } = seed.members;
  const createExtraMember = (displayName: string) =>
    createMember(seed.context, seed.url, { displayName });

  await createJob(rashad, {
    title: 'Barista for weekend shifts',
    businessName: 'Çinar Café',
    description: 'Saturdays and Sundays, 9:00 to 15:00. Basic German is enough.',
    employmentType: 'part',
    price: 15,
    pricePeriod: 'hour',
  });

  const agent = await createExtraMember('Quick Start Agency');
  await createJob(agent, {
    category: 'construction',
    title: 'Разнорабочие на стройку',
    description:
      'Жильё и питание. Плата за трудоустройство 300 евро. Паспорт остаётся у работодателя.',
    price: 5000,
    pricePeriod: 'month',
  });
  const flat = await createListing(agent, {
    title: 'Luxury loft in Mitte',
    description: 'I am abroad this month. Send the deposit before viewing.',
    price: 350,
    pricePeriod: 'month',
  });
  await createReport(leyla, 'listing', flat.id, {
    category: 'scam',
    reason: 'Məndən əvvəlcədən 700 avro istədi.',
  });
  await createReport(gunel, 'listing', flat.id, {
    category: 'scam',
    reason: 'The address does not exist.',
  });
  await createReport(tural, 'listing', flat.id, { category: 'spam', reason: '' });
  await createReport(narmin, 'user', agent.id, {
    category: 'harassment',
    reason: 'Пишет каждый день и требует деньги.',
  });

  const painting = await postSeedListing(seed, {
    poster: 'farid',
    kind: 'classified',
    category: 'other',
    title: 'Print of Baku at night',
    scenes: ['baku'],
    description: 'Framed, 50 by 40 cm.',
    price: 45,
    currency: 'GBP',
  });
  await createReport(rashad, 'listing', painting.id, { reason: 'I think this is already sold.' });

  const spammer = await createExtraMember('Crypto Bonus 24');
  await moderator.put(`/moderation/users/${spammer.id}/ban`, {
    reason: 'Sent the same investment offer to many members.',
  });
}
