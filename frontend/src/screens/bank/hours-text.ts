/** The minutes in "8:30", "8h30", "8h 30min", "8h" or "8". NaN otherwise: "8,30" could mean two things. */
export function parseHours(text: string): number {
  const [, hours, minutes = 0] =
    /^(\d{1,4})\s*(?:h|[h:]\s*([0-5]\d)\s*(?:min|m|h)?)?$/i.exec(text.trim()) ?? [];
  return Number(hours) * 60 + Number(minutes);
}
