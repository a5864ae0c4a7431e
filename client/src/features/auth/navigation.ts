import { router, useLocalSearchParams } from 'expo-router';

interface EntryNavigation {
  /** Whether the user came from a join link. */
  isJoining: boolean;
  /** Keeps `next`, the link to continue at after sign-in. */
  openScreen: (pathname: '/sign-in' | '/sign-up' | '/reset-password') => void;
}

export function useEntryNavigation(): EntryNavigation {
  const { next } = useLocalSearchParams();
  const params = typeof next === 'string' ? { next } : {};
  return {
    isJoining: params.next?.startsWith('/join?code=') ?? false,
    openScreen: (pathname) =>
      pathname === '/sign-in' ? router.dismissTo({ pathname, params }) : router.push({ pathname, params }),
  };
}
