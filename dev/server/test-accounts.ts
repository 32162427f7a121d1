import type { MemberOptions } from '@eloba/server/test/members';

export const TEST_ACCOUNTS = {
  aysel: { address: 'aysel@example.com', displayName: 'Aysel Məmmədova', city: 'Berlin' },
  rashad: { address: 'rashad@example.com', displayName: 'Rəşad Əliyev', city: 'Berlin' },
  leyla: { address: 'leyla@example.com', displayName: 'Leyla Hüseynova', city: 'Berlin' },
  elnur: { address: 'elnur@example.com', displayName: 'Elnur Quliyev', city: 'Moscow' },
  moderator: {
    address: 'moderator@example.com',
    displayName: 'Nigar Səfərova',
    city: 'Baku',
    role: 'moderator',
  },
} satisfies Record<string, MemberOptions>;
