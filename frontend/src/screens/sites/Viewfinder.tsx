import type { QrScannerProps } from '@batente/camera';
import { errorText, type QrRefusal } from '@batente/domain';
import { layout, Notice, Spinner, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';
import { Quiet } from '../../components/Quiet';
import { useFaceReadiness } from '../../hooks/faces';
import { useLanguage } from '../../i18n/formats';
import { useServices } from '../../runtime/contexts';

const CORNERS = 'M14 28v-9q0-5 5-5h9M72 14h9q5 0 5 5v9M86 72v9q0 5-5 5h-9M28 86h-9q-5 0-5-5v-9';
const ROOM_FOR_WORDS = 280;

interface Props extends QrScannerProps {
  status: 'searching' | 'checking' | QrRefusal;
}

/** The camera with a frame to aim by, and below it why the last code was refused. */
export function Viewfinder({ status, ...scanner }: Props): ReactNode {
  const { t } = useTranslation('qr');
  const language = useLanguage();
  const { colors } = useTheme();
  const { QrScanner } = useServices();
  const maxWidth = Math.max(useWindowDimensions().height - ROOM_FOR_WORDS, 200);
  const checking = status === 'checking';
  const otherWay = useFaceReadiness().status === 'ready' ? 'scan.tryAnotherOrFace' : 'scan.tryAnother';

  return (
    <View style={styles.column}>
      <Text role="status" aria-live="polite" variant="titleLarge" style={styles.instruction}>
        {t(checking ? 'scan.checking' : 'scan.aim')}
      </Text>
      <View style={[styles.picture, { maxWidth, backgroundColor: colors.frame }]}>
        <QrScanner {...scanner} />
        <View
          aria-hidden
          style={[StyleSheet.absoluteFill, styles.overlay, checking && { backgroundColor: colors.backdrop }]}
        >
          {checking ? (
            <Spinner large color={colors.onFrame} />
          ) : (
            <Svg viewBox="0 0 100 100" width="100%" height="100%">
              <Path
                d={CORNERS}
                fill="none"
                stroke={colors.backdrop}
                strokeWidth={2.4}
                strokeLinecap="round"
              />
              <Path d={CORNERS} fill="none" stroke={colors.onFrame} strokeWidth={1.4} strokeLinecap="round" />
            </Svg>
          )}
        </View>
      </View>
      {status === 'searching' || checking ? (
        <Quiet centered>{t('scan.hint')}</Quiet>
      ) : (
        <Notice tone="error" title={errorText(status, language)}>
          {t(status === 'qr_revoked' ? otherWay : 'scan.tryCurrent')}
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: layout.gap, width: '100%', maxWidth: 420, alignSelf: 'center' },
  instruction: { textAlign: 'center', paddingTop: 8 },
  picture: { width: '100%', alignSelf: 'center', aspectRatio: 1, borderRadius: 24, overflow: 'hidden' },
  overlay: { justifyContent: 'center', pointerEvents: 'none' },
});
