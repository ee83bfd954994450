/** A device's storage in memory, which can be made to fail. `pace` decides when each call takes effect. */
export function createFakeStorage(
  initial: Record<string, string> = {},
  pace: () => Promise<unknown> = () => Promise.resolve(),
) {
  const items = new Map(Object.entries(initial));
  const faults = { failingReads: 0, failingWrites: 0 };

  async function attempt<T>(fault: keyof typeof faults, action: () => T) {
    await pace();
    if (faults[fault] > 0) {
      faults[fault]--;
      throw new Error('The storage failed.');
    }
    return action();
  }
  return {
    items,
    faults,
    getAllKeys: () => attempt('failingReads', () => [...items.keys()]),
    getItem: (key: string) => attempt('failingReads', () => items.get(key) ?? null),
    setItem: (key: string, value: string) => attempt('failingWrites', () => void items.set(key, value)),
    removeItem: (key: string) => attempt('failingWrites', () => void items.delete(key)),
  };
}

export function createFakeSecrets(initial?: Record<string, string>) {
  const { items, faults, getItem, setItem, removeItem } = createFakeStorage(initial);
  return { items, faults, read: getItem, write: setItem, remove: removeItem };
}
