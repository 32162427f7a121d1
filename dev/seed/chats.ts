import type { SeedContext } from './seed-context';

export async function seedChats(_seed: SeedContext): Promise<void> {}
