export function keepAppForOfflineUse(): void {
  // A phone app is installed whole, with its fonts and models.
}
