import type { HttpApp } from '@eloba/server/platform/http/app';
import { TEST_ACCOUNTS } from './test-accounts';

const MAX_LISTED_CODES = 5;

/** Stands in for the mail and SMS senders: prints each code and lists it for the dev panel. */
export function createCodeInbox() {
  let codes: { address: string; code?: string }[] = [];
  return {
    async send({ to, text }: { to: string; text: string }) {
      const code = text.match(/\d{6}/)?.[0];
      codes = [{ address: to, code }, ...codes].slice(0, MAX_LISTED_CODES);
      console.log(`Sign-in code for ${to}: ${code}`);
    },

    registerPanelRoute(app: HttpApp) {
      app.get('/dev/panel', { config: { access: 'public' } }, () => ({
        accounts: Object.values(TEST_ACCOUNTS),
        codes,
      }));
    },
  };
}
