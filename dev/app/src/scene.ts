import { deviceServices } from '@batente/frontend/src/services/device';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** What the stand-ins pretend is in front of the device. */
export interface Scene {
  atCamera: 'employee' | 'stranger' | 'slideShow' | 'nobody' | 'denied';
  place: 'onSite' | 'farAway' | 'approximate' | 'denied' | 'noAnswer' | 'mocked';
  /** Use the real camera, engines and GPS. */
  real: boolean;
  showPanel: boolean;
  /** How long each instruction of the face prompt stays up. */
  stepMs: number;
  /** What the OCR stand-in reads, when not its own sample. */
  ocrText?: string;
}

export const AT_CAMERA: { value: Scene['atCamera']; label: string }[] = [
  { value: 'employee', label: 'The employee' },
  { value: 'stranger', label: 'A stranger' },
  { value: 'slideShow', label: 'Photos of the employee' },
  { value: 'nobody', label: 'Nobody' },
  { value: 'denied', label: 'Camera denied' },
];

export const useScene = create<Scene>()(
  persist(
    (): Scene => ({ atCamera: 'employee', place: 'onSite', real: false, showPanel: true, stepMs: 500 }),
    {
      name: 'dev-scene',
      storage: createJSONStorage(() => deviceServices.storage),
    },
  ),
);

// Browser tests change the scene through this.
Object.assign(globalThis, { setScene: useScene.setState });
