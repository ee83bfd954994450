import { errorText, exportPeriod, type Record671 } from '@batente/domain';
import { Button, FieldNote, Notice } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/forms/Chips';
import { Fieldset } from '../../components/layouts/Fieldset';
import { QueryView } from '../../components/layouts/QueryView';
import { Row } from '../../components/layouts/Row';
import { EstablishmentFilter } from '../../components/lists/EstablishmentFilter';
import { monthUpTo, type Period, PeriodFilter } from '../../components/lists/PeriodFilter';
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
// Until the record starts, people may lack the CPF by which 671's files name them. An inspector may come all the same.
const KINDS_BEFORE_671: ExportChoice[] = [...KINDS[1510], 'inspection'];

function FileChoice({ record, period }: { record: Record671; period: Period }): ReactNode {
  const { t } = useTranslation('legalFiles');
  const navigation = useScreenNavigation();
  const [chosenLayout, setLayout] = useState<Layout>('671');
  const [chosenKind, setKind] = useState<ExportChoice>('afd');
  const { id: establishmentId, cnpj } = record.establishment;
  const uses671 = Boolean(record.started);
  const kinds = uses671 ? KINDS[chosenLayout] : KINDS_BEFORE_671;
  const kind = kinds.includes(chosenKind) ? chosenKind : 'afd';
  const layout = uses671 ? chosenLayout : kind === 'inspection' ? '671' : '1510';
  const signed = layout === '671' && record.certificate?.expired === false;
  const exportFile = useExportFile(kind);
  const isPeriodValid = exportPeriod.safeParse(period).success;

  return (
    <>
      {uses671 && (
        <Fieldset legend={t('export.layout')}>
          <ChoiceChips
            hideLabel
            label={t('export.layout')}
            options={LAYOUTS.map((value) => ({ value, label: t(`layouts.of${value}`) }))}
            value={layout}
            onChange={setLayout}
          />
          {layout === '1510' && <Quiet>{t('export.replaced')}</Quiet>}
        </Fieldset>
      )}
      <Fieldset legend={t('export.kind')}>
        <KindCards label={t('export.kind')} kinds={kinds} value={kind} onChange={setKind} />
        {layout === '671' && isPeriodValid && <Record671Notice record={record} period={period} />}
        {isPeriodValid && (
          <ExportContents
            kind={kind === 'inspection' ? 'aej' : kind}
            query={{ ...period, establishmentId }}
          />
        )}
        {layout === '1510' && /[A-Z]/.test(cnpj) && <Notice>{t('export.lettersInCnpj')}</Notice>}
      </Fieldset>
      <Button
        icon="tray-arrow-down"
        busy={exportFile.isPending}
        disabled={!isPeriodValid}
        onPress={() =>
          exportFile.mutate({ query: { ...period, establishmentId, layout, signed: String(signed) } })
        }
      >
        {kind === 'inspection' ? t('export.inspection') : t('export.action', { kind: kind.toUpperCase() })}
      </Button>
      {!uses671 && <Quiet>{t('export.before671')}</Quiet>}
      <Button
        kind="text"
        icon="clipboard-check-outline"
        onPress={() => navigation.navigate('Record671', { establishmentId })}
        style={{ alignSelf: 'flex-start' }}
      >
        {t(uses671 ? 'export.requirements' : 'export.setUp')}
      </Button>
    </>
  );
}

export function ExportForm(): ReactNode {
  const { t } = useTranslation('legalFiles');
  const language = useLanguage();
  const [period, setPeriod] = useState(monthUpTo(useToday()));
  const [establishmentId, setEstablishmentId] = useState(useAccount().company.id);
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
      <QueryView query={useRecord671(establishmentId)}>
        {(record) => <FileChoice record={record} period={period} />}
      </QueryView>
    </>
  );
}
