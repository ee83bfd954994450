import { useEffect, useState } from 'react';

/** The device's time, renewed on each whole `stepMs`. */
export function useNow(stepMs: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const untilNextStep = (): number => stepMs - (Date.now() % stepMs);
    let timer = setTimeout(tick, untilNextStep());
    function tick(): void {
      setNow(Date.now());
      timer = setTimeout(tick, untilNextStep());
    }
    return () => clearTimeout(timer);
  }, [stepMs]);
  return now;
}
