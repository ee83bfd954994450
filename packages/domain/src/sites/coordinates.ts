import { z } from 'zod';
import { boundedText } from '../api/fields.ts';
import { siteFields } from './contract.ts';
import type { Coordinates } from './geofence.ts';

const DECIMAL = String.raw`(-?\d+\.\d+)`;
/** A link may hold both a pin and the middle of the view. The pin comes first. */
const PLACES_IN_A_LINK = [
  `^.*!3d${DECIMAL}!4d${DECIMAL}`,
  `lat=${DECIMAL}&m?(?:lon|lng)=${DECIMAL}`,
  `[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${DECIMAL},${DECIMAL}`,
  `${DECIMAL}(?:[,/~]|%7E)${DECIMAL}`,
].map((pattern) => new RegExp(pattern));

const NUMBER = String.raw`(\d+(?:\.\d+)?)(?![\d.])`;
const ANGLE = `([+-]?)${NUMBER}(?:°(?:${NUMBER}'(?:${NUMBER}(?:"|(?=;)))?)?)?`;
const GAP = String.raw`[\s,;/:=()[\]]*`;
const TWO_ANGLES = new RegExp(`^${GAP}${ANGLE}${GAP}${ANGLE}${GAP}$`);

function placeInLink(link: string): Coordinates | null {
  const plain = link.replace(/(,|%2C)(\+|%20| )*/gi, ',').replace(/#map=[\d.]+/, '');
  const match = PLACES_IN_A_LINK.map((pattern) => pattern.exec(plain)).find(Boolean);
  return match ? { lat: Number(match[1]), lng: Number(match[2]) } : null;
}

/** One spelling for each sign that keyboards, word processors and web pages write in several. */
function withPlainSigns(text: string): string {
  return (/\d\.\d/.test(text) ? text : text.replace(/(\d+),(\d+)/g, '$1.$2'))
    .toUpperCase()
    .replace(/[-−–—]\s*/g, '-')
    .replace(/\s*[°º˚]\s*/g, '°')
    .replace(/\s*['′’‘´]\s*/g, "'")
    .replace(/\s*(''|["″”“])\s*/g, '"')
    .replace(/(\d+) (\d+) ([\d.]+)/g, `$1°$2'$3"`)
    .replace(/NORT[EH]|SOUTH|SUL|[LO]ESTE|EAST|WEST/g, (word) => word.charAt(0));
}

/** L and O are east and west in Portuguese. NaN for an angle that contradicts itself. */
function degreesOf([sign, whole, minutes = '0', seconds = '0']: string[], hemisphere = ''): number {
  if (Number(minutes) >= 60 || Number(seconds) > 60 || (sign === '-' && /[NEL]/.test(hemisphere))) return NaN;
  const degrees = Number(whole) + Number(minutes) / 60 + Number(seconds) / 3600;
  return sign === '-' || /[SWO]/.test(hemisphere) ? -degrees : degrees;
}

function placeInText(typed: string): Coordinates | null {
  const text = withPlainSigns(typed).replace(/(LAT|LONG?|LNG)(ITUDE|\.)?/g, ';');
  const hemispheres = text.replace(/[^NSEWLO]/g, '');
  const angles = TWO_ANGLES.exec(text.replace(/[NSEWLO]/g, ';'));
  if (!angles || !/^([NS][EWLO]|[EWLO][NS])?$/.test(hemispheres)) return null;

  const first = degreesOf(angles.slice(1, 5), hemispheres[0]);
  const second = degreesOf(angles.slice(5), hemispheres[1]);
  if (Number.isNaN(first + second)) return null;
  const longitudeFirst = /^[EWLO]/.test(hemispheres) || /^\W*(lon|lng)/i.test(typed);
  return longitudeFirst ? { lat: second, lng: first } : { lat: first, lng: second };
}

const point = siteFields.pick({ lat: true, lng: true });

/** A point as people type or paste it: decimal degrees, degrees with minutes and seconds, or a link to a map. */
export const typedCoordinates = boundedText(2000)
  .trim()
  .min(1)
  .transform((text, context): Coordinates => {
    const isLink = /^geo:|\.[a-z]{2,}\//i.test(text);
    const place = isLink ? placeInLink(text) : placeInText(text);
    const { data, error } = point.safeParse(place);
    if (data) return data;
    const unreadable = isLink ? 'link_without_coordinates' : 'invalid_coordinates';
    context.addIssue({ code: 'custom', message: place ? error.issues[0]?.message : unreadable });
    return z.NEVER;
  });

/** A site as its form holds it, with the centre in one field. */
export const siteForm = siteFields
  .omit({ lat: true, lng: true })
  .extend({ centre: typedCoordinates })
  .transform(({ centre, ...others }) => ({ ...others, ...centre }));

/** To six decimals, which is about 10 cm. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return [lat, lng].map((degrees) => Number(degrees.toFixed(6))).join(', ');
}

/** A forgotten minus sign or a swapped pair gives a valid point, but one far from Brazil. */
export function isFarFromBrazil({ lat, lng }: Coordinates): boolean {
  return lat < -34 || lat > 5.5 || lng < -74.5 || lng > -28.5;
}
