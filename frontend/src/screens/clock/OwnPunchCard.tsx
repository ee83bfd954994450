import { errorText, formatDate, METHOD_NAMES, wallClock } from '@batente/domain';
import type { ReactNode } from 'react';
import { Card } from '../../components/layouts/Card';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { METHOD_ICONS } from '../../components/punches/method-icons';
import { SyncChip } from '../../components/punches/SyncChip';
import { Quiet } from '../../components/Quiet';
import type { OwnPunch } from '../../hooks/punches';
import { useLanguage } from '../../i18n/formats';
import { useScreenNavigation } from '../../navigation/screen';

export function OwnPunchCard({
  punch,
  zone,
  showDate,
}: {
  punch: OwnPunch;
  zone: string;
  showDate?: boolean;
}): ReactNode {
  const language = useLanguage();
  const navigation = useScreenNavigation();
  const { date, time } = wallClock(punch.timezone ?? zone, punch.at);
  return (
    <Card style={{ paddingVertical: 10 }} onPress={() => navigation.navigate('Receipt', { id: punch.id })}>
      <ItemHeading
        icon={METHOD_ICONS[punch.method]}
        title={time}
        subtitle={showDate ? formatDate(date) : METHOD_NAMES[punch.method][language]}
      >
        <SyncChip punch={punch} />
      </ItemHeading>
      {punch.error && <Quiet>{errorText(punch.error, language)}</Quiet>}
    </Card>
  );
}
