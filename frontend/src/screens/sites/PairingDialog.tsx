import { MINUTE_MS, PAIRING_MINUTES, type PairingOffer } from '@batente/domain';
import { layout, Notice, useNow, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Dialog } from '../../components/modals/Dialog';
import { Quiet } from '../../components/Quiet';
import { useClockOffset } from '../../hooks/time';

interface Props {
  offer: PairingOffer;
  onRenew(): void;
  onClose(): void;
}

export function PairingDialog({ offer, onRenew, onClose }: Props): ReactNode {
  const { t } = useTranslation('qr');
  const { ink, fill } = useTheme().tones.info;
  const msLeft = Date.parse(offer.expiresAt) - (useNow(1000) + useClockOffset());
  const toCopy = [styles.toCopy, { color: ink, backgroundColor: fill }];

  return (
    <Dialog
      title={t('pairing.title')}
      onClose={onClose}
      action={msLeft > 0 ? undefined : { label: t('pairing.renew'), onPress: onRenew }}
    >
      {msLeft > 0 ? (
        <>
          <Text variant="bodyLarge">{t('pairing.open')}</Text>
          <Text selectable variant="titleMedium" style={toCopy}>
            {offer.companionUrl}
          </Text>
          <Text variant="bodyLarge">{t('pairing.type')}</Text>
          <Text selectable variant="headlineMedium" style={[toCopy, { letterSpacing: 1 }]}>
            {offer.code}
          </Text>
          <Quiet>
            {t('pairing.validity', { count: Math.min(Math.ceil(msLeft / MINUTE_MS), PAIRING_MINUTES) })}
          </Quiet>
        </>
      ) : (
        <Notice tone="warning">{t('pairing.expired')}</Notice>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  toCopy: { padding: 12, borderRadius: layout.radius, overflow: 'hidden', textAlign: 'center' },
});
