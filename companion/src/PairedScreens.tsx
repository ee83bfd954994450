import { type ErrorCode, errorText } from '@batente/domain';
import { layout, Notice } from '@batente/ui';
import { type ReactNode, use, useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { ClockScreen } from './clock/ClockScreen';
import { pendingCount, type SharedClock, startSharedClock, strandedCount } from './clock/shared-clock';
import { useClockTexts } from './clock/texts';
import { CodeScreen } from './CodeScreen';
import { Frame } from './Frame';
import type { Services } from './services';
import { LanguageContext } from './texts';

interface Props {
  services: Services;
  token: string;
  onRevoked(reason: ErrorCode): void;
  /** Stands at the foot of the screen. */
  children: ReactNode;
}

function ScreenOfMode({ clock, onRevoked, children, ...screen }: Props & { clock: SharedClock }): ReactNode {
  const words = useClockTexts();
  const language = use(LanguageContext);
  const { site, revokedFor, released } = useStore(clock.store);
  const waitingPunches = useStore(clock.queue.store, pendingCount);
  const strandedPunches = useStore(clock.queue.store, strandedCount);
  const reason = revokedFor === 'signed_out' ? 'companion_revoked' : revokedFor;

  const leave = useEffectEvent(onRevoked);
  useEffect(() => {
    if (reason && released) leave(reason);
  }, [reason, released]);

  if (reason) {
    return (
      <Frame title="Batente" style={{ padding: layout.gap }}>
        <Notice tone="warning" title={errorText(reason, language)}>
          {waitingPunches > 0 ? `${words.waiting(waitingPunches)} ${words.handingIn}` : ''}
        </Notice>
      </Frame>
    );
  }
  const stranded = strandedPunches > 0 && (
    <Notice tone="warning" title={words.stranded(strandedPunches)}>
      {words.strandedAdvice}
    </Notice>
  );
  return site ? (
    <ClockScreen clock={clock} site={site} notice={stranded} {...screen}>
      {children}
    </ClockScreen>
  ) : (
    <CodeScreen onOutdated={clock.refresh} {...screen}>
      {stranded}
      {waitingPunches > 0 && (
        <Notice tone="warning" title={words.waiting(waitingPunches)}>
          {words.needsClockMode}
        </Notice>
      )}
      {children}
    </CodeScreen>
  );
}

/** Shows the site's code or the shared clock, as HR has set the device. Once revoked, it leaves when its punches are in. */
export function PairedScreens(props: Props): ReactNode {
  const { services, token } = props;
  const [clock, setClock] = useState<SharedClock>();
  useEffect(() => {
    const starting = startSharedClock(services, token);
    void starting.then(setClock);
    return () => void starting.then((started) => started.stop());
  }, [services, token]);
  return clock && <ScreenOfMode clock={clock} {...props} />;
}
