import { seedChats } from './chats';
import { seedEvents } from './events';
import { seedGroups } from './groups';
import { seedHelp } from './help';
import { seedListings } from './listings';
import { seedModeration } from './moderation';
import { seedPeople } from './people';
import { seedPosts } from './posts';
import { seedSounds } from './sounds';
import type { SeedContext } from './seed-context';

export async function seedCommunity(seed: SeedContext): Promise<void> {
  await seedPeople(seed);
  await seedGroups(seed);
  await seedPosts(seed);
  await seedSounds(seed);
  await seedChats(seed);
  await seedEvents(seed);
  await seedListings(seed);
  await seedHelp(seed);
  await seedModeration(seed);
  await seed.runQueuedJobs();
}
