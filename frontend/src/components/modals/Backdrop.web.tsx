import type { ReactNode } from 'react';

/** Not a Pressable, which the modal's focus trap would stop at even with a tabindex of -1. */
export function Backdrop({ onPress }: { onPress(): void }): ReactNode {
  return <div aria-hidden onClick={onPress} style={{ position: 'absolute', inset: 0 }} />;
}
