import type { Application, Stage } from '@batente/domain';
import type { IconName, Tone } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../StatusChip';

export const STAGE_LOOKS: Record<Stage, { icon: IconName; tone: Tone }> = {
  invited: { icon: 'email-outline', tone: 'neutral' },
  in_review: { icon: 'text-box-search-outline', tone: 'info' },
  interview: { icon: 'forum-outline', tone: 'info' },
  offer: { icon: 'handshake-outline', tone: 'warning' },
  hired: { icon: 'briefcase-check-outline', tone: 'success' },
  not_selected: { icon: 'minus-circle-outline', tone: 'neutral' },
};

export function StageChip({ application: { stage, withdrawn } }: { application: Application }): ReactNode {
  const { t } = useTranslation('hiring');
  return <StatusChip {...STAGE_LOOKS[stage]}>{t(withdrawn ? 'withdrawn' : `stages.${stage}`)}</StatusChip>;
}
