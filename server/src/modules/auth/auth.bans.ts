import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { StartupError } from '../../platform/errors';
import { computeHmac } from '../../platform/hmac';
import type { AdminCommand } from '../../platform/module';
import { users } from '../people/people.tables';
import { normalizeAddress } from './auth.address';
import { bannedAddresses } from './auth.tables';

function buildAddressFilter(context: ServerContext, address: string) {
  return eq(bannedAddresses.addressHash, computeHmac(context, address));
}

/** Makes a ban outlive the account. Does nothing when `userId` is not banned. */
export async function retainAddressBan(transaction: ServerContext, userId: string): Promise<void> {
  const [user] = await transaction.db
    .select({ address: users.authSubject })
    .from(users)
    .where(and(eq(users.id, userId), users.banned));
  if (!user) return;
  await transaction.db
    .insert(bannedAddresses)
    .values({ addressHash: computeHmac(transaction, user.address) })
    .onConflictDoNothing();
}

export async function isAddressBanned(context: ServerContext, address: string): Promise<boolean> {
  return (await context.db.$count(bannedAddresses, buildAddressFilter(context, address))) > 0;
}

export const unbanAddressCommand: AdminCommand = {
  name: 'unban-address',
  argumentNames: ['ADDRESS'],
  async run(context, input) {
    const address = normalizeAddress(input).value;
    const { rowCount } = await context.db
      .delete(bannedAddresses)
      .where(buildAddressFilter(context, address));
    if (!rowCount) throw new StartupError(`No deleted account with address ${address} was banned.`);
    return `${address} can sign up again.`;
  },
};
