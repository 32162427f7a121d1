import { router } from 'expo-router';

export function composeWithSound(soundId: string): void {
  router.push({ pathname: '/posts/new', params: { soundId } });
}
