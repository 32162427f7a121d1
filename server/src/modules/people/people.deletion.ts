import { eq } from 'drizzle-orm';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { acquireTransactionLock } from '../../platform/database';
import { DEADLOCK_DETECTED, getDatabaseErrorCode } from '../../platform/errors';
import { dispatchDomainEvent } from '../../platform/module';
import { disconnectSockets } from '../../platform/realtime/publisher';
import { normalizeAddress } from '../auth/auth.address';
import { consumeCode } from '../auth/auth.codes';
import { deleteAllFollows, lockFollowNetwork } from './follows.service';
import { findUserId } from './people.account';
import { users } from './people.tables';

const MAX_DELETION_ATTEMPTS = 3;

async function deleteAccountRows(transaction: ServerContext, userId: string): Promise<void> {
  // A deletion locks rows of every area in no fixed order, so two at once would deadlock.
  await acquireTransactionLock(transaction.db, 'account_deletion');
  await lockFollowNetwork(transaction, userId);
  // This lock stops new references to the user, so the counts that listeners correct stay right.
  const [user] = await transaction.db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('update');
  if (!user) return;

  await dispatchDomainEvent(transaction, 'accountDeleting', { userId });
  await deleteAllFollows(transaction, userId);
  await transaction.db.delete(users).where(eq(users.id, userId));
  await disconnectSockets(transaction, userId);
}

/** Deletes the account and all that cascades from it. Does nothing when it is already gone. */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await runInTransaction(context, (transaction) =>
        deleteAccountRows(transaction, userId),
      );
    } catch (error) {
      // Another member's write, such as a like on this account's post, can still deadlock with it.
      const isDeadlock = getDatabaseErrorCode(error) === DEADLOCK_DETECTED;
      if (!isDeadlock || attempt === MAX_DELETION_ATTEMPTS) throw error;
    }
  }
}

/** Verifies a deletion code, and returns false when the address has no account. */
export async function deleteAccountWithCode(
  context: ServerContext,
  input: { address: string; code: string },
): Promise<boolean> {
  const address = normalizeAddress(input.address).value;
  await consumeCode(context, 'deletion', address, input.code);
  const userId = await findUserId(context, address);
  if (userId) await deleteAccount(context, userId);
  return userId !== undefined;
}
