import {
  type Establishment,
  type EstablishmentFields,
  establishmentFields,
  formatCnpj,
} from '@batente/domain';
import { Icon } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/fields';
import { FormBody } from '../../components/forms/FormBody';
import { masks } from '../../components/forms/masks';
import { useForm } from '../../components/forms/use-form';
import { Card } from '../../components/layouts/Card';
import { Page } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { Fact } from '../../components/lists/Fact';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { ListPage } from '../../components/lists/ListPage';
import { itemOf, useFreshOnOpening } from '../../hooks/api';
import { useCreateEstablishment, useEstablishments, useUpdateEstablishment } from '../../hooks/organization';
import type { ScreenProps } from '../../navigation/screen';
import { useBackToList } from '../../navigation/use-back-to-list';
import { useAccount } from '../../runtime/contexts';

export function EstablishmentsScreen({ navigation }: ScreenProps<'Establishments'>): ReactNode {
  const { t } = useTranslation('organization', { keyPrefix: 'establishments' });
  const { company } = useAccount();
  return (
    <ListPage
      intro={t('intro')}
      list={useEstablishments()}
      keyOf={({ id }) => id}
      renderItem={({ id, legalName, cnpj, address }) => (
        <Card onPress={() => navigation.navigate('EditEstablishment', { id })}>
          <ItemHeading
            icon="office-building-outline"
            title={legalName}
            subtitle={id === company.id ? t('head') : null}
          >
            <Icon name="pencil-outline" />
          </ItemHeading>
          <Fact icon="card-account-details-outline">{`CNPJ ${formatCnpj(cnpj)}`}</Fact>
          <Fact icon="map-marker-outline">{address || t('noAddress')}</Fact>
        </Card>
      )}
      empty={{ icon: 'office-building-outline', title: t('title') }}
      add={{ label: t('add'), onPress: () => navigation.navigate('NewEstablishment') }}
    />
  );
}

interface FormProps {
  establishment?: Establishment;
  save(fields: EstablishmentFields): Promise<unknown>;
}

function EstablishmentForm({ establishment, save }: FormProps): ReactNode {
  const { t } = useTranslation('organization', { keyPrefix: 'establishments' });
  const { legalName } = useAccount().company;
  const backToList = useBackToList('Establishments');
  const form = useForm(
    establishmentFields,
    establishment ?? { legalName, cnpj: '', address: '' },
    async (fields) => {
      await save(fields);
      backToList();
    },
  );
  const { control } = form;
  return (
    <FormBody form={form}>
      <TextField control={control} name="legalName" label={t('legalName')} />
      <TextField
        control={control}
        name="cnpj"
        label="CNPJ"
        mask={masks.cnpj}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField control={control} name="address" label={t('address')} />
    </FormBody>
  );
}

export function NewEstablishmentScreen(): ReactNode {
  const create = useCreateEstablishment();
  return (
    <Page>
      <EstablishmentForm save={(body) => create.mutateAsync({ body })} />
    </Page>
  );
}

export function EditEstablishmentScreen({ route: { params } }: ScreenProps<'EditEstablishment'>): ReactNode {
  const { t } = useTranslation('organization');
  const { company } = useAccount();
  const query = itemOf(useFreshOnOpening(useEstablishments()), params.id);
  const update = useUpdateEstablishment();
  return (
    <Page intro={params.id === company.id ? t('establishments.headHint') : undefined}>
      <QueryView query={query}>
        {(establishment) => (
          <EstablishmentForm
            establishment={establishment}
            save={(body) => update.mutateAsync({ params, body })}
          />
        )}
      </QueryView>
    </Page>
  );
}
