import fc from 'fast-check';
import { expect, test } from 'vitest';
import { placeAmong } from './geofence.ts';

const METRES_PER_DEGREE = 111_319.5;
const siteNorthBy = (metres, radiusM) => ({
  id: String(metres),
  name: '',
  lat: -23 + metres / METRES_PER_DEGREE,
  lng: -46,
  radiusM,
});

test('a fix is outside only when it is beyond the radius plus its accuracy of every site', () => {
  const site = fc.tuple(
    fc.nat(3000).map((metres) => metres + 0.5),
    fc.integer({ min: 50, max: 1000 }),
  );
  fc.assert(
    fc.property(fc.array(site, { minLength: 1, maxLength: 4 }), fc.nat(500), (sites, accuracyM) => {
      const placement = placeAmong(
        sites.map(([metres, radiusM]) => siteNorthBy(metres, radiusM)),
        { lat: -23, lng: -46, accuracyM },
      );
      const holding = sites.filter(([metres, radiusM]) => metres <= radiusM + accuracyM);
      const nearest = Math.min(...(holding.length > 0 ? holding : sites).map(([metres]) => metres));
      expect(placement).toMatchObject({
        outside: holding.length === 0,
        distanceM: expect.closeTo(nearest, 1),
      });
    }),
  );
});
