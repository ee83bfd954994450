import { errorText, type RejectedPunch } from '@batente/domain';
import { Icon } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layouts/Card';
import { Fact } from '../../components/lists/Fact';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { ListPage } from '../../components/lists/ListPage';
import { METHOD_ICONS } from '../../components/punches/method-icons';
import { useRejectedPunches } from '../../hooks/review';
import { useLanguage } from '../../i18n/formats';
import { useScreenNavigation } from '../../navigation/screen';
import { useAccount } from '../../runtime/contexts';
import { momentText } from './moment-text';

/** The usual words for these tell the reader to contact HR. */
const REWORDED = ['person_inactive', 'face_blocked', 'qr_revoked'] as const;

function RejectedCard({ punch }: { punch: RejectedPunch }): ReactNode {
  const { t } = useTranslation('review');
  const language = useLanguage();
  const navigation = useScreenNavigation();
  const { timezone } = useAccount().company;
  const { error, method, at } = punch;
  const reworded = REWORDED.find((code) => code === error);
  const reason = reworded ? t(`rejected.${reworded}`) : errorText(error, language);
  return (
    <Card onPress={() => navigation.navigate('Employee', { id: punch.personId })}>
      <ItemHeading
        tone="error"
        icon={method ? METHOD_ICONS[method] : 'help'}
        title={punch.personName}
        subtitle={reason}
      >
        <Icon name="chevron-right" />
      </ItemHeading>
      {at && <Fact icon="clock-outline">{`${t('record.madeAt')} ${momentText(timezone, at)}`}</Fact>}
      <Fact icon="cloud-upload-outline">{`${t('record.receivedAt')} ${momentText(timezone, punch.receivedAt)}`}</Fact>
    </Card>
  );
}

export function RejectedPunchesScreen(): ReactNode {
  const { t } = useTranslation('review');
  return (
    <ListPage
      intro={t('rejected.intro')}
      list={useRejectedPunches()}
      keyOf={(punch) => punch.personId + punch.id}
      renderItem={(punch) => <RejectedCard punch={punch} />}
      empty={{ icon: 'clock-check-outline', title: t('rejected.empty') }}
    />
  );
}
