import { findCity } from '@eloba/server/test/members';
import type { SeedContext } from './seed-context';

/** Everyone joins their home city, Berlin and Baku. Günel is the admin of Berlin. */
export async function seedGroups({ context, members }: SeedContext): Promise<void> {
  const berlin = await findCity(context, 'Berlin');
  const baku = await findCity(context, 'Baku');
  for (const member of Object.values(members)) {
    for (const groupId of [member.account.homeCityId, berlin.id, baku.id]) {
      await member.put(`/groups/${groupId}/membership`);
    }
  }
  await members.moderator.put(`/groups/${berlin.id}/admins/${members.gunel.id}`);
}
