import { useEffect, useState } from 'react';

/** The device's time, renewed on each whole `stepMs`. */
export function useNow(stepMs: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function tick(): void {
      setNow(Date.now());
      timer = setTimeout(tick, stepMs - (Date.now() % stepMs));
    }
    tick();
    return () => clearTimeout(timer);
  }, [stepMs]);
  return now;
}
