import { Button } from '@batente/ui';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/layouts/EmptyState';
import { Loading } from '../../components/layouts/QueryView';
import { Quiet } from '../../components/Quiet';
import type { FaceReadiness } from '../../hooks/faces';
import { useMessages } from '../../hooks/messages';
import { useScreenNavigation } from '../../navigation/screen';
import { usePersonRuntime } from '../../runtime/contexts';
import { FaceNotice } from '../face/FaceNotice';
import { LocationNotice } from './punch-problems';

interface Props extends Pick<FaceReadiness, 'status'> {
  locationDenied: boolean;
  /** The face check, which opens the camera as soon as it is drawn. */
  children: ReactNode;
}

function FaceUnavailable({ status }: Pick<Props, 'status'>): ReactNode {
  const { t } = useTranslation('clock');
  const navigation = useScreenNavigation();
  const { showError } = useMessages();
  const { faceGate, queries } = usePersonRuntime();
  const check = useMutation({
    async mutationFn() {
      await faceGate.report();
      await queries.invalidateQueries(
        { predicate: ({ queryKey }) => queryKey[0] !== 'deviceLocation' },
        { throwOnError: true },
      );
    },
    onError: showError,
  });
  return (
    <>
      <FaceNotice status={status} />
      <Button icon="qrcode-scan" onPress={() => navigation.replace('ScanQr')}>
        {t('scanQr')}
      </Button>
      <Button kind="outlined" icon="refresh" busy={check.isPending} onPress={check.mutate}>
        {t('checkAgain')}
      </Button>
      {check.isSuccess && <Quiet centered>{t('nothingChanged')}</Quiet>}
    </>
  );
}

/** Says what keeps the face check from starting. Once that is gone the check waits for a tap, so nobody clocks in unawares. */
export function FaceCheckGate({ status, locationDenied, children }: Props): ReactNode {
  const { t } = useTranslation('clock');
  const [needsTap, setNeedsTap] = useState(false);
  const isUnavailable = status !== 'ready' && status !== 'loading';
  if ((isUnavailable || locationDenied) && !needsTap) setNeedsTap(true);

  if (status === 'loading') return <Loading />;
  if (isUnavailable) return <FaceUnavailable status={status} />;
  if (locationDenied) return <LocationNotice />;
  if (!needsTap) return children;
  return (
    <EmptyState
      icon="face-recognition"
      title={t('faceReady')}
      action={{ label: t('clock'), onPress: () => setNeedsTap(false) }}
    />
  );
}
