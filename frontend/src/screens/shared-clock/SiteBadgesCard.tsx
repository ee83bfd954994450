import { Button, ButtonRow } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layouts/Card';
import { Quiet } from '../../components/Quiet';
import { usePrintBadges } from '../../hooks/shared-clock';
import { useCompanions } from '../../hooks/sites';

/** Nothing, until the site has a shared clock. */
export function SiteBadgesCard({ siteId }: { siteId: string }): ReactNode {
  const { t } = useTranslation('sharedClock');
  const [printAll, printMissing] = [usePrintBadges(), usePrintBadges()];
  if (!useCompanions().data?.some((device) => device.siteId === siteId && device.sharedClock)) return null;
  return (
    <Card title={t('badges.title')}>
      <Quiet>{t('badges.text')}</Quiet>
      <ButtonRow>
        <Button
          icon="printer-outline"
          busy={printAll.isPending}
          onPress={() => printAll.mutate({ body: { siteId } })}
        >
          {t('badges.printAll')}
        </Button>
        <Button
          kind="outlined"
          busy={printMissing.isPending}
          onPress={() => printMissing.mutate({ body: { siteId, onlyMissing: true } })}
        >
          {t('badges.printMissing')}
        </Button>
      </ButtonRow>
    </Card>
  );
}
