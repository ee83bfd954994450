import { type Context, inTransaction } from '../../backend/src/context.ts';
import { companies } from '../../backend/src/db/schema/companies.ts';
import { seedHourBank } from './bank.ts';
import { seedCompany } from './company.ts';
import { seedDocuments } from './documents.ts';
import { seedHistory } from './history.ts';
import { seedProfiles } from './profiles.ts';
import { seedLeave, seedRota } from './rota.ts';

/** Fills a database that has no company yet. */
export async function seedDemoCompany(context: Context): Promise<void> {
  if ((await context.db.$count(companies)) > 0) return;
  const demo = await inTransaction(context, seedCompany);
  await seedHistory(context, demo);
  await seedHourBank(context, demo);
  await seedRota(context, demo);
  await seedLeave(context, demo);
  await seedProfiles(context, demo);
  await seedDocuments(context, demo);
}
