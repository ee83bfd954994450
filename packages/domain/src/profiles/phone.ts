import { isValidPhone } from '@brazilian-utils/brazilian-utils/is-valid-phone';
import { spelled } from '../api/fields.ts';

// The country code, the long-distance 0, and that 0 with a carrier's code.
const DIALLING_PREFIXES = [/^/, /^(00)?550?/, /^0/, /^0\d\d/];

/** A Brazilian number as its area code and digits, or a foreign one as "+" and digits. Null if it is neither. */
export function readPhone(text: string): string | null {
  const digits = text.replace(/\D/g, '');
  const hasCountryCode = /^\D*\+/.test(text);
  if (hasCountryCode && !digits.startsWith('55')) return /^[1-9]\d{7,14}$/.test(digits) ? `+${digits}` : null;

  const readings = (hasCountryCode ? [/^550?/] : DIALLING_PREFIXES).map((prefix) =>
    digits.replace(prefix, ''),
  );
  return readings.find((number) => number.length <= 11 && isValidPhone(number)) ?? null;
}

export const phone = spelled(readPhone, 'invalid_phone');

/** "(11) 98765-4321". A foreign number stays as it is. */
export function formatPhone(phone: string): string {
  return phone.replace(/^(\d\d)(\d{4,5})(\d{4})$/, '($1) $2-$3');
}
