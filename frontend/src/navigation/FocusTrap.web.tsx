import { type KeyboardEvent, type ReactNode, useEffect, useRef } from 'react';

const TAB_STOP = '[tabindex="0"]';

function wrapAround(event: KeyboardEvent<HTMLElement>): void {
  const stops = [...event.currentTarget.querySelectorAll<HTMLElement>(TAB_STOP)];
  if (event.shiftKey) stops.reverse();
  if (event.key !== 'Tab' || event.target !== stops.at(-1)) return;
  event.preventDefault();
  stops[0]?.focus();
}

/** For a menu that covers the screen without being a modal: takes the focus, keeps it, and gives it back when unmounted. */
export function FocusTrap({ children }: { children: ReactNode }): ReactNode {
  const area = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const opener = document.activeElement as HTMLElement | null;
    area.current?.querySelector<HTMLElement>(TAB_STOP)?.focus({ preventScroll: true });
    return () => opener?.focus({ preventScroll: true });
  }, []);
  return (
    <div ref={area} onKeyDownCapture={wrapAround} style={{ display: 'contents' }}>
      {children}
    </div>
  );
}
