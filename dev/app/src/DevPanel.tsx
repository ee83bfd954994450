import { serverUrl } from '@batente/client';
import { ChoiceChips } from '@batente/frontend/src/components/forms/Chips';
import { Toggle } from '@batente/frontend/src/components/forms/Toggle';
import { Row } from '@batente/frontend/src/components/layouts/Row';
import { Dialog } from '@batente/frontend/src/components/modals/Dialog';
import { Quiet } from '@batente/frontend/src/components/Quiet';
import { useMessages } from '@batente/frontend/src/hooks/messages';
import { useAppRuntime } from '@batente/frontend/src/runtime/contexts';
import { Button } from '@batente/ui';
import { type ReactNode, useEffect, useState } from 'react';
import { Linking, View } from 'react-native';
import { Text } from 'react-native-paper';
import { TEST_LOGINS } from '../../standins/world.ts';
import { askDevServer } from './dev-server';
import { PanelBar } from './PanelBar';
import { AT_CAMERA, useScene } from './scene';

function SentMail(): ReactNode {
  const [mails, setMails] = useState<{ to: string; subject: string; text: string }[]>([]);
  useEffect(() => {
    const load = (): void => void askDevServer<typeof mails>('mail').then(setMails, () => null);
    const timer = setInterval(load, 2000);
    load();
    return () => clearInterval(timer);
  }, []);
  return mails.map(({ to, subject, text }, index) => (
    <View key={index}>
      <Text variant="titleSmall" selectable>
        {subject}
      </Text>
      <Text variant="bodySmall" selectable>{`To ${to}\n${text.replaceAll('\n\n', '\n')}`}</Text>
    </View>
  ));
}

function PanelDialog({ onClose }: { onClose(): void }): ReactNode {
  const { session } = useAppRuntime();
  const { showError } = useMessages();
  const scene = useScene();

  async function signInAs(email: string): Promise<void> {
    const { token } = await askDevServer<{ token: string }>('sign-in', { email });
    await session.getState().signOut();
    await session.getState().signIn(token);
    onClose();
  }

  return (
    <Dialog title="Dev panel" onClose={onClose}>
      <Quiet>Sign in as</Quiet>
      <Row>
        {TEST_LOGINS.map(({ role, email }) => (
          <Button key={email} kind="outlined" onPress={() => signInAs(email).catch(showError)}>
            {role}
          </Button>
        ))}
      </Row>
      <Toggle
        label="Real camera, engines and GPS"
        hint="The real engine needs its own enrollment: sign in as HR and enroll the employee again."
        value={scene.real}
        onChange={(real) => useScene.setState({ real })}
      />
      {!scene.real && (
        <>
          <ChoiceChips
            label="At the camera"
            value={scene.atCamera}
            onChange={(atCamera) => useScene.setState({ atCamera })}
            options={AT_CAMERA}
          />
          <ChoiceChips
            label="Location"
            value={scene.place}
            onChange={(place) => useScene.setState({ place })}
            options={[
              { value: 'onSite', label: 'On site' },
              { value: 'farAway', label: '2 km away' },
              { value: 'denied', label: 'Location denied' },
              { value: 'noAnswer', label: 'No answer' },
              { value: 'mocked', label: 'Faked' },
            ]}
          />
        </>
      )}
      <Button kind="outlined" icon="qrcode" onPress={() => Linking.openURL(`${serverUrl()}/companion`)}>
        Open the companion and shared clock
      </Button>
      <Quiet>Mail sent, latest first</Quiet>
      <SentMail />
    </Dialog>
  );
}

export function DevPanel(): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PanelBar onPress={() => setOpen(true)} />
      {open && <PanelDialog onClose={() => setOpen(false)} />}
    </>
  );
}
