import { formatMoment } from '@batente/domain';
import { Button } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider, Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { Row } from '../../components/layouts/Row';
import { SyncChip } from '../../components/punches/SyncChip';
import { Quiet } from '../../components/Quiet';
import { useAppRuntime } from '../../runtime/contexts';
import { useRefusalText } from './punch-problems';

const MAX_LISTED = 6;

/** On Sign-in: what became of the punches of a session that ended. The device may be shared, so it names nobody. */
export function LeftPunches(): ReactNode {
  const { t } = useTranslation('clock');
  const refusalText = useRefusalText();
  const { handIn } = useAppRuntime();
  const entries = useStore(handIn.store, (state) => state.entries);
  if (entries.length === 0) return null;

  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const explanations = new Set(
    entries.map(({ error }) => (error ? refusalText(error) : t('receipt.pendingText'))),
  );
  return (
    <View role="status" style={{ gap: 8 }}>
      <Text variant="titleSmall">{t('left', { count: entries.length })}</Text>
      {entries.slice(-MAX_LISTED).map(({ punch, state }) => (
        <Row key={punch.id} style={{ justifyContent: 'space-between' }}>
          <Text variant="bodyLarge">{formatMoment(timeZone, punch.at)}</Text>
          <SyncChip punch={{ ...punch, state, nsr: null }} />
        </Row>
      ))}
      {[...explanations].map((explanation) => (
        <Quiet key={explanation}>{explanation}</Quiet>
      ))}
      {entries.every(({ state }) => state === 'failed') && (
        <Button kind="text" onPress={handIn.dismiss}>
          {t('gotIt')}
        </Button>
      )}
      <Divider />
    </View>
  );
}
