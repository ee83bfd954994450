import { ON_SITE } from '../../dev/standins/world.ts';
import { button, field, openFromDrawer, setScene, text } from '../support/chromium.ts';
import { createCompany, createEmptyCompany } from '../support/company.ts';
import { expect, test } from './fixtures.ts';

test('HR adds, moves and deletes a site', async ({ server, open }) => {
  const { hr } = await createEmptyCompany(server);
  const stored = async () => (await hr.api.listSites({})).items;
  const page = await open(hr, { scene: { place: 'denied' } });
  const [centre, radius] = [field(page, 'Latitude and longitude'), field(page, 'Radius (metres)')];
  await openFromDrawer(page, 'Sites');
  await expect(text(page, 'Add your first site')).toBeVisible();
  await button(page, 'Add site').click();

  await test.step('bad input is explained beside its field and stays as typed', async () => {
    await field(page, 'Name').fill('Fábrica');
    await centre.fill('https://maps.app.goo.gl/a1B2c3');
    await radius.fill('49');
    await button(page, 'Save').click();
    await expect(text(page, 'The radius is a whole number from 50 to 1000 m.')).toBeVisible();
    await expect(text(page, 'This link holds no coordinates')).toBeVisible();
    await expect(radius).toHaveValue('49');
    await centre.fill('23,56 46,65');
    await expect(text(page, 'This point is outside Brazil')).toBeVisible();
    await button(page, 'Use my location').click();
    await expect(text(page, 'Location is off for Batente')).toBeVisible();
  });

  await centre.fill(`23°30'00"S 46°15'00"W`);
  await radius.fill('150');
  await button(page, 'Save').click();
  await button(page, /^Fábrica/).click();
  expect(await stored()).toMatchObject([{ name: 'Fábrica', lat: -23.5, lng: -46.25, radiusM: 150 }]);

  await test.step('the centre goes to where HR is, and a tap moves it north-west of there', async () => {
    await setScene(page, { place: 'onSite' });
    await button(page, 'Edit').click();
    await expect(centre).toHaveValue('-23.5, -46.25');
    await button(page, 'Use my location').click();
    await expect(centre).toHaveValue(`${ON_SITE.lat}, ${ON_SITE.lng}`);
    await page.getByRole('application', { name: 'Map' }).click({ position: { x: 60, y: 60 } });
    await button(page, 'Save').click();
    await expect(button(page, 'Edit')).toBeVisible();
    const [{ lat, lng }] = await stored();
    for (const degrees of [lat - ON_SITE.lat, ON_SITE.lng - lng]) expect(degrees).toBeCloseTo(0.001, 3);
  });

  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(text(page, 'Add your first site')).toBeVisible();
});

test('a companion is paired, rotates its code, shows none offline and returns to pairing when revoked', async ({
  server,
  open,
}) => {
  server.clock.set('2026-12-07T08:00:00-03:00');
  const { hr, site } = await createCompany(server);
  const desk = await open(hr, { path: `/sites/${site.id}` });
  await button(desk, 'Pair a device').click();
  const path = await text(desk, /\/companion$/).innerText();

  const tablet = await open(null, {
    path,
    deviceTime: '2020-01-01T00:00:00Z',
    timezoneId: 'Asia/Tokyo',
    serviceWorkers: 'block',
  });
  await field(tablet, 'Pairing code').fill('22222 22222');
  await button(tablet, 'Pair').click();
  await expect(text(tablet, 'This code is wrong, used or expired')).toBeVisible();
  await field(tablet, 'Pairing code').fill(await text(desk, /^\w{5}-\w{5}$/).innerText());
  await field(tablet, 'Name of this device').fill('Portaria');
  await button(tablet, 'Pair').click();
  await expect(desk.getByRole('dialog')).toBeHidden();
  await expect(text(desk, /Last seen on 07\/12\/2026 at 08:0\d/)).toBeVisible();

  await button(tablet, 'Português').click();
  await expect(text(tablet, 'segunda-feira, 7 de dezembro')).toBeVisible();
  await expect(text(tablet, /^08:0\d:\d\d$/)).toBeVisible();
  const squares = tablet.getByRole('img', { name: 'QR code para bater o ponto' }).locator('path');
  const first = (await squares.getAttribute('d'))!;
  await tablet.clock.fastForward(10_000);
  await expect(squares).not.toHaveAttribute('d', first);

  await tablet.context().setOffline(true);
  await tablet.clock.fastForward(10_000);
  await expect(text(tablet, 'Sem conexão')).toBeVisible();
  await expect(squares).toHaveCount(0);
  await tablet.context().setOffline(false);
  await expect(squares).toBeVisible();

  await tablet.reload();
  await expect(tablet.getByRole('heading', { name: 'Matriz' })).toBeVisible();
  await button(desk, 'Revoke Portaria').click();
  await button(desk, 'Revoke').click();
  await expect(text(desk, 'Device revoked')).toBeVisible();
  await tablet.clock.fastForward(10_000);
  await expect(text(tablet, 'Este aparelho foi revogado')).toBeVisible();
  await expect(field(tablet, 'Código de pareamento')).toBeEmpty();
});
