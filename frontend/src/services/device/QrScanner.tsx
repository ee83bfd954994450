import { CameraView } from 'expo-camera';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { QrScannerProps } from '../services';
import { loadQrDecoder } from './qr-decoder';

export function QrScanner(props: QrScannerProps): ReactNode {
  const [canDecode, setCanDecode] = useState(false);
  // On the web, expo-camera goes on calling the first callback that it was given.
  const latest = useRef(props);
  useEffect(() => void (latest.current = props));
  useEffect(() => {
    loadQrDecoder().then(
      () => setCanDecode(true),
      () => latest.current.onFailure(),
    );
  }, []);

  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={canDecode ? ({ data }) => latest.current.onCode(data) : undefined}
      onMountError={() => latest.current.onFailure()}
      style={StyleSheet.absoluteFill}
    />
  );
}
