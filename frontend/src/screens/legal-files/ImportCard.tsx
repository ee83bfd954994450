import { formatDate, type ImportState, type ImportSummary, wallClock } from '@batente/domain';
import { Icon, type IconName, type Tone } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layouts/Card';
import { Row } from '../../components/layouts/Row';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { Quiet } from '../../components/Quiet';
import { StatusChip } from '../../components/StatusChip';
import { useAccount } from '../../runtime/contexts';

const LOOKS: Record<ImportState, { tone: Tone; icon: IconName }> = {
  reading: { tone: 'info', icon: 'timer-sand' },
  preview: { tone: 'warning', icon: 'eye-outline' },
  committing: { tone: 'info', icon: 'timer-sand' },
  committed: { tone: 'success', icon: 'check-circle-outline' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
};

interface Props {
  job: ImportSummary;
  onPress?: () => void;
  children?: ReactNode;
}

export function ImportCard({ job, onPress, children }: Props): ReactNode {
  const { t } = useTranslation('legalFiles');
  const { date, time } = wallClock(useAccount().company.timezone, job.createdAt);
  const sent = t('import.sentAt', { date: formatDate(date), time });
  return (
    <Card onPress={onPress}>
      <ItemHeading
        icon="file-document-outline"
        title={job.fileName}
        subtitle={job.kind ? `${job.kind.toUpperCase()} · ${sent}` : sent}
      >
        {onPress && <Icon name="chevron-right" />}
      </ItemHeading>
      <Row>
        <StatusChip {...LOOKS[job.state]}>{t(`import.states.${job.state}`)}</StatusChip>
        {onPress && job.state === 'committed' && (
          <Quiet>
            {job.kind === 'acjef'
              ? t('import.dayCount', { count: job.days })
              : t('import.punchCount', { count: job.rows })}
          </Quiet>
        )}
      </Row>
      {children}
    </Card>
  );
}
