import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatCoordinates, isFarFromBrazil, siteForm, typedCoordinates } from './coordinates.ts';

const near = ({ lat, lng }, digits = 5) => ({
  lat: expect.closeTo(lat, digits),
  lng: expect.closeTo(lng, digits),
});

test.each([
  '-23.5614, -46.6559',
  '-23.5614,-46.6559',
  ' -23.5614\t-46.6559\n',
  '(-23.5614, -46.6559)',
  '-23.5614 / -46.6559',
  '-23,5614 -46,6559',
  '-23,5614, -46,6559',
  '-23,5614,-46,6559',
  '-23,5614; -46,6559',
  '−23.5614, –46.6559',
  '- 23.5614, - 46.6559',
  '-23.5614°, -46.6559°',
  '23.5614 S 46.6559 W',
  '23,5614° S, 46,6559° O',
  's23.5614 w46.6559',
  '46.6559W 23.5614S',
  '23,5614 Sul, 46,6559 Oeste',
  'Lat: -23.5614 Long: -46.6559',
  'Lat. -23,5614 Long. -46,6559',
  'longitude -46,6559 latitude -23,5614',
  `23°33'41.04"S 46°39'21.24"W`,
  '23º 33′ 41,04″ S, 46º 39′ 21,24″ O',
  `23°33’41.04’’S 46°39’21.24’’W`,
  `23°33'41.04S 46°39'21.24W`,
  `-23° 33' 41.04", -46° 39' 21.24"`,
  '23 33 41.04 S 46 39 21.24 W',
  `S 23°33.684' W 46°39.354'`,
  'geo:-23.5614,-46.6559?z=17',
  'https://www.google.com/maps/@-23.5614,-46.6559,17.5z',
  'https://www.google.com.br/maps/place/MASP/@-23.57,-46.66,15z/data=!4m6!8m2!3d-23.5614!4d-46.6559!16s',
  'https://www.google.com/maps/search/?api=1&query=-23.5614%2C-46.6559',
  'google.com/maps/search/-23.5614,+-46.6559?entry=tts',
  'Padaria https://maps.apple.com/?sll=-23.1,-46.1&q=-23.5614,-46.6559',
  'https://www.openstreetmap.org/?mlat=-23.5614&mlon=-46.6559#map=15/-23.57/-46.66',
  'https://www.openstreetmap.org/#map=17.5/-23.5614/-46.6559',
  'https://waze.com/ul?ll=-23.5614%2C-46.6559&navigate=yes',
  'https://www.bing.com/maps?cp=-23.5614%7E-46.6559&lvl=16.0',
])('%s is read as the same point', (typed) => {
  expect(typedCoordinates.parse(typed)).toEqual(near({ lat: -23.5614, lng: -46.6559 }));
});

test.each([
  [' ', 'required'],
  ['-23.5614', 'invalid_coordinates'],
  ['-23,56', 'invalid_coordinates'],
  ['-23.56, -46.65, 760', 'invalid_coordinates'],
  ['-23.561.400, -46.655.900', 'invalid_coordinates'],
  ['Avenida Paulista, 1578', 'invalid_coordinates'],
  ['23.56 S 46.65', 'invalid_coordinates'],
  ['23.56 S 46.65 N', 'invalid_coordinates'],
  ['-23.56 N -46.65 W', 'invalid_coordinates'],
  [`23°73'41"S 46°39'21"W`, 'invalid_coordinates'],
  ['-123.56, -46.65', 'invalid_latitude'],
  ['-23.56, -246.65', 'invalid_longitude'],
  ['https://maps.app.goo.gl/a1B2c3D4', 'link_without_coordinates'],
  ['1 '.repeat(2000), 'too_long'],
])('refusal %#: its cause is named', (typed, cause) => {
  expect(typedCoordinates.safeParse(typed).error?.issues[0].message).toBe(cause);
});

const degrees = (limit) =>
  fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((millionths) => millionths / 1e6);
const anyPoint = fc.record({ lat: degrees(90), lng: degrees(180) });

function inMinutesAndSeconds(angle, [positive, negative]) {
  const hundredths = Math.round(Math.abs(angle) * 360_000);
  const [whole, minutes] = [Math.floor(hundredths / 360_000), Math.floor(hundredths / 6000) % 60];
  return `${whole}°${minutes}'${(hundredths % 6000) / 100}"${angle < 0 ? negative : positive}`;
}

test('any point survives being written out and typed back, in each spelling', () => {
  fc.assert(
    fc.property(anyPoint, fc.constantFrom(', ', ' ', ';', ','), (point, gap) => {
      const spellings = [
        formatCoordinates(point),
        [point.lat, point.lng].map((angle) => angle.toFixed(6).replace('.', ',')).join(gap),
        inMinutesAndSeconds(point.lat, 'NS') + gap + inMinutesAndSeconds(point.lng, 'EW'),
        inMinutesAndSeconds(point.lng, 'LO') + gap + inMinutesAndSeconds(point.lat, 'NS'),
      ];
      for (const typed of spellings) expect(typedCoordinates.parse(typed)).toEqual(near(point));
    }),
    { numRuns: 500 },
  );
});

test('whatever is typed gives a point on Earth or one cause', () => {
  const keys = fc.constantFrom(...`0123456789-.,; °'"NSWO`);
  fc.assert(
    fc.property(fc.string({ unit: keys, maxLength: 14 }), (typed) => {
      const { data, error } = typedCoordinates.safeParse(typed);
      if (error)
        expect(error.issues[0].message).toMatch(/^(required|invalid_(coordinates|latitude|longitude))$/);
      else expect(Math.max(Math.abs(data.lat) * 2, Math.abs(data.lng))).toBeLessThanOrEqual(180);
    }),
    { numRuns: 1000 },
  );
});

test("Brazil's far corners pass, while a lost sign or a swapped pair is noticed", () => {
  const isFar = (typed) => isFarFromBrazil(typedCoordinates.parse(typed));
  expect(['5.27 -60.21', '-33.75 -53.39', '-7.53 -73.99', '-3.85 -32.42'].filter(isFar)).toEqual([]);
  expect(['23.56 -46.65', '-23.56 46.65', '-46.65 -23.56'].every(isFar)).toBe(true);
});

test("the form's values become the route's fields", () => {
  expect(siteForm.parse({ name: ' Matriz ', centre: '-23,5 -46,6', radiusM: 50 })).toEqual({
    name: 'Matriz',
    lat: -23.5,
    lng: -46.6,
    radiusM: 50,
  });
});
