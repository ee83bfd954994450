import type { ExportPeriod, Record671 } from '@batente/domain';
import { Notice } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '../../components/lists/Fact';
import { useExportSummary } from '../../hooks/legal-files';

/** What a period's files of ordinance 671 would lack. */
export function Record671Notice({ record, period }: { record: Record671; period: ExportPeriod }): ReactNode {
  const { t } = useTranslation(['legalFiles', 'record671']);
  const { establishment, started, withoutCpf, certificate } = record;
  const afd = useExportSummary('afd', { ...period, establishmentId: establishment.id }).data;
  const isSigned = certificate?.expired === false;
  const lacks = [
    !started && t('export.notStarted'),
    withoutCpf.count > 0 && t('record671:cpfs.without', { count: withoutCpf.count }),
    afd?.lacksCpfs && t('record671:cpfs.sealedWithout'),
    !isSigned && t('export.unsigned'),
  ].filter(Boolean);
  return (
    <>
      {lacks.length > 0 && <Notice tone="warning">{lacks.join(' ')}</Notice>}
      {isSigned && <Fact icon="file-sign">{t('export.signed')}</Fact>}
    </>
  );
}
