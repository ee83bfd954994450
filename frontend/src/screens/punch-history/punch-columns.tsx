import { METHOD_NAMES, type Punch, wallClock } from '@batente/domain';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/layouts/Row';
import { PunchFlags } from '../../components/punches/PunchFlags';
import { cellStyles } from '../../components/tables/cells';
import type { Column } from '../../components/tables/columns';
import { useLanguage } from '../../i18n/formats';

/** What accepted and rejected punches have in common. One that could not be read has no time or method. */
interface ListedPunch extends Pick<Punch, 'personName' | 'flags'> {
  at: string | null;
  method: Punch['method'] | null;
}

type ColumnName = 'date' | 'time' | 'person' | 'method' | 'site' | 'flags';

export function usePunchColumns<Item extends ListedPunch>(
  zoneOf: (punch: Item) => string,
  siteOf: (punch: Item) => string | null,
): Record<ColumnName, Column<Item>> {
  const { t } = useTranslation(['punchHistory', 'clock']);
  const language = useLanguage();
  const named = (key: ColumnName): { key: string; title: string } => ({ key, title: t(`columns.${key}`) });
  return {
    date: {
      ...named('date'),
      width: 104,
      value: (punch) => (punch.at ? { date: wallClock(zoneOf(punch), punch.at).date } : null),
    },
    time: {
      ...named('time'),
      width: 72,
      value: (punch) => punch.at && wallClock(zoneOf(punch), punch.at).time,
    },
    person: { ...named('person'), width: 150, grow: 2, value: (punch) => punch.personName },
    method: {
      ...named('method'),
      width: 140,
      optional: true,
      value: ({ method }) => method && METHOD_NAMES[method][language],
    },
    site: { ...named('site'), width: 110, grow: 1, optional: true, value: siteOf },
    flags: {
      ...named('flags'),
      width: 200,
      grow: 4,
      value: ({ flags }) => flags.map((flag) => t(`clock:flags.${flag}`)).join(', ') || null,
      render: ({ flags, at }) => (
        <Row style={cellStyles.chips}>{at && <PunchFlags punch={{ flags, at }} />}</Row>
      ),
    },
  };
}
