import type { SeedContext } from './seed-context';

export async function seedGroups(_seed: SeedContext): Promise<void> {}
