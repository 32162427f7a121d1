import type { SeedContext } from './seed-context';

export async function seedEvents(_seed: SeedContext): Promise<void> {}
