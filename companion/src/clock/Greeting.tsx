import { errorText, wallClock } from '@batente/domain';
import { useTheme } from '@batente/ui';
import { type ReactNode, use } from 'react';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { useShape } from '../Frame';
import { LanguageContext } from '../texts';
import type { Place } from '../use-rotating-code';
import { Message } from './Message';
import type { SharedClock } from './shared-clock';
import { useClockTexts } from './texts';
import type { Visit } from './visit';

interface Props {
  clock: SharedClock;
  place: Place;
  visit: Extract<Visit, { stage: 'saved' }>;
}

/** A punch's time, and its NSR as soon as the server has given one. */
export function Greeting({ clock, place, visit: { firstName, punch } }: Props): ReactNode {
  const words = useClockTexts();
  const language = use(LanguageContext);
  const color = useTheme().tones.success.ink;
  const { large } = useShape();
  const entry = useStore(clock.queue.store, ({ entries }) =>
    entries.findLast((each) => each.punch.id === punch.id),
  );

  if (entry?.state === 'failed' && entry.error) {
    const text = `${errorText(entry.error, language)} ${words.tellHr}`;
    return <Message tone="error" icon="alert-circle-outline" title={words.refused} text={text} />;
  }
  return (
    <Message tone="success" icon="check-circle" title={words.hello(firstName)} text={words.recorded}>
      <Text variant={large ? 'displayLarge' : 'displayMedium'} maxFontSizeMultiplier={1} style={{ color }}>
        {wallClock(place.timezone, Date.parse(punch.at) + place.clockOffsetMs).time}
      </Text>
      <Text variant={large ? 'headlineSmall' : 'titleLarge'} style={{ color }}>
        {entry?.nsr ? `NSR ${entry.nsr}` : words.pending}
      </Text>
    </Message>
  );
}
