import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { List } from '../../hooks/api';
import { Quiet } from '../Quiet';
import type { TablePageProps } from './table-page-props';

/** Unknown while pages are missing, unless the server says it. */
export function totalOf<Item>(list: List<Item>): number | undefined {
  return list.total ?? (list.loadMore ? undefined : list.data?.length);
}

export function RowCount<Item>({ list, countText }: TablePageProps<Item>): ReactNode {
  const { t } = useTranslation('table');
  const count = totalOf(list);
  return count ? <Quiet>{countText?.(count) ?? t('count', { count })}</Quiet> : null;
}
