import type { Language, Translated } from '@batente/domain';
import { createContext, use } from 'react';

const en = {
  locale: 'en-GB',
  languageName: 'English',
  tagline: 'Your team clocks in at this device: with its QR code, or on it as a shared clock.',
  pairTitle: 'Pair this device',
  pairIntro: 'In Batente, HR opens Sites, chooses this site and taps “Pair a device”.',
  pairToSend: 'Pair this device with the same site as before, and have HR turn on its shared clock.',
  code: 'Pairing code',
  name: 'Name of this device',
  nameHint: 'HR sees it in the site’s list of devices.',
  suggestedName: 'Entrance',
  pair: 'Pair',
  qrCode: 'QR code for clocking in',
  howTo: 'To clock in, open Batente and tap “Scan\u00a0QR”.',
  countdown: (seconds: number): string => `New code in ${seconds} s`,
  fetching: 'Getting a new code…',
  offlineTitle: 'No connection',
  offline: 'The code comes back by itself when the server can be reached.',
  meanwhile: 'Meanwhile, clock in with your face or contact HR.',
  tapToStayAwake: 'Tap to keep the screen on',
  cannotStayAwake: 'This browser cannot keep the screen on. Turn off auto-lock in the device’s settings.',
  notKept: 'This device could not store its pairing, and will need a new one if it restarts.',
};

const pt: typeof en = {
  locale: 'pt-BR',
  languageName: 'Português',
  tagline:
    'A equipe bate o ponto neste aparelho: lendo o QR code, ou nele mesmo, como relógio compartilhado.',
  pairTitle: 'Parear este aparelho',
  pairIntro: 'No Batente, o RH abre Locais, escolhe este local e toca em “Parear aparelho”.',
  pairToSend:
    'Pareie este aparelho com o mesmo local de antes e peça ao RH para ativar o relógio compartilhado.',
  code: 'Código de pareamento',
  name: 'Nome deste aparelho',
  nameHint: 'O RH vê este nome na lista de aparelhos do local.',
  suggestedName: 'Entrada',
  pair: 'Parear',
  qrCode: 'QR code para bater o ponto',
  howTo: 'Para bater o ponto, abra o Batente e toque em “Ler\u00a0QR\u00a0code”.',
  countdown: (seconds) => `Novo código em ${seconds} s`,
  fetching: 'Buscando um novo código…',
  offlineTitle: 'Sem conexão',
  offline: 'O código volta sozinho assim que o servidor responder.',
  meanwhile: 'Enquanto isso, bata o ponto com a biometria facial ou procure o RH.',
  tapToStayAwake: 'Toque para manter a tela acesa',
  cannotStayAwake:
    'Este navegador não consegue manter a tela acesa. Desative o bloqueio automático nas configurações do aparelho.',
  notKept: 'Este aparelho não conseguiu guardar o pareamento e vai precisar de outro se reiniciar.',
};

export const texts: Translated<typeof en> = { en, pt };

export const LanguageContext = createContext<Language>('pt');

export const useTexts = (): typeof en => texts[use(LanguageContext)];
