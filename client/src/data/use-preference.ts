import { useQuery, useQueryClient } from '@tanstack/react-query';
import type * as z from 'zod';

import { useDependencies } from '../dependencies';
import { useAccount, useSession } from './session-context';

export interface Preference<Value> {
  value: Value;
  isLoaded: boolean;
  setValue: (value: Value) => void;
}

/** A choice that this device remembers for the account. A stored value that fails `schema` is ignored. */
export function usePreference<Value>(
  name: string,
  schema: z.ZodType<Value>,
  defaultValue: Value,
): Preference<Value> {
  const { keyValueStore } = useDependencies();
  const queryClient = useQueryClient();
  const storageKey = `${useSession().getStoragePrefix(useAccount().userId)}preference|${name}`;
  const queryKey = ['preferences', name];
  const { data, isPending } = useQuery({
    queryKey,
    queryFn: async () =>
      schema.safeParse(JSON.parse((await keyValueStore.getItem(storageKey)) ?? 'null')).data ?? null,
    networkMode: 'always',
    staleTime: Infinity,
    refetchInterval: false,
    refetchOnWindowFocus: false,
  });
  return {
    value: data ?? defaultValue,
    isLoaded: !isPending,
    setValue(value) {
      queryClient.setQueryData(queryKey, value);
      void keyValueStore.setItem(storageKey, JSON.stringify(value));
    },
  };
}
