import type { Language } from '@eloba/contract/common';
import type { Role } from '@eloba/contract/people';

/** The authenticated member behind a request or socket. */
export interface Viewer {
  id: string;
  sessionId: string;
  role: Role;
  language: Language;
  homeCityId: string | null;
  isOnboarded: boolean;
  banned: boolean;
}
