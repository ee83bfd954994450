import type { DayMark } from '@batente/domain';
import type { IconName, Tone } from '@batente/ui';

const LOOKS: Record<DayMark['kind'], { tone: Tone; icon: IconName }> = {
  entry: { tone: 'success', icon: 'login' },
  exit: { tone: 'info', icon: 'logout' },
  repeat: { tone: 'neutral', icon: 'repeat' },
  disregarded: { tone: 'neutral', icon: 'cancel' },
};

export function lookOf({ kind, punch }: DayMark): { tone: Tone; icon: IconName } {
  return punch ? LOOKS[kind] : { ...LOOKS[kind], icon: 'pencil-plus-outline' };
}
