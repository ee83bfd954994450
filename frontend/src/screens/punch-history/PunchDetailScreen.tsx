import { type Punch, wallClock } from '@batente/domain';
import { Button, ButtonRow } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { Card } from '../../components/layouts/Card';
import { Page } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { PunchFlags } from '../../components/punches/PunchFlags';
import { Quiet } from '../../components/Quiet';
import { useReceipt } from '../../hooks/punches';
import { useFormats } from '../../i18n/formats';
import { type ScreenProps, useScreenNavigation } from '../../navigation/screen';
import { PlaceCard } from './PlaceCard';
import { RecordCard } from './RecordCard';

function SummaryCard({ punch }: { punch: Punch }): ReactNode {
  const { t } = useTranslation(['clock', 'common']);
  const navigation = useScreenNavigation();
  const { longDate } = useFormats();
  const { date, time } = wallClock(punch.timezone, punch.at);
  return (
    <Card>
      <ItemHeading title={punch.personName} subtitle={longDate(date)}>
        <Text variant="headlineSmall">{time}</Text>
      </ItemHeading>
      <ButtonRow>
        <Button icon="receipt-text-outline" onPress={() => navigation.navigate('Receipt', { id: punch.id })}>
          {t('receipt.title')}
        </Button>
        <Button kind="outlined" onPress={() => navigation.navigate('Employee', { id: punch.personId })}>
          {t('common:roles.employee')}
        </Button>
      </ButtonRow>
    </Card>
  );
}

function FlagsCard({ punch: { flags, at, syncedAt } }: { punch: Punch }): ReactNode {
  const { t } = useTranslation('punchHistory');
  return (
    <Card title={t('punch.flags')} stripe="warning">
      {flags.map((flag) => (
        <View key={flag} style={{ gap: 4, alignItems: 'flex-start' }}>
          <PunchFlags punch={{ flags: [flag], at, syncedAt }} />
          <Text variant="bodyMedium">{t(`meanings.${flag}`)}</Text>
        </View>
      ))}
      <Quiet>{t('punch.flagsNote')}</Quiet>
    </Card>
  );
}

export function PunchDetailScreen({ route }: ScreenProps<'PunchDetail'>): ReactNode {
  return (
    <Page>
      <QueryView query={useReceipt(route.params.id)}>
        {(punch) => (
          <>
            <SummaryCard punch={punch} />
            {punch.flags.length > 0 && <FlagsCard punch={punch} />}
            {punch.method !== 'import' && <PlaceCard punch={punch} />}
            <RecordCard punch={punch} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
