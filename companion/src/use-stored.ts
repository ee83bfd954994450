import type { SecretStore } from '@batente/client';
import { useMutation, useQuery } from '@tanstack/react-query';

interface Stored {
  /** Undefined until it has been read. */
  value: string | null | undefined;
  /** The value holds for this run only, because the device refused to store it. */
  notKept: boolean;
  set(value: string | null): void;
}

/** A value that outlives a restart. */
export function useStored(secrets: SecretStore, name: string): Stored {
  // In a browser the companion shares its store with the app.
  const key = `companion-${name}`;
  const read = useQuery({
    queryKey: [key],
    queryFn: () => secrets.read(key).catch(() => null),
    staleTime: 'static',
  });
  const write = useMutation({
    mutationFn: (value: string | null) => (value === null ? secrets.remove(key) : secrets.write(key, value)),
  });
  return { value: write.isIdle ? read.data : write.variables, notKept: write.isError, set: write.mutate };
}
