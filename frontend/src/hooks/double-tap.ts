const DOUBLE_TAP_MS = 700;

interface Write {
  key: string;
  answer: Promise<unknown>;
  repeatableUntil: number;
}

const lastWrites = new WeakMap<object, Write>();

/**
 * A double tap asks for one write twice, and the server would refuse the second, as in accepting what is accepted.
 * So a repeat of a sender's last write shares its answer, while it is on its way and just after it was made.
 */
export function writeOnce<Answer>(
  sender: object,
  key: string,
  write: () => Promise<Answer>,
): Promise<Answer> {
  const startedAt = performance.now();
  const last = lastWrites.get(sender);
  if (last?.key === key && startedAt < last.repeatableUntil) return last.answer as Promise<Answer>;

  const answer = write();
  const current = { key, answer, repeatableUntil: Infinity };
  lastWrites.set(sender, current);
  answer.then(
    () => (current.repeatableUntil = startedAt + DOUBLE_TAP_MS),
    () => (current.repeatableUntil = 0),
  );
  return answer;
}
