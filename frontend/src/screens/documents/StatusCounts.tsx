import { DOCUMENT_FILTERS, type DocumentCounts } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CountTiles } from '../../components/lists/CountTiles';
import { STATUS_LOOKS } from './statuses';

export type Shown = keyof DocumentCounts;

const LOOKS = { ...STATUS_LOOKS, all: { tone: 'neutral', icon: 'folder-outline' } } as const;

interface Props {
  counts: DocumentCounts | undefined;
  value: Shown;
  onChange(shown: Shown): void;
}

export function StatusCounts({ counts, ...choice }: Props): ReactNode {
  const { t } = useTranslation('documents');
  const tiles = [...DOCUMENT_FILTERS, 'all' as const].map((value) => ({
    ...LOOKS[value],
    value,
    label: t(`filters.${value}`),
    count: counts?.[value],
  }));
  return <CountTiles label={t('show')} tiles={tiles} {...choice} />;
}
