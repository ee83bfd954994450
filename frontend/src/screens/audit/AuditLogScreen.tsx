import { type AuditEntry, id, isoDate } from '@batente/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { z } from 'zod';
import { Card } from '../../components/layouts/Card';
import { Fact } from '../../components/lists/Fact';
import { PeriodFilter } from '../../components/lists/PeriodFilter';
import { PersonFilter } from '../../components/lists/PersonFilter';
import { Dialog } from '../../components/modals/Dialog';
import { Quiet } from '../../components/Quiet';
import type { Column } from '../../components/tables/columns';
import { TablePage } from '../../components/tables/TablePage';
import { useAuditEntries } from '../../hooks/audit';
import { useLanguage } from '../../i18n/formats';
import type { ScreenProps } from '../../navigation/screen';
import { useAccount } from '../../runtime/contexts';
import { describeEntry, type EntryInWords } from './describe-entry';

const optionalId = id.optional().catch(undefined);
const optionalDate = isoDate.optional().catch(undefined);
const addressFilters = z.object({
  personId: optionalId,
  authorId: optionalId,
  from: optionalDate,
  to: optionalDate,
});

function EntryFacts({ entry }: { entry: EntryInWords }): ReactNode {
  return (
    <>
      {entry.about ? <Text variant="bodyLarge">{entry.about}</Text> : null}
      <Fact icon="account-edit-outline">{`${entry.author} · ${entry.when}`}</Fact>
    </>
  );
}

export function AuditLogScreen({ navigation, route }: ScreenProps<'AuditLog'>): ReactNode {
  const { t } = useTranslation(['audit', 'common']);
  const language = useLanguage();
  const { timezone } = useAccount().company;
  const [opened, setOpened] = useState<EntryInWords>();
  const query = addressFilters.parse(route.params ?? {});
  const { from, to } = query;
  const words = (entry: AuditEntry): EntryInWords => describeEntry(entry, language, timezone);

  const columns: Column<AuditEntry>[] = [
    { key: 'when', title: t('when'), width: 140, value: (entry) => words(entry).when },
    { key: 'author', title: t('author'), width: 140, grow: 1, value: (entry) => words(entry).author },
    { key: 'action', title: t('action'), width: 190, grow: 1, value: (entry) => words(entry).action },
    { key: 'about', title: t('about'), width: 230, grow: 5, value: (entry) => words(entry).about },
    {
      key: 'changes',
      title: t('changes'),
      width: 280,
      grow: 5,
      optional: true,
      value: (entry) =>
        words(entry)
          .changes.map(({ field, change }) => `${field}: ${change}`)
          .join('; '),
    },
  ];

  return (
    <>
      <TablePage
        label={t('title')}
        list={useAuditEntries(query)}
        keyOf={(entry) => String(entry.id)}
        columns={columns}
        sorting={{ keys: [], order: { key: 'when', descending: true } }}
        onOpen={(entry) => setOpened(words(entry))}
        renderItem={(entry) => (
          <Card title={words(entry).action} onPress={() => setOpened(words(entry))} style={{ gap: 4 }}>
            <EntryFacts entry={words(entry)} />
          </Card>
        )}
        countText={(count) => t('count', { count })}
        empty={{ icon: 'clipboard-text-clock-outline', title: t('common:noResults'), text: t('empty') }}
        filters={
          <>
            <PersonFilter
              role="any"
              allLabel={t('anyPerson')}
              personId={query.personId}
              onChange={(personId) => navigation.setParams({ personId })}
            />
            <PersonFilter
              icon="account-edit-outline"
              name={t('author')}
              allLabel={t('anyAuthor')}
              personId={query.authorId}
              onChange={(authorId) => navigation.setParams({ authorId })}
            />
            <PeriodFilter
              value={from && to ? { from, to } : undefined}
              onChange={(period) => navigation.setParams(period)}
              onClear={() => navigation.setParams({ from: undefined, to: undefined })}
            />
          </>
        }
      />
      {opened && (
        <Dialog title={opened.action} onClose={() => setOpened(undefined)}>
          <EntryFacts entry={opened} />
          {opened.changes.map(({ field, change }, index) => (
            <View key={index}>
              <Quiet>{field}</Quiet>
              <Text selectable variant="labelLarge">
                {change}
              </Text>
            </View>
          ))}
        </Dialog>
      )}
    </>
  );
}
