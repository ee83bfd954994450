import type { CameraHandle } from '@batente/camera';
import { type RefCallback, useEffect, useRef, useState } from 'react';
import { usePersonRuntime, useServices } from '../../runtime/contexts';
import { withTimeout } from '../../services/with-timeout';
import { CHECK_NAMES, type CheckName, type CheckTools, type Finding, runCheck } from './checks';

/** These measure the processor or ask for a permission, so they take turns. The others run meanwhile. */
const IN_TURN: CheckName[] = ['camera', 'faceEngine', 'ocrEngine', 'location'];

/** A camera that stalls never answers at all. */
const MAX_CAMERA_MS = 15_000;

interface DeviceCheck {
  stage: 'waiting' | 'running' | 'done';
  findings: Partial<Record<CheckName, Finding>>;
  /** Present while the camera must be on screen. */
  cameraRef: RefCallback<CameraHandle> | undefined;
  run(): Promise<void>;
}

export function useDeviceCheck(): DeviceCheck {
  const services = useServices();
  const { api } = usePersonRuntime();
  const [stage, setStage] = useState<DeviceCheck['stage']>('waiting');
  const [findings, setFindings] = useState<DeviceCheck['findings']>({});
  const [cameraRef, setCameraRef] = useState<DeviceCheck['cameraRef']>();
  const isOnScreen = useRef(false);
  useEffect(() => {
    isOnScreen.current = true;
    return () => void (isOnScreen.current = false);
  }, []);

  const withCamera: CheckTools['withCamera'] = async (work) => {
    const camera = await new Promise<CameraHandle>((resolve) =>
      setCameraRef(() => (handle: CameraHandle | null) => void (handle && resolve(handle))),
    );
    const finding = withTimeout(MAX_CAMERA_MS, work(camera.takePhoto), {
      verdict: 'failed',
      says: 'cameraFailed',
    });
    return finding.finally(() => setCameraRef(undefined));
  };

  async function runInTurn(names: CheckName[]): Promise<void> {
    for (const name of names) {
      if (!isOnScreen.current) return;
      const finding = await runCheck(name, { services, api, withCamera });
      setFindings((earlier) => ({ ...earlier, [name]: finding }));
    }
  }

  async function run(): Promise<void> {
    setFindings({});
    setStage('running');
    const others = CHECK_NAMES.filter((name) => !IN_TURN.includes(name));
    await Promise.all([IN_TURN, ...others.map((name) => [name])].map(runInTurn));
    setStage('done');
  }

  return { stage, findings, cameraRef, run };
}
