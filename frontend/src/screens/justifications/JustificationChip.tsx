import type { DayRecord, Justification } from '@batente/domain';
import type { IconName, Tone } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../components/StatusChip';

export const STATE_LOOKS: Record<Justification['state'], { tone: Tone; icon: IconName }> = {
  pending: { tone: 'warning', icon: 'timer-sand' },
  approved: { tone: 'success', icon: 'check' },
  rejected: { tone: 'error', icon: 'close' },
  withdrawn: { tone: 'neutral', icon: 'undo' },
  annulled: { tone: 'neutral', icon: 'cancel' },
};

/** The state of a day's justifications, if its person still waits for an answer or has to send another. */
export function openRequestOf({ justifications, status }: DayRecord): 'pending' | 'rejected' | undefined {
  const states = justifications.map(({ state }) => state);
  if (states.includes('pending')) return 'pending';
  return states.includes('rejected') && status !== 'justified' ? 'rejected' : undefined;
}

interface Props {
  state: Justification['state'];
  /** Says that it is about a justification, where nothing around it does. */
  named?: boolean;
}

export function JustificationChip({ state, named }: Props): ReactNode {
  const { t } = useTranslation('justifications');
  const word = t(`states.${state}`);
  return <StatusChip {...STATE_LOOKS[state]}>{named ? t('named', { state: word }) : word}</StatusChip>;
}
