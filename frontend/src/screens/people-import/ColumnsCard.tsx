import { PEOPLE_COLUMNS, type PeopleColumn, peopleColumn, type PeopleImport } from '@batente/domain';
import { Button } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Select } from '../../components/forms/Select';
import { Card } from '../../components/layouts/Card';
import { Row } from '../../components/layouts/Row';
import { Quiet } from '../../components/Quiet';
import { StatusChip } from '../../components/StatusChip';
import { useLanguage } from '../../i18n/formats';

interface Props {
  columns: PeopleImport['columns'];
  startsOpen: boolean;
  onChange(fields: (PeopleColumn | null)[]): void;
}

/** Says what each column was taken for, and lets HR correct it. */
export function ColumnsCard({ columns, startsOpen, onChange }: Props): ReactNode {
  const { t } = useTranslation('peopleImport');
  const language = useLanguage();
  const [open, setOpen] = useState(startsOpen);
  const titled = columns.map((column, index) => ({
    ...column,
    title: column.title || t('columns.untitled', { number: index + 1 }),
  }));
  const ignored = titled.filter(({ field }) => !field).map(({ title }) => title);
  const options = [
    { value: 'ignore', label: t('columns.ignore') },
    ...peopleColumn.options.map((value) => ({ value, label: PEOPLE_COLUMNS[value][language] })),
  ];

  /** The column that had the field gives it up. */
  function choose(column: number, value: string): void {
    const chosen = peopleColumn.safeParse(value).data ?? null;
    onChange(
      columns.map(({ field }, index) => (index === column ? chosen : field === chosen ? null : field)),
    );
  }

  function summaryOf(title: string, field: PeopleColumn): string {
    const name = PEOPLE_COLUMNS[field][language];
    return name.toLowerCase() === title.toLowerCase() ? name : `${title} → ${name}`;
  }

  if (open) {
    return (
      <Card title={t('columns.title')}>
        <Row style={styles.grid}>
          {titled.map(({ title, field, samples }, index) => (
            <Select
              key={index}
              label={title}
              hint={
                samples.length > 0
                  ? t('columns.samples', { samples: samples.join('; ') })
                  : t('columns.blank')
              }
              options={options}
              value={field ?? 'ignore'}
              onChange={(value) => choose(index, value)}
              style={styles.cell}
            />
          ))}
        </Row>
      </Card>
    );
  }
  return (
    <Card title={t('columns.title')}>
      <Row>
        {titled.map(
          ({ title, field }) =>
            field && (
              <StatusChip key={field} tone="info" icon="check">
                {summaryOf(title, field)}
              </StatusChip>
            ),
        )}
      </Row>
      {ignored.length > 0 && <Quiet>{t('columns.ignored', { titles: ignored.join(', ') })}</Quiet>}
      <Row>
        <Button kind="text" icon="pencil-outline" onPress={() => setOpen(true)}>
          {t('columns.change')}
        </Button>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start', gap: 16 },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
});
