import type { SeedContext } from './seed-context';

export async function seedPosts(_seed: SeedContext): Promise<void> {}
