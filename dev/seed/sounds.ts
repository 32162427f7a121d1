import type { SeedContext } from './seed-context';

/** Gives every member a different pair of saved sounds. */
export async function seedSounds({ members }: SeedContext): Promise<void> {
  for (const [index, member] of Object.values(members).entries()) {
    const { items } = await member.get('/sounds');
    const startIndex = index % Math.max(1, items.length - 1);
    for (const sound of items.slice(startIndex, startIndex + 2)) {
      await member.put(`/sounds/${sound.id}/save`);
    }
  }
}
