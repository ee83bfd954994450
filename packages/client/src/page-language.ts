export function announceLanguage(): void {
  // A phone's screen reader takes its language from the system.
}
