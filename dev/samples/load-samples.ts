import { findOrCreateAccount } from '@eloba/server/modules/people/people.account';
import type { ServerContext } from '@eloba/server/platform/context';
import { createOnboardedAccount } from '@eloba/server/test/members';
import { TEST_ACCOUNTS } from '../server/test-accounts';
import { loadSampleMoney } from './money';
import { loadSampleSounds } from './sounds';

/** Adds what development needs before anything is posted. It is safe to run at every start. */
export async function loadSamples(context: ServerContext): Promise<void> {
  for (const options of Object.values(TEST_ACCOUNTS)) {
    const account = await findOrCreateAccount(context, options.address);
    if (!account.isOnboarded) await createOnboardedAccount(context, options);
  }
  await loadSampleSounds(context);
  await loadSampleMoney(context);
}
