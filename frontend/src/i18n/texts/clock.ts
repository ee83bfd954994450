import { defineTexts } from '../define-texts';

export const clock = defineTexts(
  {
    title: 'Clock',
    clock: 'Clock',
    scanQr: 'Scan QR',
    next: 'Next',
    lastPunch: 'Last punch',
    noPunchYet: 'None yet',
    events: { entry: 'Entry', breakStart: 'Break', breakEnd: 'Back from break', exit: 'Exit' },
    place: {
      locating: 'Finding where you are…',
      inside: 'You are at {{site}}, {{distance}} from its centre.',
      outside: 'You are {{distance}} from {{site}}. The punch will be flagged.',
      noSites: 'Your location is recorded with each punch.',
      none: 'Your location is not available. The punch will be flagged “no location”.',
      missing: 'Your location is not available.',
    },
    needsLocation: {
      title: 'Turn on location to clock in',
      phone:
        'Your company needs a location with each punch. Turn on location, and allow it for Batente in the settings.',
      browser:
        'Your company needs a location with each punch. Click the icon beside the address bar, allow Location, and try again.',
      noFix:
        'Your company needs a location with each punch, and none was found. Check that location is on, move near a window and try again.',
    },
    openSettings: 'Open settings',
    wrongClock:
      'This device’s clock is {{difference}} off. Turn on automatic time, since offline punches use it.',
    notSaved: {
      title: 'The punch was not saved',
      text: 'This device has no room and the server did not confirm it. Free some space or get online, then try again.',
    },
    punchRefused: 'A punch was refused. {{reason}}',
    unsent: 'On this device',
    states: { pending: 'pending sync', failed: 'failed', imported: 'imported' },
    flags: {
      offline: 'offline',
      outside_site: 'outside site',
      no_location: 'no location',
      imprecise_location: 'imprecise location',
      mock_location: 'fake location',
      clock_suspect: 'suspect clock',
      face_blocked: 'face blocked',
    },
    offlineFor: 'offline for {{delay}}',
    insideSite: 'inside site',
    receipt: {
      title: 'Receipt',
      recorded: 'Punch recorded',
      saved: 'Saved on this device',
      refused: 'The server refused this punch',
      pendingText: 'It is sent by itself as soon as the server can be reached, and then gets its NSR.',
      restOnline: 'The full receipt appears when you are online.',
      sendAgain: 'Send again',
      sendNow: 'Send now',
      done: 'Done',
    },
    receipts: {
      title: 'Receipts',
      intro: 'Each of your punches, with its receipt.',
      empty: 'No punches in this period',
      emptyText: 'Your receipts appear here as you clock in.',
    },
    plan: 'Plan of {{site}}',
  },
  {
    title: 'Ponto',
    clock: 'Bater ponto',
    scanQr: 'Ler QR code',
    next: 'Próxima',
    lastPunch: 'Última marcação',
    noPunchYet: 'Nenhuma ainda',
    events: { entry: 'Entrada', breakStart: 'Intervalo', breakEnd: 'Volta do intervalo', exit: 'Saída' },
    place: {
      locating: 'Procurando sua localização…',
      inside: 'Você está em {{site}}, a {{distance}} do centro.',
      outside: 'Você está a {{distance}} de {{site}}. A marcação será sinalizada.',
      noSites: 'Sua localização é registrada em cada marcação.',
      none: 'Sua localização não está disponível. A marcação ficará como “sem localização”.',
      missing: 'Sua localização não está disponível.',
    },
    needsLocation: {
      title: 'Ative a localização para bater ponto',
      phone:
        'Sua empresa exige a localização em cada marcação. Ative a localização e permita o acesso do Batente nos ajustes.',
      browser:
        'Sua empresa exige a localização em cada marcação. Clique no ícone ao lado da barra de endereço, permita a Localização e tente de novo.',
      noFix:
        'Sua empresa exige a localização em cada marcação, e ela não foi encontrada. Confira se está ativada, aproxime-se de uma janela e tente de novo.',
    },
    openSettings: 'Abrir ajustes',
    wrongClock:
      'O relógio deste aparelho está {{difference}} errado. Ative a hora automática, pois as marcações offline usam esse relógio.',
    notSaved: {
      title: 'A marcação não foi salva',
      text: 'O aparelho está sem espaço e o servidor não a confirmou. Libere espaço ou conecte-se e tente de novo.',
    },
    punchRefused: 'Uma marcação foi recusada. {{reason}}',
    unsent: 'Neste aparelho',
    states: { pending: 'envio pendente', failed: 'recusada', imported: 'importada' },
    flags: {
      offline: 'offline',
      outside_site: 'fora do local',
      no_location: 'sem localização',
      imprecise_location: 'localização imprecisa',
      mock_location: 'localização simulada',
      clock_suspect: 'relógio suspeito',
      face_blocked: 'rosto bloqueado',
    },
    offlineFor: 'offline por {{delay}}',
    insideSite: 'dentro do local',
    receipt: {
      title: 'Comprovante',
      recorded: 'Ponto registrado',
      saved: 'Salvo neste aparelho',
      refused: 'O servidor recusou esta marcação',
      pendingText: 'A marcação será enviada sozinha assim que houver conexão, e então recebe o NSR.',
      restOnline: 'O comprovante completo aparece quando houver conexão.',
      sendAgain: 'Enviar de novo',
      sendNow: 'Enviar agora',
      done: 'Concluir',
    },
    receipts: {
      title: 'Comprovantes',
      intro: 'Cada marcação sua, com o comprovante.',
      empty: 'Nenhuma marcação neste período',
      emptyText: 'Seus comprovantes aparecem aqui conforme você bate ponto.',
    },
    plan: 'Planta de {{site}}',
  },
);
