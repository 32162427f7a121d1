import type { ServerContext } from '@eloba/server/platform/context';

export async function loadSampleSounds(_context: ServerContext): Promise<void> {}
