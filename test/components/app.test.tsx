import { expect, jest, test } from '@jest/globals';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { createFakeServer, FAKE_CODE } from '../fakes/api.ts';
import { createFakeSecrets } from '../fakes/storage.ts';
import { startPhone } from './phone';

const press = async (name: string) =>
  fireEventAsync.press(await screen.findByRole('button', { name, disabled: false }));
const type = async (label: string, text: string) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

test('an employee signs in, clocks in with no network, and gets the NSR once there is one', async () => {
  const server = await startPhone(null);
  await type('E-mail', server.employee.email);
  await press('Send code');
  await type('Code', FAKE_CODE);
  await press('Sign in');
  await screen.findByText(/You are at Matriz/);
  await screen.findByRole('button', { name: 'Clock', disabled: false });

  server.line.state = 'down';
  await press('Clock');
  await screen.findByText('Saved on this device');
  await screen.findByText(/^Offline/);
  server.line.state = 'up';
  await press('Send now');
  await screen.findByText('Comprovante de Registro de Ponto do Trabalhador');
  expect(server.punches).toMatchObject([{ nsr: 1, offline: true, collector: 'phone' }]);
});

test('a denied camera explains itself and leads to the settings', async () => {
  const openSettings = jest.fn();
  await startPhone('employee', {
    path: 'clock/face',
    openSettings,
    camera: { requestAccess: async () => 'denied', FacePreview: () => null },
  });
  await screen.findByText('Batente needs the camera');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test("HR adds an employee with the phone's own dropdown", async () => {
  const server = createFakeServer();
  server.schedules.push({ ...server.schedules[0], id: crypto.randomUUID(), name: 'Noturno' });
  const secrets = createFakeSecrets({ token: server.tokenOf(server.hr) });
  await startPhone(null, { path: 'employees/new', secrets, createApi: server.connect });
  await type('Full name', 'José da Conceição');
  await type('E-mail', 'jose@batente.test');
  await type('CPF', '111.444.777-35');
  await fireEventAsync.press(screen.getByLabelText('Schedule'));
  await fireEventAsync.press(await screen.findByText('Comercial'));
  await press('Save and send invitation');
  await screen.findByText('Invitation sent');
  expect(server.people.at(-1)).toMatchObject({ cpf: '11144477735', scheduleId: server.schedules[0].id });
});
