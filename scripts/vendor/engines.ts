import { mkdir } from 'node:fs/promises';

export async function vendorEngines(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true });
}
