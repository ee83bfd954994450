import type { Context } from '../../backend/src/context.ts';
import type { Demo } from './company.ts';

export async function seedProfiles(context: Context, demo: Demo): Promise<void> {
  void [context, demo];
}
