import { App } from '@batente/companion/src/App';
import { deviceServices } from '@batente/companion/src/device';
import type { Services } from '@batente/companion/src/services';
import { createFaceEngineAlone } from '@batente/engines/face-alone';
import { Row } from '@batente/frontend/src/components/layouts/Row';
import { Button, Notice, useTheme } from '@batente/ui';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { Text } from 'react-native-paper';
import { askDevServer } from './dev-server';
import { PanelBar } from './PanelBar';
import { AT_CAMERA, useScene } from './scene';
import { camera, holdUpCode } from './standins/camera';
import { faceEngine } from './standins/face-engine';

const TOKEN_KEY = 'companion-token';
const MAX_BADGES_SHOWN = 40;

const realServices: Services = { ...deviceServices, ...createFaceEngineAlone() };
const standInServices: Services = { ...deviceServices, camera, faceEngine };

function Panel({ onClose, onPaired }: { onClose(): void; onPaired(): void }): ReactNode {
  const { atCamera, real } = useScene();
  const pairing = useMutation({
    async mutationFn() {
      const { token } = await askDevServer<{ token: string }>('shared-clock', {});
      await deviceServices.secrets.write(TOKEN_KEY, token);
    },
    onSuccess: onPaired,
  });
  const badges = useQuery({
    queryKey: ['devBadges'],
    async queryFn() {
      const token = await deviceServices.secrets.read(TOKEN_KEY);
      return token
        ? askDevServer<{ name: string; employeeNumber: string | null; code: string }[]>('badges', { token })
        : null;
    },
  });
  const backgroundColor = useTheme().colors.surface;
  const error = pairing.error ?? badges.error;

  return (
    <ScrollView
      style={{ flexGrow: 0, maxHeight: '55%', backgroundColor }}
      contentContainerStyle={{ gap: 8, padding: 12 }}
    >
      {error && <Notice tone="error">{error.message}</Notice>}
      <Button busy={pairing.isPending} onPress={pairing.mutate}>
        Pair as the demo company’s shared clock
      </Button>
      <Text variant="titleSmall">At the camera</Text>
      <Row>
        {AT_CAMERA.map(({ value, label }) => (
          <Button
            key={value}
            kind={!real && value === atCamera ? 'filled' : 'outlined'}
            onPress={() => useScene.setState({ atCamera: value, real: false })}
          >
            {label}
          </Button>
        ))}
        <Button kind={real ? 'filled' : 'outlined'} onPress={() => useScene.setState({ real: true })}>
          Real camera and engine
        </Button>
      </Row>
      {badges.data && !real && (
        <>
          <Text variant="titleSmall">Show a badge</Text>
          <Row>
            {badges.data.slice(0, MAX_BADGES_SHOWN).map(({ name, employeeNumber, code }) => (
              <Button key={code} kind="outlined" onPress={() => [holdUpCode(code), onClose()]}>
                {employeeNumber ? `${name} (${employeeNumber})` : name}
              </Button>
            ))}
          </Row>
        </>
      )}
    </ScrollView>
  );
}

export function DevCompanion(): ReactNode {
  const real = useScene((scene) => scene.real);
  const [open, setOpen] = useState(false);
  const [pairings, setPairings] = useState(0);
  return (
    <App key={`${real} ${pairings}`} services={real ? realServices : standInServices}>
      <PanelBar onPress={() => setOpen(!open)} />
      {open && <Panel onClose={() => setOpen(false)} onPaired={() => setPairings(pairings + 1)} />}
    </App>
  );
}
