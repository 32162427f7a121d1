import type { SeedContext } from './seed-context';

export async function seedListings(_seed: SeedContext): Promise<void> {}
