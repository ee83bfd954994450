import {
  type ClosingPeriod,
  type ClosingRow,
  OPEN_ITEM_KINDS,
  type OpenItem,
  type OpenItemCounts,
  type OpenItemKind,
} from '@batente/domain';
import type { IconName } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../components/StatusChip';
import type { List } from '../../hooks/api';
import { useOpenItemCounts } from '../../hooks/closings';
import { useScreenNavigation } from '../../navigation/screen';

export const OPEN_ITEM_ICONS: Record<OpenItemKind, IconName> = {
  incomplete: 'alert-outline',
  pending_justification: 'text-box-check-outline',
  rejected_punch: 'close-octagon-outline',
  no_schedule: 'calendar-remove-outline',
  late_punch: 'clock-plus-outline',
};

export function countsOf(items: OpenItem[]): Partial<OpenItemCounts> {
  const counts: Partial<OpenItemCounts> = {};
  for (const { kind } of items) counts[kind] = (counts[kind] ?? 0) + 1;
  return counts;
}

/**
 * The server reads everyone's days to count open items, and also to fill a page when there are few. People with items
 * come first, though, so rows that reach someone with none hold them all, and the server need not read twice.
 */
export function useCountsOfPeriod(
  period: ClosingPeriod,
  { data: rows, loadMore }: List<ClosingRow>,
  isSearch: boolean,
): Partial<OpenItemCounts> | undefined {
  const holdAll = rows && !isSearch && (!loadMore || rows.some(({ openItems }) => openItems.length === 0));
  const counted = useOpenItemCounts(period, rows !== undefined && !holdAll).data;
  return holdAll ? countsOf(rows.flatMap(({ openItems }) => openItems)) : counted;
}

/** For a `Row`. */
export function OpenItemChips({ counts }: { counts: Partial<OpenItemCounts> }): ReactNode {
  const { t } = useTranslation('closings');
  return OPEN_ITEM_KINDS.filter((kind) => counts[kind]).map((kind) => (
    <StatusChip key={kind} tone="warning" icon={OPEN_ITEM_ICONS[kind]}>
      {t(`items.${kind}`, { count: counts[kind] ?? 0 })}
    </StatusChip>
  ));
}

/** Goes to where an item is dealt with. */
export function useOpenItem(): (personId: string, item: OpenItem) => void {
  const navigation = useScreenNavigation();
  return (personId, { kind, date }) => {
    if (kind === 'rejected_punch') navigation.navigate('RejectedPunches');
    else if (kind === 'no_schedule') navigation.navigate('EditEmployee', { id: personId });
    else navigation.navigate('Day', { personId, date });
  };
}
