import { Notice } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../i18n/formats';
import { useScreenNavigation } from '../../navigation/screen';
import { useComingDays, usePlanText } from './use-coming-days';

const DAYS_AHEAD = 7;

/** Names the coming days that differ from the person's schedule, which also reaches those who have no e-mail. */
export function ChangedShiftsNotice(): ReactNode {
  const { t } = useTranslation('rota');
  const navigation = useScreenNavigation();
  const formats = useFormats();
  const planText = usePlanText();
  const changed = useComingDays()
    .data?.slice(0, DAYS_AHEAD + 1)
    .filter((day) => day.changed);
  if (!changed?.length) return null;
  return (
    <Notice
      icon="calendar-edit"
      title={t('mine.changedTitle')}
      action={{ kind: 'outlined', label: t('mine.open'), onPress: () => navigation.navigate('MyShifts') }}
    >
      {changed.map((day) => `${formats.date(day.date, 'dd/MM, EEEE')}: ${planText(day)}`).join('\n')}
    </Notice>
  );
}
