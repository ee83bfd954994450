import { formatCnpj, formatDate, type Record671, record671Start } from '@batente/domain';
import { Notice } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/fields';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { useForm } from '../../components/forms/use-form';
import { Page, PageOpening } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { EstablishmentFilter } from '../../components/lists/EstablishmentFilter';
import { Quiet } from '../../components/Quiet';
import { useRecord671, useStartRecord671 } from '../../hooks/legal-files';
import { useMessages } from '../../hooks/messages';
import type { ScreenProps } from '../../navigation/screen';
import { useAccount } from '../../runtime/contexts';
import { Requirements } from './Requirements';

function StartForm({ record: { establishment, missing } }: { record: Record671 }): ReactNode {
  const { t } = useTranslation('record671');
  const { confirm, showToast } = useMessages();
  const start = useStartRecord671();
  const { id, address } = establishment;
  const form = useForm(record671Start, address ? {} : { address }, async (body) => {
    if (!(await confirm({ title: t('question'), text: t('questionText'), confirmLabel: t('confirm') })))
      return;
    await start.mutateAsync({ params: { id }, body });
    showToast(t('done'));
  });
  if (missing.some((requirement) => requirement !== 'address')) return null;
  return (
    <>
      {!address && (
        <TextField
          control={form.control}
          name="address"
          label={t('address.title')}
          autoComplete="street-address"
        />
      )}
      <SubmitButton form={form}>{t('start')}</SubmitButton>
    </>
  );
}

function RecordStatus({ record: { started, missing } }: { record: Record671 }): ReactNode {
  const { t } = useTranslation('record671');
  if (started) {
    return (
      <Notice tone="success" title={t('started', { date: formatDate(started.date), nsr: started.nsr })}>
        {t('startedText')}
      </Notice>
    );
  }
  const count = missing.length;
  return (
    <Notice tone={count > 0 ? 'warning' : 'info'} title={count > 0 ? t('missing', { count }) : t('ready')}>
      {t('intro')}
    </Notice>
  );
}

export function Record671Screen({ navigation, route }: ScreenProps<'Record671'>): ReactNode {
  const { t } = useTranslation('record671');
  const { company } = useAccount();
  const establishmentId = route.params?.establishmentId ?? company.id;
  return (
    <Page>
      <QueryView query={useRecord671(establishmentId)}>
        {(record) => (
          <>
            <PageOpening
              heading={record.establishment.legalName}
              intro={`CNPJ ${formatCnpj(record.establishment.cnpj)}`}
            />
            <EstablishmentFilter
              value={establishmentId}
              onChange={(id) => navigation.setParams({ establishmentId: id })}
            />
            <RecordStatus record={record} />
            <Requirements record={record} />
            {!record.started && (
              <StartForm key={establishmentId + record.establishment.address} record={record} />
            )}
            <Quiet>{t('notCertified')}</Quiet>
          </>
        )}
      </QueryView>
    </Page>
  );
}
