import { StartupError } from '../../platform/errors';
import type { AdminCommand } from '../../platform/module';
import { normalizeAddress } from '../auth/auth.address';
import { findOrCreateAccount, findUserId, setUserRole } from './people.account';

export const grantModeratorCommand: AdminCommand = {
  name: 'grant-moderator',
  argumentNames: ['ADDRESS'],
  async run(context, input) {
    // Creating the account lets an operator appoint the first moderator before anyone signs in.
    const { id, authSubject, isOnboarded } = await findOrCreateAccount(
      context,
      normalizeAddress(input).value,
    );
    await setUserRole(context, id, 'moderator');
    const warning = isOnboarded ? '' : ' The account has no profile yet: check the spelling.';
    return `${authSubject} is now a moderator.${warning}`;
  },
};

export const revokeModeratorCommand: AdminCommand = {
  name: 'revoke-moderator',
  argumentNames: ['ADDRESS'],
  async run(context, input) {
    const address = normalizeAddress(input).value;
    const userId = await findUserId(context, address);
    if (!userId) throw new StartupError(`No account has the address ${address}.`);
    await setUserRole(context, userId, 'member');
    return `${address} is no longer a moderator.`;
  },
};
