/** What `work` gives, or `fallback` if that takes longer than `limitMs`. The work itself goes on. */
export function withTimeout<T>(limitMs: number, work: Promise<T>, fallback: NoInfer<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(fallback), limitMs);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
