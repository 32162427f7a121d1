import type { SeedContext } from './seed-context';

export async function seedHelp(_seed: SeedContext): Promise<void> {}
