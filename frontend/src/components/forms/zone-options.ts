import { useTranslation } from 'react-i18next';
import type { Option } from './control-props';

/** Brazil's time zones, and the current one if it was set to another through the API. */
export function useZoneOptions(current?: string | null): Option[] {
  const names: Record<string, string> = useTranslation().t('zones', { returnObjects: true });
  const zones = new Set([...Object.keys(names), ...(current ? [current] : [])]);
  return [...zones].map((value) => ({ value, label: names[value] ?? value }));
}
