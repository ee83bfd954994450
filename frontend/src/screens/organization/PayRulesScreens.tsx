import { formatDate, type NamedPayRules, type PayRulesFields } from '@batente/domain';
import { Icon } from '@batente/ui';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { DeleteButton } from '../../components/forms/DeleteButton';
import { Card } from '../../components/layouts/Card';
import { Page } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { Fact } from '../../components/lists/Fact';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { ListPage } from '../../components/lists/ListPage';
import { itemOf, useFreshOnOpening } from '../../hooks/api';
import { useConfirmImpact } from '../../hooks/impact';
import {
  useCreatePayRules,
  useDeletePayRules,
  usePayRules,
  useUpdatePayRules,
} from '../../hooks/organization';
import { useToday } from '../../hooks/time';
import { type ScreenProps, useScreenNavigation } from '../../navigation/screen';
import { useBackToList } from '../../navigation/use-back-to-list';
import { useAccount } from '../../runtime/contexts';
import { PayRulesFacts } from './PayRulesFacts';
import { PayRulesForm } from './PayRulesForm';

function PayRulesCard({ rules }: { rules: NamedPayRules }): ReactNode {
  const { t } = useTranslation(['organization', 'schedules']);
  const navigation = useScreenNavigation();
  const today = useToday();
  const isDefault = rules.id === useAccount().company.id;
  const next = rules.versions.find(({ effectiveOn }) => effectiveOn > today);
  return (
    <Card onPress={() => navigation.navigate('EditPayRules', { id: rules.id })}>
      <ItemHeading
        icon="calculator-variant-outline"
        title={rules.name}
        subtitle={isDefault ? t('payRules.isDefault') : null}
      >
        <Icon name="pencil-outline" />
      </ItemHeading>
      <PayRulesFacts rules={rules} />
      {next && (
        <Fact icon="calendar-arrow-right">
          {t('schedules:changesOn', { date: formatDate(next.effectiveOn) })}
        </Fact>
      )}
    </Card>
  );
}

export function PayRulesScreen({ navigation }: ScreenProps<'PayRules'>): ReactNode {
  const { t } = useTranslation('organization', { keyPrefix: 'payRules' });
  return (
    <ListPage
      intro={t('intro')}
      list={usePayRules()}
      keyOf={({ id }) => id}
      renderItem={(rules) => <PayRulesCard rules={rules} />}
      empty={{ icon: 'calculator-variant-outline', title: t('title') }}
      add={{ label: t('add'), onPress: () => navigation.navigate('NewPayRules') }}
    />
  );
}

export function NewPayRulesScreen(): ReactNode {
  const create = useCreatePayRules();
  const backToList = useBackToList('PayRules');
  return (
    <Page>
      <PayRulesForm save={(body) => create.mutateAsync({ body }).then(() => backToList())} />
    </Page>
  );
}

export function EditPayRulesScreen({ route: { params } }: ScreenProps<'EditPayRules'>): ReactNode {
  const { t } = useTranslation('organization', { keyPrefix: 'payRules' });
  const page = useRef<ScrollView>(null);
  const isDefault = params.id === useAccount().company.id;
  const query = itemOf(useFreshOnOpening(usePayRules()), params.id);
  const confirmImpact = useConfirmImpact();
  const update = useUpdatePayRules();
  const deletePayRules = useDeletePayRules();
  const backToList = useBackToList('PayRules');

  async function save(body: PayRulesFields): Promise<unknown> {
    if (!(await confirmImpact({ route: 'updatePayRules', params, body }))) return false;
    await update.mutateAsync({ params, body });
    backToList();
  }

  return (
    <Page ref={page}>
      <QueryView query={query}>
        {(rules) => (
          <>
            <PayRulesForm
              rules={rules}
              save={save}
              onCorrectVersion={() => page.current?.scrollTo({ y: 0 })}
            />
            {!isDefault && (
              <DeleteButton
                record={rules}
                consequence={t('deleteQuestion')}
                mutation={deletePayRules}
                onDeleted={() => backToList(t('deleted'))}
              />
            )}
          </>
        )}
      </QueryView>
    </Page>
  );
}
