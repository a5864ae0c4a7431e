import { router, useLocalSearchParams } from 'expo-router';

interface EntryNavigation {
  /** Whether the user came from a join link. */
  isJoining: boolean;
  joinCode: string | undefined;
  /** Keeps `next`, the link to continue at after sign-in. */
  openScreen: (pathname: '/sign-in' | '/sign-up' | '/reset-password') => void;
}

export function parseJoinCode(link: string): string | undefined {
  return /\/join\?code=([\w-]+)/.exec(link)?.[1];
}

export function useEntryNavigation(): EntryNavigation {
  const { next } = useLocalSearchParams();
  const params = typeof next === 'string' ? { next } : {};
  const joinCode = parseJoinCode(params.next ?? '');
  return {
    isJoining: joinCode !== undefined,
    joinCode,
    openScreen: (pathname) =>
      pathname === '/sign-in' ? router.dismissTo({ pathname, params }) : router.push({ pathname, params }),
  };
}
