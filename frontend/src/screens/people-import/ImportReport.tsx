import {
  errorText,
  formatDate,
  PEOPLE_COLUMNS,
  PEOPLE_DATE_COLUMNS,
  type PeopleColumn,
  type PeopleImport,
  type PeopleRowChanges,
  type PeopleRowError,
} from '@batente/domain';
import { layout, type Tone, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Row } from '../../components/layouts/Row';
import { type Finding, FindingsCard } from '../../components/lists/FindingsCard';
import { useLanguage } from '../../i18n/formats';

export function ImportCounts({ report }: { report: PeopleImport }): ReactNode {
  const { t } = useTranslation('peopleImport');
  const { tones } = useTheme();
  const counts = [
    ['added', report.added, 'success'],
    ['updated', report.updated, 'info'],
    ['unchanged', report.unchanged, 'neutral'],
    ['errors', report.errors.length, 'error'],
  ] as const;
  return (
    <Row style={styles.counts}>
      {counts.map(([name, value, tone]) => {
        const { ink, fill } = tones[value > 0 ? tone : 'neutral'];
        return (
          <View key={name} style={[styles.count, { backgroundColor: fill }]}>
            <Text variant="headlineSmall" style={{ color: ink }}>
              {t('number', { value })}
            </Text>
            <Text variant="labelLarge" style={{ color: ink }}>
              {t(`counts.${name}`, { count: value })}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

interface RowsProps<Item> {
  title: string;
  hint?: string;
  stripe: Tone;
  total: number;
  items: Item[];
  linesOf(item: Item): string[];
}

function RowsCard<Item extends PeopleRowError | PeopleRowChanges>({
  linesOf,
  ...card
}: RowsProps<Item>): ReactNode {
  const { t } = useTranslation('peopleImport');
  const describe = (item: Item): Finding => ({
    title: [t('row', { row: item.row }), item.name].filter(Boolean).join(' · '),
    text: linesOf(item).join('\n'),
  });
  return <FindingsCard {...card} describe={describe} />;
}

export function ImportErrors({ errors }: { errors: PeopleRowError[] }): ReactNode {
  const { t } = useTranslation('peopleImport');
  const language = useLanguage();
  function linesOf({ code, field, value }: PeopleRowError): string[] {
    const cell = field ? [`${PEOPLE_COLUMNS[field][language]}: ${value ?? t('blank')}`] : [];
    return [...cell, errorText(code, language)];
  }
  return (
    <RowsCard
      title={t('errors.title')}
      hint={t('errors.hint')}
      stripe="error"
      total={errors.length}
      items={errors}
      linesOf={linesOf}
    />
  );
}

export function ImportChanges({ report }: { report: PeopleImport }): ReactNode {
  const { t } = useTranslation('peopleImport');
  const language = useLanguage();
  const shown = (field: PeopleColumn, value: string | null): string =>
    value && PEOPLE_DATE_COLUMNS.includes(field) ? formatDate(value) : (value ?? t('blank'));
  const changesOf = ({ changes }: PeopleRowChanges): string[] =>
    changes.map(
      ({ field, before, after }) =>
        `${PEOPLE_COLUMNS[field][language]}: ${shown(field, before)} → ${shown(field, after)}`,
    );
  const valuesOf = ({ changes }: PeopleRowChanges): string[] => [
    changes
      .filter(({ field }) => field !== 'name')
      .map(({ field, after }) => `${PEOPLE_COLUMNS[field][language]}: ${shown(field, after)}`)
      .join(' · '),
  ];
  return (
    <>
      <RowsCard
        title={t('updates')}
        stripe="info"
        total={report.updated}
        items={report.updates}
        linesOf={changesOf}
      />
      <RowsCard
        title={t('additions')}
        stripe="success"
        total={report.added}
        items={report.additions}
        linesOf={valuesOf}
      />
    </>
  );
}

const styles = StyleSheet.create({
  counts: { alignItems: 'stretch' },
  count: {
    flexGrow: 1,
    flexBasis: 130,
    paddingVertical: 10,
    paddingHorizontal: layout.gap,
    borderRadius: layout.radius,
  },
});
