const GROUPED = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const PLAIN = /^(\d+)()(?:[.,](\d*))?$/;

/**
 * Reads a whole-number field. "1.000", "1,000" and "1 000" are all a thousand.
 * "1,5" keeps its fraction and other text is NaN, so that the field's own rule refuses them. Empty is null.
 */
export function parseWholeNumber(text: string): number | null {
  const typed = text.trim().replace(/\s/g, ' ');
  if (typed === '') return null;
  const unsigned = typed.replace(/^[-−+]/, '');
  const [, whole, , fraction = ''] = GROUPED.exec(unsigned) ?? PLAIN.exec(unsigned) ?? [];
  if (!whole) return NaN;
  return Number(`${/^[-−]/.test(typed) ? '-' : ''}${whole.replace(/\D/g, '')}.${fraction}`);
}
