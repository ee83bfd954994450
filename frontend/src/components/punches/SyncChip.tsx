import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OwnPunch } from '../../hooks/punches';
import { StatusChip } from '../StatusChip';

export function SyncChip({
  punch: { state, nsr, method },
}: {
  punch: Pick<OwnPunch, 'state' | 'nsr' | 'method'>;
}): ReactNode {
  const { t } = useTranslation('clock');
  if (state === 'pending')
    return (
      <StatusChip tone="warning" icon="cloud-upload-outline">
        {t('states.pending')}
      </StatusChip>
    );
  if (state === 'failed')
    return (
      <StatusChip tone="error" icon="alert-circle-outline">
        {t('states.failed')}
      </StatusChip>
    );
  if (method === 'import')
    return (
      <StatusChip tone="neutral" icon="file-import-outline">
        {t('states.imported')}
      </StatusChip>
    );
  return <StatusChip tone="success" icon="check">{`NSR ${nsr}`}</StatusChip>;
}
