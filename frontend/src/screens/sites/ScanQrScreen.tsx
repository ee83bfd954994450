import { errorText, type QrRefusal, readQrCode } from '@batente/domain';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CameraGate } from '../../components/CameraGate';
import { EmptyState, type EmptyStateProps } from '../../components/layouts/EmptyState';
import { Page } from '../../components/layouts/Page';
import { useQrCheck } from '../../hooks/qr-check';
import { useRecordPunch } from '../../hooks/record-punch';
import { useLanguage } from '../../i18n/formats';
import type { ScreenProps } from '../../navigation/screen';
import { useAccount } from '../../runtime/contexts';
import { LocationNotice, usePunchProblems } from '../clock/punch-problems';
import { Viewfinder } from './Viewfinder';

export function ScanQrScreen({ navigation }: ScreenProps<'ScanQr'>): ReactNode {
  const { t } = useTranslation(['qr', 'common']);
  const language = useLanguage();
  const { company } = useAccount();
  const check = useQrCheck();
  const { locationDenied, record } = useRecordPunch();

  // These stop the camera. After any other refusal it stays on, and the next good code clocks in.
  const setbacks = {
    ...usePunchProblems(),
    qr_used: { icon: 'check-all', title: errorText('qr_used', language), text: t('scan.used') },
    noScanner: { icon: 'camera-off-outline', title: t('scan.failedTitle'), text: t('scan.failed') },
  } satisfies Record<string, EmptyStateProps>;
  const [setback, setSetback] = useState<keyof typeof setbacks>();
  const [status, setStatus] = useState<'searching' | 'checking' | QrRefusal>('searching');

  // A scanner reports one code many times, faster than state can change.
  const scans = useRef({ busy: false, refused: new Set<string>() });

  async function clockIn(qrCode: string): Promise<void> {
    const at = new Date();
    const refusal = await check(qrCode, at);
    if (refusal === 'qr_used') return setSetback(refusal);
    if (refusal) {
      scans.current.busy = false;
      return refuse(qrCode, refusal);
    }
    const outcome = await record({ method: 'qr', qrCode }, at);
    if ('problem' in outcome) setSetback(outcome.problem);
    else if (navigation.isFocused()) navigation.replace('Receipt', { id: outcome.punchId });
  }

  function refuse(code: string, refusal: QrRefusal): void {
    scans.current.refused.add(code);
    setStatus(refusal);
  }

  function take(code: string): void {
    if (scans.current.busy || scans.current.refused.has(code)) return;
    // At once, so that a poster beside the device does not hold up the code in the same picture.
    if (!readQrCode(company.id, code)) return refuse(code, 'qr_invalid');
    scans.current.busy = true;
    setStatus('checking');
    void clockIn(code);
  }

  function startAgain(): void {
    scans.current = { busy: false, refused: new Set() };
    setStatus('searching');
    setSetback(undefined);
  }

  function content(): ReactNode {
    if (locationDenied) return <LocationNotice />;
    if (setback)
      return <EmptyState {...setbacks[setback]} action={{ label: t('scan.again'), onPress: startAgain }} />;
    return (
      <CameraGate>
        <Viewfinder status={status} onCode={take} onFailure={() => setSetback('noScanner')} />
      </CameraGate>
    );
  }
  return <Page>{content()}</Page>;
}
