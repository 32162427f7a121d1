import type { ServerContext } from '@eloba/server/platform/context';

export async function loadSampleMoney(_context: ServerContext): Promise<void> {}
