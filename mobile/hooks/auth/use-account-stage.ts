import { useAppSelector } from '@/store/hooks';

export function useAccountStage(): 'signedOut' | 'banned' | 'onboarding' | 'member' {
  return useAppSelector(({ session: { account } }) => {
    if (!account) return 'signedOut';
    if (account.banned) return 'banned';
    return account.isOnboarded ? 'member' : 'onboarding';
  });
}
