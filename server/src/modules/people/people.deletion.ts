import { eq } from 'drizzle-orm';
import { runInTransaction, type ServerContext } from '../../platform/context';
import { dispatchDomainEvent } from '../../platform/module';
import { disconnectSockets } from '../../platform/realtime/publisher';
import { deleteAllFollows, lockFollowNetwork } from './follows.service';
import { users } from './people.tables';

/** Deletes the account and all that cascades from it. Does nothing when it is already gone. */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  await runInTransaction(context, async (transaction) => {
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
  });
}
