import type { Context } from '../../backend/src/context.ts';
import type { Demo } from './company.ts';

export async function seedDocuments(context: Context, demo: Demo): Promise<void> {
  void [context, demo];
}
