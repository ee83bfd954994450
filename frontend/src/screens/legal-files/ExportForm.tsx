import { errorText, exportPeriod } from '@batente/domain';
import { Button, FieldNote, Notice } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/forms/Chips';
import { Fieldset } from '../../components/layouts/Fieldset';
import { Row } from '../../components/layouts/Row';
import { EstablishmentFilter } from '../../components/lists/EstablishmentFilter';
import { monthUpTo, PeriodFilter } from '../../components/lists/PeriodFilter';
import { Quiet } from '../../components/Quiet';
import { type ExportChoice, useExportFile, useRecord671 } from '../../hooks/legal-files';
import { useToday } from '../../hooks/time';
import { useLanguage } from '../../i18n/formats';
import { useScreenNavigation } from '../../navigation/screen';
import { useAccount } from '../../runtime/contexts';
import { ExportContents } from './ExportContents';
import { KindCards } from './KindCards';
import { Record671Notice } from './Record671Notice';

const LAYOUTS = ['671', '1510'] as const;
type Layout = (typeof LAYOUTS)[number];

const KINDS: Record<Layout, ExportChoice[]> = {
  671: ['afd', 'aej', 'inspection'],
  1510: ['afd', 'afdt', 'acjef'],
};

export function ExportForm(): ReactNode {
  const { t } = useTranslation('legalFiles');
  const language = useLanguage();
  const navigation = useScreenNavigation();
  const { company } = useAccount();
  const [period, setPeriod] = useState(monthUpTo(useToday()));
  const [establishmentId, setEstablishmentId] = useState(company.id);
  const [chosenLayout, setLayout] = useState<Layout>();
  const [chosenKind, setKind] = useState<ExportChoice>('afd');
  const record = useRecord671(establishmentId).data;
  // Until the record starts, people may lack the CPF by which ordinance 671's files name them.
  const layout = chosenLayout ?? (record?.started ? '671' : '1510');
  const kind = KINDS[layout].includes(chosenKind) ? chosenKind : 'afd';
  // While the certificate is not known, the server decides: its ZIP has the signature or says why not.
  const signed = layout === '671' && (!record || record.certificate?.expired === false);
  const exportFile = useExportFile(kind);
  const periodFault = exportPeriod.safeParse(period).error?.issues[0]?.message;

  return (
    <>
      <EstablishmentFilter value={establishmentId} onChange={setEstablishmentId} />
      <Fieldset legend={t('export.period')}>
        <Row>
          <PeriodFilter value={period} onChange={setPeriod} />
        </Row>
        {periodFault ? <FieldNote error={errorText(periodFault, language)} /> : null}
      </Fieldset>
      <Fieldset legend={t('export.layout')}>
        <ChoiceChips
          hideLabel
          label={t('export.layout')}
          options={LAYOUTS.map((value) => ({ value, label: t(`layouts.of${value}`) }))}
          value={layout}
          onChange={setLayout}
        />
        {layout === '1510' && <Quiet>{t('export.replaced')}</Quiet>}
        {record && layout === '671' && !periodFault && <Record671Notice record={record} period={period} />}
        {record && (
          <Button
            kind="text"
            icon="clipboard-check-outline"
            onPress={() => navigation.navigate('Record671', { establishmentId })}
            style={{ alignSelf: 'flex-start' }}
          >
            {t(record.started ? 'export.requirements' : 'export.setUp')}
          </Button>
        )}
      </Fieldset>
      <Fieldset legend={t('export.kind')}>
        <KindCards label={t('export.kind')} kinds={KINDS[layout]} value={kind} onChange={setKind} />
        {!periodFault && (
          <ExportContents
            kind={kind === 'inspection' ? 'aej' : kind}
            query={{ ...period, establishmentId }}
          />
        )}
        {layout === '1510' && /[A-Z]/.test((record?.establishment ?? company).cnpj) && (
          <Notice>{t('export.lettersInCnpj')}</Notice>
        )}
      </Fieldset>
      <Button
        icon="tray-arrow-down"
        busy={exportFile.isPending}
        disabled={Boolean(periodFault)}
        onPress={() =>
          exportFile.mutate({ query: { ...period, establishmentId, layout, signed: String(signed) } })
        }
      >
        {kind === 'inspection' ? t('export.inspection') : t('export.action', { kind: kind.toUpperCase() })}
      </Button>
    </>
  );
}
