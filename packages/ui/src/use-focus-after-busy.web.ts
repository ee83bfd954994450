import { type Ref, useLayoutEffect, useRef } from 'react';

/** A busy button is disabled, and so loses the focus. This gives it back, unless it has gone to another control. */
export function useFocusAfterBusy(busy: boolean | undefined): Ref<HTMLElement> {
  const ref = useRef<HTMLElement>(null);
  const wasPressed = useRef(false);
  useLayoutEffect(() => {
    const button = ref.current;
    if (busy || !button) return;
    if (wasPressed.current && document.activeElement === document.body) button.focus({ preventScroll: true });
    wasPressed.current = false;
    const notePress = (): void => void (wasPressed.current = true);
    button.addEventListener('click', notePress);
    return () => button.removeEventListener('click', notePress);
  }, [busy]);
  return ref;
}
