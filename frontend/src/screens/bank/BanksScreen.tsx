import { type BankSummary, formatBalance, formatDate, formatHours } from '@batente/domain';
import { Icon } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layouts/Card';
import { ItemHeading } from '../../components/lists/ItemHeading';
import type { Column } from '../../components/tables/columns';
import { TablePage } from '../../components/tables/TablePage';
import { useBanks } from '../../hooks/bank';
import { useSettled } from '../../hooks/time';
import type { ScreenProps } from '../../navigation/screen';
import { SignedHours } from './SignedHours';

export function BanksScreen({ navigation }: ScreenProps<'Banks'>): ReactNode {
  const { t } = useTranslation(['bank', 'closings']);
  const [search, setSearch] = useState('');
  const open = ({ personId }: BankSummary): void => navigation.navigate('Bank', { personId });
  const columns: Column<BankSummary>[] = [
    {
      key: 'name',
      title: t('closings:employee'),
      width: 240,
      grow: 1,
      value: ({ personName }) => personName,
    },
    {
      key: 'balance',
      title: t('balance'),
      width: 120,
      alignRight: true,
      value: ({ balanceMin }) => formatBalance(balanceMin),
      render: ({ balanceMin }) => <SignedHours minutes={balanceMin} variant="labelLarge" />,
    },
    {
      key: 'expiresOn',
      title: t('nextExpiry'),
      width: 180,
      alignRight: true,
      value: ({ expiring: [next] }) => (next ? { date: next.date } : null),
    },
    {
      key: 'expiring',
      title: t('expiringHours'),
      width: 160,
      alignRight: true,
      value: ({ expiring: [next] }) => (next ? formatHours(next.minutes) : null),
    },
  ];

  return (
    <TablePage
      label={t('title')}
      list={useBanks(useSettled(search))}
      columns={columns}
      keyOf={({ personId }) => personId}
      onOpen={open}
      countText={(count) => t('closings:people', { count })}
      search={{ label: t('closings:search'), value: search, onChange: setSearch }}
      renderItem={(bank) => {
        const [next] = bank.expiring;
        return (
          <Card onPress={() => open(bank)}>
            <ItemHeading
              title={bank.personName}
              subtitle={
                next && t('expiresOn', { hours: formatHours(next.minutes), date: formatDate(next.date) })
              }
            >
              <SignedHours minutes={bank.balanceMin} variant="titleMedium" />
              <Icon name="chevron-right" />
            </ItemHeading>
          </Card>
        );
      }}
      empty={
        search
          ? { icon: 'account-search-outline', title: t('closings:noMatch') }
          : {
              icon: 'scale-balance',
              title: t('nobody.title'),
              text: t('nobody.text'),
              action: { label: t('nobody.action'), onPress: () => navigation.navigate('PayRules') },
            }
      }
    />
  );
}
