import {
  type BankStatement,
  type BankStatementEntry,
  formatBalance,
  formatDate,
  formatHours,
} from '@batente/domain';
import { Button, ButtonRow } from '@batente/ui';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { IconButton } from '../../components/IconButton';
import { Card } from '../../components/layouts/Card';
import { SectionHeading } from '../../components/layouts/SectionHeading';
import { DetailRow } from '../../components/lists/DetailRow';
import { ListPage } from '../../components/lists/ListPage';
import { Quiet } from '../../components/Quiet';
import { useBank, useDeleteBankEntry } from '../../hooks/bank';
import { useMessages } from '../../hooks/messages';
import { type ScreenProps, useScreenNavigation } from '../../navigation/screen';
import { useAccount } from '../../runtime/contexts';
import { SignedHours } from './SignedHours';

const FIRST_EXPIRIES = 3;

function BalanceCard({ bank: { balanceMin, bankMonths, expiring, on } }: { bank: BankStatement }): ReactNode {
  const { t } = useTranslation('bank');
  const [showsAll, setShowsAll] = useState(false);
  return (
    <Card>
      <View>
        <Quiet>{t('balanceOn', { date: formatDate(on) })}</Quiet>
        <SignedHours minutes={balanceMin} variant="headlineMedium" />
      </View>
      <Quiet>
        {bankMonths === null
          ? t('turnedOff')
          : balanceMin < 0
            ? t('inDebt')
            : t('term', { count: bankMonths })}
      </Quiet>
      {expiring.slice(0, showsAll ? undefined : FIRST_EXPIRIES).map(({ date, minutes }) => (
        <DetailRow key={date} label={t('expiry', { date: formatDate(date) })} value={formatHours(minutes)} />
      ))}
      {!showsAll && expiring.length > FIRST_EXPIRIES && (
        <Button kind="text" onPress={() => setShowsAll(true)}>
          {t('allExpiries')}
        </Button>
      )}
    </Card>
  );
}

interface EntryProps {
  personId: string;
  entry: BankStatementEntry;
  deletable: boolean;
}

function EntryCard({
  personId,
  entry: { id, date, kind, minutes, reason, balanceMin },
  deletable,
}: EntryProps): ReactNode {
  const { t } = useTranslation(['bank', 'common']);
  const navigation = useScreenNavigation();
  const { confirm, showToast } = useMessages();
  const deleteEntry = useDeleteBankEntry();
  const name = `${t(`kinds.${kind}`)}, ${formatDate(date)}`;

  async function askToDelete(entryId: string): Promise<void> {
    if (
      await confirm({
        title: t('delete.title'),
        text: `${name}: ${formatBalance(minutes)}`,
        confirmLabel: t('common:delete'),
        destructive: true,
      })
    )
      deleteEntry.mutate(
        { params: { personId, id: entryId } },
        { onSuccess: () => showToast(t('delete.done')) },
      );
  }

  const isOfADay = kind === 'overtime' || kind === 'missing';
  return (
    <Card
      onPress={isOfADay ? () => navigation.navigate('Day', { personId, date }) : undefined}
      style={styles.entry}
    >
      <View style={styles.words}>
        <Text variant="titleMedium">{t(`kinds.${kind}`)}</Text>
        <Quiet>{[formatDate(date), reason].filter(Boolean).join(' · ')}</Quiet>
      </View>
      {id !== null && deletable && (
        <IconButton
          icon="delete-outline"
          label={t('delete.label', { name })}
          onPress={() => askToDelete(id)}
        />
      )}
      <View style={styles.figures}>
        <SignedHours minutes={minutes} variant="titleMedium" />
        <Quiet>{t('balanceAfter', { hours: formatBalance(balanceMin) })}</Quiet>
      </View>
    </Card>
  );
}

function Statement({ personId, managed }: { personId: string; managed: boolean }): ReactNode {
  const { t } = useTranslation('bank');
  const navigation = useScreenNavigation();
  const { data: bank, error, isFetching, refetch } = useBank(personId);
  const latestFirst = useMemo(
    () => bank?.entries.map((entry, position) => ({ ...entry, position })).reverse(),
    [bank],
  );

  return (
    <ListPage
      heading={managed ? bank?.personName : undefined}
      list={{ data: latestFirst, error, isFetching, refetch }}
      keyOf={({ position }) => String(position)}
      renderItem={(entry) => (
        <EntryCard
          personId={personId}
          entry={entry}
          deletable={managed && entry.date > (bank?.closedThrough ?? '')}
        />
      )}
      empty={{ icon: 'scale-balance', title: t('empty.title'), text: t('empty.text') }}
    >
      {bank && <BalanceCard bank={bank} />}
      {bank && managed && (
        <ButtonRow>
          <Button icon="plus" onPress={() => navigation.navigate('NewBankEntry', { personId })}>
            {t('add')}
          </Button>
          {bank.bankMonths !== null && (
            <Button
              kind="outlined"
              icon="beach"
              onPress={() => navigation.navigate('NewLeave', { personId, kind: 'bank_day_off' })}
            >
              {t('grantDayOff')}
            </Button>
          )}
        </ButtonRow>
      )}
      {bank && bank.entries.length > 0 && <SectionHeading>{t('statement')}</SectionHeading>}
    </ListPage>
  );
}

export function BankScreen({ route }: ScreenProps<'Bank'>): ReactNode {
  return <Statement personId={route.params.personId} managed />;
}

export function MyBankScreen(): ReactNode {
  return <Statement personId={useAccount().person.id} managed={false} />;
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: 10 },
  words: { flex: 1, minWidth: 120 },
  figures: { alignItems: 'flex-end', marginLeft: 'auto' },
});
