import type { DeviceLocation } from '@batente/frontend/src/services/services';
import { ON_SITE, SITE_CENTRE, TWO_KM_AWAY } from '../../../standins/world.ts';
import { useScene } from '../scene';

const ANSWERS = {
  onSite: { status: 'found', fix: ON_SITE, mocked: false },
  farAway: { status: 'found', fix: TWO_KM_AWAY, mocked: false },
  approximate: { status: 'found', fix: { ...TWO_KM_AWAY, accuracyM: 2000 }, mocked: false },
  mocked: { status: 'found', fix: { ...SITE_CENTRE, accuracyM: 1 }, mocked: true },
  denied: { status: 'denied' },
} satisfies Record<string, DeviceLocation>;

export async function locate(): Promise<DeviceLocation> {
  const { place } = useScene.getState();
  if (place !== 'noAnswer') return ANSWERS[place];
  await new Promise((resolve) => useScene.subscribe(resolve));
  return locate();
}
