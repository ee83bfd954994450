import { deviceLanguage } from '@batente/client';
import { type DeviceClock, ignoreError, loadDeviceClock } from '@batente/client/offline';
import { ApiError, errorText, type Language } from '@batente/domain';
import type { i18n as I18n } from 'i18next';
import type { StoreApi } from 'zustand/vanilla';
import { createI18n } from '../i18n';
import type { Services } from '../services/services';
import { forgetTemplate } from '../stores/face-template';
import { forgetHandInToken, type HandIn } from '../stores/hand-in';
import { type InterruptedPick, recoverInterruptedPick } from '../stores/interrupted-pick';
import { createMessagesStore, type MessagesState } from '../stores/messages';
import { loadPreferences, type Preferences } from '../stores/preferences';
import { createSessionStore, type SessionStore } from '../stores/session';
import { startHandIn } from './hand-in-loop';

/** What lives for as long as the app is open, whoever is signed in. */
export interface AppRuntime {
  services: Services;
  session: SessionStore;
  preferences: StoreApi<Preferences>;
  messages: StoreApi<MessagesState>;
  clock: DeviceClock;
  handIn: HandIn;
  interruptedPick: InterruptedPick;
  deviceId: string;
  i18n: I18n;
  stop(): void;
}

export function describeError(error: unknown, language: Language): string {
  return errorText(error instanceof ApiError ? error.code : 'unexpected', language);
}

/** An iPhone's keychain outlives the app, so a new install may find the last one's secrets. */
async function forgetEarlierInstall({ secrets }: Services, session: SessionStore): Promise<void> {
  const { claims, signOut } = session.getState();
  await Promise.all([forgetTemplate(secrets), signOut(), claims && forgetHandInToken(secrets, claims.sub)]);
}

/** A name for this installation, by which HR can tell that two people use one phone. */
async function loadDeviceId(services: Services, session: SessionStore): Promise<string> {
  const { storage, collector, newId } = services;
  const stored = await storage.getItem('device-id').catch(() => undefined);
  if (stored) return stored;
  // A failed read is not a new install.
  if (stored === null) await forgetEarlierInstall(services, session);
  const deviceId = `${collector}-${newId().slice(0, 13)}`;
  if (stored === null) await storage.setItem('device-id', deviceId).catch(ignoreError);
  return deviceId;
}

export async function startApp(services: Services): Promise<AppRuntime> {
  const session = createSessionStore(services.secrets);
  await session.getState().restore();
  const [deviceId, preferences, clock, interruptedPick] = await Promise.all([
    loadDeviceId(services, session),
    loadPreferences(services.storage),
    loadDeviceClock(services.storage),
    recoverInterruptedPick(services),
  ]);

  const languageOf = ({ language }: Preferences): Language =>
    language === 'system' ? deviceLanguage() : language;
  const i18n = await createI18n(languageOf(preferences.getState()));
  preferences.subscribe((state) => void i18n.changeLanguage(languageOf(state)));

  const handIn = startHandIn(services, session);
  return {
    services,
    session,
    preferences,
    messages: createMessagesStore(),
    clock,
    handIn,
    interruptedPick,
    deviceId,
    i18n,
    stop: handIn.stop,
  };
}
