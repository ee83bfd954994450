import { errorText, exportPeriod, type LegalFileKind } from '@batente/domain';
import { Button, FieldNote, Notice } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Fieldset } from '../../components/layouts/Fieldset';
import { Row } from '../../components/layouts/Row';
import { monthUpTo, PeriodFilter } from '../../components/lists/PeriodFilter';
import { useExportFile } from '../../hooks/legal-files';
import { useToday } from '../../hooks/time';
import { useLanguage } from '../../i18n/formats';
import { useAccount } from '../../runtime/contexts';
import { ExportContents } from './ExportContents';
import { KindCards } from './KindCards';

export function ExportForm(): ReactNode {
  const { t } = useTranslation('legalFiles');
  const language = useLanguage();
  const { company } = useAccount();
  const [period, setPeriod] = useState(monthUpTo(useToday()));
  const [kind, setKind] = useState<LegalFileKind>('afd');
  const exportFile = useExportFile(kind);
  const periodFault = exportPeriod.safeParse(period).error?.issues[0]?.message;

  return (
    <>
      <Fieldset legend={t('export.period')}>
        <Row>
          <PeriodFilter value={period} onChange={setPeriod} />
        </Row>
        {periodFault ? <FieldNote error={errorText(periodFault, language)} /> : null}
      </Fieldset>
      <Fieldset legend={t('export.kind')}>
        <KindCards label={t('export.kind')} value={kind} onChange={setKind} />
        {!periodFault && <ExportContents kind={kind} period={period} />}
        {/[A-Z]/.test(company.cnpj) && <Notice>{t('export.lettersInCnpj')}</Notice>}
      </Fieldset>
      <Button
        icon="tray-arrow-down"
        busy={exportFile.isPending}
        disabled={Boolean(periodFault)}
        onPress={() => exportFile.mutate({ query: period })}
      >
        {t('export.action', { kind: kind.toUpperCase() })}
      </Button>
    </>
  );
}
