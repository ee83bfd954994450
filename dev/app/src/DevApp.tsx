import { createEngines } from '@batente/engines';
import { App } from '@batente/frontend/src/App';
import { deviceServices } from '@batente/frontend/src/services/device';
import type { Services } from '@batente/frontend/src/services/services';
import type { ReactNode } from 'react';
import { DevPanel } from './DevPanel';
import { useScene } from './scene';
import { camera } from './standins/camera';
import { faceEngine } from './standins/face-engine';
import { locate } from './standins/location';
import { ocrEngine } from './standins/ocr-engine';
import { QrScanner } from './standins/QrScanner';

const realServices: Services = { ...deviceServices, ...createEngines() };
const standInServices: Services = {
  ...deviceServices,
  camera,
  QrScanner,
  locate,
  faceEngine,
  ocrEngine,
  askForLastingStorage: async () => true,
};

export function DevApp(): ReactNode {
  const real = useScene((scene) => scene.real);
  return (
    <App key={String(real)} services={real ? realServices : standInServices}>
      <DevPanel />
    </App>
  );
}
