import { createMember, type MemberOptions, type TestMember } from '@eloba/server/test/members';
import type { TestServer } from '@eloba/server/test/test-server';
import { TEST_ACCOUNTS } from '../server/test-accounts';

export const SEED_MEMBERS = {
  ...TEST_ACCOUNTS,
  gunel: { address: 'gunel@example.com', displayName: 'Günel Kərimli', city: 'Berlin' },
  tural: { address: 'tural@example.com', displayName: 'Tural Məmmədov', city: 'Berlin' },
  sevinj: { address: 'sevinj@example.com', displayName: 'Sevinc Abbasova', city: 'Istanbul' },
  farid: { address: 'farid@example.com', displayName: 'Fərid İsmayılov', city: 'London' },
  narmin: { address: 'narmin@example.com', displayName: 'Нармин Гасанова', city: 'Moscow' },
} satisfies Record<string, MemberOptions>;

export type MemberName = keyof typeof SEED_MEMBERS;

type SeedServer = Pick<TestServer, 'context' | 'url' | 'runQueuedJobs'>;

/** Seeds write through the API, as the signed-in `members`. */
export interface SeedContext extends SeedServer {
  members: Record<MemberName, TestMember>;
}

export async function createSeedContext(server: SeedServer): Promise<SeedContext> {
  const { context, url, runQueuedJobs } = server;
  const entries = [];
  for (const [name, options] of Object.entries(SEED_MEMBERS)) {
    entries.push([name, await createMember(context, url, options)]);
  }
  return { context, url, runQueuedJobs, members: Object.fromEntries(entries) };
}
