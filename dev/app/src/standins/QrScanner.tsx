import type { QrScannerProps } from '@batente/camera';
import { useMessages } from '@batente/frontend/src/hooks/messages';
import { PersonContext, usePersonRuntime } from '@batente/frontend/src/runtime/contexts';
import { Button, useTheme } from '@batente/ui';
import { type ReactNode, use, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { askDevServer } from '../dev-server';

function SiteCodeButtons({ onCode }: Pick<QrScannerProps, 'onCode'>): ReactNode {
  const { showError } = useMessages();
  const { personId, queue } = usePersonRuntime();
  const usedCode = queue.store.getState().entries.findLast(({ punch }) => punch.qrCode)?.punch.qrCode;

  const scanSiteCode = (expired: boolean): void =>
    void askDevServer<{ code: string }>('qr-code', { personId, expired }).then(
      ({ code }) => onCode(code),
      showError,
    );

  return (
    <>
      <Text variant="labelMedium">Dev: show the scanner</Text>
      <Button onPress={() => scanSiteCode(false)}>The site’s code</Button>
      <Button kind="text" onPress={() => scanSiteCode(true)}>
        An old one
      </Button>
      {usedCode ? (
        <Button kind="text" onPress={() => onCode(usedCode)}>
          The last one again
        </Button>
      ) : null}
    </>
  );
}

/** In place of a camera, buttons that hold a code up to it. */
export function QrScanner({ onCode }: QrScannerProps): ReactNode {
  const { colors } = useTheme();

  // Browser tests hold their own codes up through this.
  useEffect(() => {
    Object.assign(globalThis, { scanQrCode: onCode });
    return () => void Object.assign(globalThis, { scanQrCode: undefined });
  });

  return (
    <View style={[StyleSheet.absoluteFill, styles.choices, { backgroundColor: colors.surfaceVariant }]}>
      {use(PersonContext) ? (
        <SiteCodeButtons onCode={onCode} />
      ) : (
        <Text variant="labelMedium">Dev: no camera, so type the code</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ choices: { alignItems: 'center', justifyContent: 'center', gap: 6 } });
