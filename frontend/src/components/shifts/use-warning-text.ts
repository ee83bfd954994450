import { formatDate, type PlanWarning } from '@batente/domain';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../i18n/formats';

export function useWarningText(): (warning: PlanWarning) => string {
  const { t } = useTranslation('schedules');
  const { duration } = useFormats();
  return ({ code, date, planned, limit }) =>
    t(`warnings.${code}`, {
      date: formatDate(date),
      planned: duration(planned),
      limit: duration(limit),
      count: limit,
    });
}
