import { isoDate } from '../api/fields.ts';
import { asDigits, DIGIT } from './digits.ts';
import type { TextPage } from './page.ts';

// The number, the country, the birth date, the sex and the expiry date. Each number ends in a check digit.
const SECOND_LINE = String.raw`\b([a-z]{2})(${DIGIT}{6})\S(${DIGIT})bra${DIGIT}{7}\S(${DIGIT}{6})(${DIGIT})`;

/** As ICAO 9303 defines it. */
function checkDigit(text: string): string {
  const weighted = [...text].map((sign, index) => parseInt(sign, 36) * Number('731'[index % 3]));
  return String(weighted.reduce((sum, value) => sum + value) % 10);
}

/** What the lines at the foot of a Brazilian passport say, where their check digits hold. */
export function machineReadableZone(page: TextPage): { number: string; expiresOn: string }[] {
  return page.find(SECOND_LINE).flatMap(({ groups: [series = '', ...digits] }) => {
    const [serial = '', numberCheck, expiry = '', expiryCheck] = digits.map(asDigits);
    const number = series + serial;
    const expiresOn = isoDate.safeParse(expiry.replace(/(..)(..)(..)/, '20$1-$2-$3')).data;
    return expiresOn && checkDigit(number) === numberCheck && checkDigit(expiry) === expiryCheck
      ? { number, expiresOn }
      : [];
  });
}
