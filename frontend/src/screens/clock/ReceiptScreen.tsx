import { type Receipt, RECEIPT_TITLE, receiptLines, wallClock } from '@batente/domain';
import { Button, Icon, layout, Notice, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';
import { Card } from '../../components/layouts/Card';
import { Page } from '../../components/layouts/Page';
import { Loading, QueryView } from '../../components/layouts/QueryView';
import { Row } from '../../components/layouts/Row';
import { DetailRow } from '../../components/lists/DetailRow';
import { PunchFlags } from '../../components/punches/PunchFlags';
import { SyncChip } from '../../components/punches/SyncChip';
import { Quiet } from '../../components/Quiet';
import { useDownload } from '../../hooks/download';
import { type OwnPunch, useOwnPunches, useOwnZone, useReceipt } from '../../hooks/punches';
import { useFormats, useLanguage } from '../../i18n/formats';
import type { ScreenProps } from '../../navigation/screen';
import { usePersonRuntime } from '../../runtime/contexts';
import { useRefusalText } from './punch-problems';

const VERDICTS = {
  synced: { tone: 'success', icon: 'check-circle', title: 'receipt.recorded' },
  pending: { tone: 'warning', icon: 'cellphone-check', title: 'receipt.saved' },
  failed: { tone: 'error', icon: 'alert-circle', title: 'receipt.refused' },
} as const;

function Verdict({ punch, receipt }: { punch: OwnPunch; receipt?: Receipt }): ReactNode {
  const { t } = useTranslation('clock');
  const { tones } = useTheme();
  const { longDate } = useFormats();
  const ownZone = useOwnZone();
  const { date, time } = wallClock(punch.timezone ?? ownZone, punch.at);
  const { tone, icon, title } = VERDICTS[punch.state];
  return (
    <View role="status" style={styles.verdict}>
      <Icon name={icon} size={48} color={tones[tone].ink} />
      <Text variant="titleLarge" style={styles.centered}>
        {t(title)}
      </Text>
      <Text variant="displaySmall">{time}</Text>
      <Quiet centered>{longDate(date)}</Quiet>
      <Row style={styles.chips}>
        <SyncChip punch={punch} />
        {receipt && <PunchFlags punch={receipt} />}
      </Row>
    </View>
  );
}

function Slip({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useTranslation('clock');
  const pdf = useDownload('getReceiptPdf');
  return (
    <Card style={{ gap: 6 }}>
      <Text variant="titleSmall" style={styles.centered}>
        {RECEIPT_TITLE}
      </Text>
      <Divider />
      {receiptLines(receipt, useLanguage()).map((line) => (
        <DetailRow key={line.label} {...line} />
      ))}
      <Button
        kind="text"
        icon="file-pdf-box"
        busy={pdf.isPending}
        onPress={() => pdf.mutate({ params: { id: receipt.id } })}
      >
        {t('receipt.pdf')}
      </Button>
    </Card>
  );
}

export function ReceiptScreen({
  navigation,
  route: {
    params: { id },
  },
}: ScreenProps<'Receipt'>): ReactNode {
  const { t } = useTranslation('clock');
  const refusalText = useRefusalText();
  const { queue, syncNow } = usePersonRuntime();
  const onDevice = useOwnPunches().find((punch) => punch.id === id);
  const query = useReceipt(id, !onDevice || onDevice.state === 'synced');
  const receipt = query.data;
  const punch: OwnPunch | undefined = receipt ? { ...receipt, state: 'synced' } : onDevice;

  function details({ state, error = '' }: OwnPunch): ReactNode {
    if (receipt) return <Slip receipt={receipt} />;
    if (state === 'pending')
      return (
        <Notice action={{ label: t('receipt.sendNow'), onPress: syncNow }}>{t('receipt.pendingText')}</Notice>
      );
    if (state === 'failed') {
      return (
        <>
          <Notice tone="error" action={{ label: t('receipt.sendAgain'), onPress: () => queue.retry(id) }}>
            {refusalText(error)}
          </Notice>
          {error === 'face_not_enrolled' && (
            <Button icon="qrcode-scan" onPress={() => navigation.replace('ScanQr')}>
              {t('scanQr')}
            </Button>
          )}
        </>
      );
    }
    return query.error ? <Notice>{t('receipt.restOnline')}</Notice> : <Loading />;
  }

  return (
    <Page>
      {punch ? (
        <View style={styles.receipt}>
          <Verdict punch={punch} receipt={receipt} />
          {details(punch)}
          {navigation.canGoBack() && (
            <Button kind="outlined" onPress={navigation.goBack}>
              {t('receipt.done')}
            </Button>
          )}
        </View>
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  receipt: { gap: layout.gap, width: '100%', maxWidth: 460, alignSelf: 'center' },
  verdict: { alignItems: 'center', gap: 2 },
  chips: { justifyContent: 'center', marginTop: 6, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
