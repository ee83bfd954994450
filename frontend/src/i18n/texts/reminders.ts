import { defineTexts } from '../define-texts';

export const reminders = defineTexts(
  {
    label: 'Shift reminders',
    hint: 'On this phone, around the start and end of each shift. Clocking in cancels them.',
    blocked: 'This phone does not let Batente show notifications.',
    allow: 'Allow notifications',
    late: 'Reminders arrive late? Allow alarms',
    startsSoon: { title: 'Your shift starts at {{time}}', body: 'Remember to clock in.' },
    entryMissing: { title: 'Have you clocked in?', body: 'Your shift started at {{time}}.' },
    ends: { title: 'Your shift ends at {{time}}', body: 'Remember to clock out when you leave.' },
    exitMissing: { title: 'Have you clocked out?', body: 'Your shift ended at {{time}}.' },
  },
  {
    label: 'Lembretes de ponto',
    hint: 'Neste celular, perto da entrada e da saída. Bater o ponto cancela o lembrete.',
    blocked: 'Este celular não permite que o Batente mostre notificações.',
    allow: 'Permitir notificações',
    late: 'Os lembretes atrasam? Permita os alarmes',
    startsSoon: { title: 'Sua entrada é às {{time}}', body: 'Lembre-se de bater o ponto.' },
    entryMissing: { title: 'Já marcou a entrada?', body: 'Sua jornada começou às {{time}}.' },
    ends: { title: 'Sua saída é às {{time}}', body: 'Lembre-se de bater o ponto ao sair.' },
    exitMissing: { title: 'Já marcou a saída?', body: 'Sua jornada terminou às {{time}}.' },
  },
);
