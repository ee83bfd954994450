import { expect, test } from 'vitest';
import { createCompany } from '../support/company.ts';
import { useServer } from './use-server.ts';

const variables = {
  MAP_TILES_URL: 'https://tiles.batente.test/{z}/{x}/{y}.png',
  MAP_TILES_CREDIT: '© Mapas',
};
const server = await useServer({ variables });
const branch = { name: 'Filial', lat: -22.9, lng: -43.2, radiusM: 50 };

test('a site is added, changed and deleted, and a deleted one leaves its people', async () => {
  const { hr, site, addEmployee } = await createCompany(server);
  const { id } = await hr.api.createSite({ body: branch });
  const ana = await addEmployee({ siteIds: [id, site.id] });
  await hr.api.updateSite({ params: { id }, body: { ...branch, radiusM: 1000 } });
  expect((await hr.api.listSites({})).items).toMatchObject([{ ...branch, id, radiusM: 1000 }, site]);

  await hr.api.deleteSite({ params: { id } });
  expect((await hr.api.listSites({})).items).toEqual([site]);
  expect((await hr.api.getPerson({ params: { id: ana.id } })).siteIds).toEqual([site.id]);
  await expect(hr.api.updateSite({ params: { id }, body: branch })).rejects.toMatchObject({ status: 404 });
});

test('bad fields are each refused by name', async () => {
  const { hr } = await createCompany(server);
  for (const [name, value, cause] of [
    ['radiusM', 49, 'invalid_radius'],
    ['radiusM', 1001, 'invalid_radius'],
    ['radiusM', 75.5, 'invalid_radius'],
    ['lat', 90.1, 'invalid_latitude'],
    ['lng', '-46', 'invalid_longitude'],
    ['name', '  ', 'required'],
  ]) {
    await expect(hr.api.createSite({ body: { ...branch, [name]: value } })).rejects.toMatchObject({
      status: 400,
      fields: { [name]: cause },
    });
  }
});

test("HR is told where the operator's tiles are", async () => {
  const { hr } = await createCompany(server);
  expect(await hr.api.getMapTiles({})).toEqual({ url: variables.MAP_TILES_URL, credit: '© Mapas' });
});

test('a change based on an older revision of a site is refused', async () => {
  const { hr, site } = await createCompany(server);
  await hr.api.updateSite({ params: site, body: { ...site, radiusM: 300 } });
  await expect(hr.api.updateSite({ params: site, body: { ...site, name: 'Sede' } })).rejects.toMatchObject({
    code: 'edit_conflict',
  });
});
