import type { AccessRow } from './policies';
import { ACCOUNT_ROWS } from './rows/accounts';
import { CHAT_ROWS } from './rows/chats';
import { COMMUNITY_ROWS } from './rows/communities';
import { DIRECTORY_ROWS } from './rows/directories';
import { MARKETPLACE_ROWS } from './rows/marketplace';
import { MEDIA_ROWS } from './rows/media';
import { POST_ROWS } from './rows/posts';

const ROWS: AccessRow[] = [
  ...ACCOUNT_ROWS,
  ...MEDIA_ROWS,
  ...POST_ROWS,
  ...CHAT_ROWS,
  ...COMMUNITY_ROWS,
  ...MARKETPLACE_ROWS,
  ...DIRECTORY_ROWS,
];

export const ACCESS_TABLE = ROWS.map(([name, policy, buildInput]) => ({
  name,
  endpoint: name.replace(/ \(.*/, ''),
  policy,
  buildInput,
}));
