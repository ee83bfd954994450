import type { PayrollTotals } from '@batente/domain';
import type { ReactNode } from 'react';
import { DetailRow } from '../../components/lists/DetailRow';
import { percentsIn, useFigures } from './use-figures';

/** The figures that are not zero, for a `Card`. */
export function TotalRows({ totals }: { totals: PayrollTotals }): ReactNode {
  return useFigures(percentsIn(totals)).map(({ key, title, value }) =>
    value(totals) === null ? null : <DetailRow key={key} label={title} value={String(value(totals))} />,
  );
}
