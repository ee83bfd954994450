import { type AttendanceEntry, formatPhone } from '@batente/domain';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/layouts/Row';
import { cellStyles } from '../../components/tables/cells';
import type { Column } from '../../components/tables/columns';
import { DayChips, useDayChips } from '../days/DayChips';
import { Reminder } from './Reminder';

/** People who have not come also have their phone number. */
export function useAttendanceColumns(
  entries: AttendanceEntry[],
  canRemind: boolean,
): Column<AttendanceEntry>[] {
  const { t } = useTranslation(['timeline', 'employment', 'common']);
  const chipsOf = useDayChips();
  const phone: Column<AttendanceEntry> = {
    key: 'phone',
    title: t('employment:phone'),
    width: 150,
    value: ({ contact }) => (contact?.phone ? formatPhone(contact.phone) : null),
  };
  return [
    {
      key: 'name',
      title: t('common:roles.employee'),
      width: 160,
      grow: 3,
      value: (entry) => entry.personName,
    },
    { key: 'date', title: t('table.date'), width: 104, value: ({ date }) => ({ date }) },
    {
      key: 'shift',
      title: t('day.shift'),
      width: 110,
      optional: true,
      value: ({ shift }) => shift && `${shift.start}–${shift.end}`,
    },
    {
      key: 'times',
      title: t('day.punches'),
      width: 130,
      grow: 3,
      value: ({ times }) => times.join(' ') || null,
    },
    ...(entries.some(({ contact }) => contact?.phone) ? [phone] : []),
    {
      key: 'status',
      title: t('table.status'),
      width: 150,
      grow: 5,
      value: (day) =>
        chipsOf({ day })
          .map(({ words }) => words)
          .join(', '),
      render: (entry) => (
        <Row style={cellStyles.chips}>
          <DayChips day={entry} />
          {entry.contact && <Reminder entry={entry} canRemind={canRemind} inTable />}
        </Row>
      ),
    },
  ];
}
