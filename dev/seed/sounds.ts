import type { SeedContext } from './seed-context';

export async function seedSounds(_seed: SeedContext): Promise<void> {}
