const LOOKALIKES: Record<string, string> = { o: '0', i: '1', l: '1', z: '2', s: '5', b: '8' };

/** A pattern for a digit, or a letter that OCR mistakes for one. */
export const DIGIT = `[\\d${Object.keys(LOOKALIKES).join('')}]`;

export function asDigits(text: string): string {
  return text.replace(/[a-z]/g, (letter) => LOOKALIKES[letter] ?? letter);
}

export function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}
