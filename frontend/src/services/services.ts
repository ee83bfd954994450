import type { Camera, QrScannerProps } from '@batente/camera';
import type { SecretStore } from '@batente/client';
import type { KeyValueStorage } from '@batente/client/offline';
import type { Api, DevicePunch, DownloadedFile, Fix, LocalFile } from '@batente/domain';
import type { FaceEngine, OcrEngine } from '@batente/engines';
import type { ComponentType } from 'react';

export type DeviceLocation =
  { status: 'found'; fix: Fix; mocked: boolean } | { status: 'denied' | 'unavailable' };

export interface DeviceFiles {
  /** Null when the person cancels. `document` is a photo or a PDF from the device's files. */
  pick(source: 'camera' | 'library' | 'document' | 'anyFile'): Promise<LocalFile | null>;
  /** The photo of a pick during which Android closed the app. */
  recoverPhoto(): Promise<LocalFile | null>;
  /** Re-encodes a photo as a JPEG whose longer side is at most `maxSide` pixels. */
  shrinkPhoto(photo: LocalFile, maxSide: number): Promise<LocalFile>;
  /** Opens the share sheet on a phone, and downloads on the web. */
  share(file: DownloadedFile): Promise<void>;
  /** Shows the file on a phone, and downloads it on the web. */
  open(file: DownloadedFile): Promise<void>;
  /** Deletes the copies that picking, shrinking and sharing leave on a phone. */
  eraseCopies(spared?: LocalFile): void;
}

export interface LocalNotification {
  /** In milliseconds, by the device's clock. */
  at: number;
  title: string;
  body: string;
}

/** Scheduled on the phone itself, with no push service. */
export interface LocalNotifications {
  /** `channelName` is what Android's settings call them. */
  isAllowed(options: { channelName: string; ask: boolean }): Promise<boolean>;
  /** Also clears those that are showing. */
  replaceAll(wanted: LocalNotification[]): Promise<void>;
  /** Opens the setting without which Android may deliver them late. */
  askForExactTiming?: () => Promise<unknown>;
}

/** Everything outside the app. An entry point builds these and hands them to `<App>`. */
export interface Services {
  createApi(currentToken: () => string | null): Api;
  storage: KeyValueStorage;
  /** False when the browser may clear the storage by itself. */
  askForLastingStorage(): Promise<boolean>;
  secrets: SecretStore;
  newId(): string;
  collector: NonNullable<DevicePunch['collector']>;
  /** The versions of the app and of the system or browser. */
  description: string;
  /** Resolves once a newer web app is on the device, with the way to switch to it. */
  newVersion?: Promise<() => void>;
  /** Only a hint, since it can stick either way: whether the server answers is what counts. */
  watchNetwork(onChange: (connected: boolean) => void): () => void;
  /** Asks for permission if need be. It may take long, and never throws. */
  locate(): Promise<DeviceLocation>;
  /** Leads to whatever keeps a phone from giving a precise position. Absent in browsers. */
  askForLocation?: () => Promise<void>;
  /** Calls back whenever the phone itself is swung round. Silent where there is no sensor. */
  watchMotion(onSwing: () => void): () => void;
  /** Absent in browsers, whose settings a page cannot open. */
  openSettings?: () => void;
  /** Absent in browsers. */
  notifications?: LocalNotifications;
  camera: Camera;
  QrScanner: ComponentType<QrScannerProps>;
  files: DeviceFiles;
  faceEngine: FaceEngine;
  ocrEngine: OcrEngine;
  /** Whatever the engines need mounted in order to run. */
  EngineHost?: ComponentType;
}

export type PlatformServices = Pick<
  Services,
  | 'collector'
  | 'description'
  | 'askForLastingStorage'
  | 'askForLocation'
  | 'watchMotion'
  | 'openSettings'
  | 'notifications'
>;
