import { type ExportKind, type ExportQuery, formatDate } from '@batente/domain';
import { Icon, layout, Notice } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { Fact } from '../../components/lists/Fact';
import { ShortList } from '../../components/lists/ShortList';
import { useExportSummary } from '../../hooks/legal-files';
import { useMessages } from '../../hooks/messages';
import { useScreenNavigation } from '../../navigation/screen';

/** How many punches a file would hold, and the days to mend before it is handed over. */
export function ExportContents({ kind, query }: { kind: ExportKind; query: ExportQuery }): ReactNode {
  const { t } = useTranslation(['legalFiles', 'common']);
  const navigation = useScreenNavigation();
  const { describe } = useMessages();
  const { data, error, isFetching, refetch } = useExportSummary(kind, query);

  if (!data && error) {
    return (
      <Notice tone="error" action={{ label: t('common:retry'), busy: isFetching, onPress: () => refetch() }}>
        {describe(error)}
      </Notice>
    );
  }
  if (!data) return <Fact icon="timer-sand">{t('export.counting')}</Fact>;
  return (
    <>
      <Fact icon="file-document-outline">
        {t(kind === 'acjef' ? 'export.addsUp' : 'export.holds', { count: data.punches })}
      </Fact>
      {data.incompleteCount > 0 && (
        <>
          <Notice tone="warning" title={t('export.incomplete', { count: data.incompleteCount })}>
            {t('export.incompleteHint')}
          </Notice>
          <ShortList items={data.incompleteDays} total={data.incompleteCount} gap={0}>
            {({ personId, name, date }) => (
              <TouchableRipple
                role="button"
                aria-label={`${formatDate(date)} · ${name}`}
                borderless
                onPress={() => navigation.navigate('Day', { personId, date })}
                style={styles.day}
              >
                <>
                  <Text variant="labelLarge">{formatDate(date)}</Text>
                  <Text variant="bodyMedium" style={styles.name}>
                    {name}
                  </Text>
                  <Icon name="chevron-right" />
                </>
              </TouchableRipple>
            )}
          </ShortList>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  day: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: layout.target,
    padding: 4,
    borderRadius: 8,
  },
  name: { flex: 1 },
});
