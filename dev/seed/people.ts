import type { SeedContext } from './seed-context';

export async function seedPeople(_seed: SeedContext): Promise<void> {}
