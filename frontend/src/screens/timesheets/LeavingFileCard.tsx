import type { Person } from '@batente/domain';
import { Button, ButtonRow } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layouts/Card';
import { Quiet } from '../../components/Quiet';
import { useDownload } from '../../hooks/download';
import { useToday } from '../../hooks/time';

export function LeavingFileCard({ person: { id, active, lastDay } }: { person: Person }): ReactNode {
  const { t } = useTranslation('timesheets');
  const today = useToday();
  const zip = useDownload('downloadLeavingFile');
  if (lastDay ? lastDay > today : active) return null;
  return (
    <Card title={t('leaving.title')}>
      <Quiet>{t('leaving.text')}</Quiet>
      <ButtonRow>
        <Button
          kind="outlined"
          icon="folder-zip-outline"
          busy={zip.isPending}
          onPress={() => zip.mutate({ params: { id } })}
        >
          {t('leaving.action')}
        </Button>
      </ButtonRow>
    </Card>
  );
}
