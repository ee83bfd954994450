/** On a phone, React Navigation itself reads the link that opened the app. */
export function takeOpeningAddress(): string | null {
  return null;
}
