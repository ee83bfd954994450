import { clockCorrection, type ClockSetup, MINUTE_MS } from '@batente/domain';
import { Button, Notice } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { InstallHint } from '../../components/InstallHint';
import { Page } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { useIsOnline } from '../../hooks/account';
import { useFaceReadiness, useWarmFaceEngine } from '../../hooks/faces';
import { useClockSetup, useOwnPunches, useOwnZone } from '../../hooks/punches';
import { useClockOffset } from '../../hooks/time';
import { useDeviceLocation } from '../../hooks/device-location';
import { useFormats } from '../../i18n/formats';
import { useScreenNavigation } from '../../navigation/screen';
import { useAccount } from '../../runtime/contexts';
import { FaceNotice } from '../face/FaceNotice';
import { ChangedShiftsNotice } from '../rota/ChangedShiftsNotice';
import { TimesheetNotice } from '../timesheets/TimesheetNotice';
import { DaySummary } from './DaySummary';
import { LiveClock } from './LiveClock';
import { OwnPunchCard } from './OwnPunchCard';
import { LocationNotice } from './punch-problems';
import { SiteStatus } from './SiteStatus';

function TimeClock({ setup }: { setup: ClockSetup }): ReactNode {
  const { t } = useTranslation('clock');
  const navigation = useScreenNavigation();
  const { duration } = useFormats();
  const { company } = useAccount();
  const zone = useOwnZone();
  const deviceLocation = useDeviceLocation().data;
  const { status } = useFaceReadiness();
  useWarmFaceEngine(status === 'ready');

  // The screen shows the time that a punch would get: corrected online, and the device's own offline.
  const clockError = clockCorrection(useClockOffset());
  const correctionMs = useIsOnline() ? clockError : 0;

  const punches = useOwnPunches(setup.recentPunches);
  const lastNotFailed = punches.find((punch) => punch.state !== 'failed');
  const otherUnsent = punches.filter((punch) => punch.state !== 'synced' && punch !== lastNotFailed);
  const locationDenied = !company.allowNoLocation && deviceLocation?.status === 'denied';
  const onlyByQr = status !== 'ready' && status !== 'loading';

  return (
    <View style={styles.clock}>
      <LiveClock zone={zone} correctionMs={correctionMs} />
      <View style={{ gap: 12, flexDirection: onlyByQr ? 'column-reverse' : 'column' }}>
        <Button
          large={!onlyByQr}
          icon="face-recognition"
          busy={status === 'loading'}
          disabled={locationDenied || onlyByQr}
          onPress={() => navigation.navigate('FaceCheck')}
        >
          {t('clock')}
        </Button>
        <Button
          large={onlyByQr}
          kind={onlyByQr ? 'filled' : 'outlined'}
          icon="qrcode-scan"
          disabled={locationDenied}
          onPress={() => navigation.navigate('ScanQr')}
        >
          {t('scanQr')}
        </Button>
      </View>
      {locationDenied && <LocationNotice />}
      <FaceNotice status={status} />
      {correctionMs !== 0 && (
        <Notice tone="warning">
          {t('wrongClock', { difference: duration(Math.round(Math.abs(correctionMs) / MINUTE_MS)) })}
        </Notice>
      )}
      <TimesheetNotice />
      <DaySummary punches={punches} zone={zone} correctionMs={correctionMs} />
      <ChangedShiftsNotice />
      <SiteStatus sites={setup.sites} deviceLocation={deviceLocation} />
      {otherUnsent.length > 0 && <Text variant="titleMedium">{t('unsent')}</Text>}
      {otherUnsent.map((punch) => (
        <OwnPunchCard key={punch.id} punch={punch} zone={zone} showDate />
      ))}
      <InstallHint />
    </View>
  );
}

export function ClockScreen(): ReactNode {
  return (
    <Page>
      <QueryView query={useClockSetup()}>{(setup) => <TimeClock setup={setup} />}</QueryView>
    </Page>
  );
}

const styles = StyleSheet.create({
  clock: {
    flexGrow: 1,
    gap: 12,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
  },
});
