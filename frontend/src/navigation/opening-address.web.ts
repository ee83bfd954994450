let address: string | null = window.location.pathname + window.location.search;

/** The address that the page was opened at, which Sign-in may since have replaced. It is given out once. */
export function takeOpeningAddress(): string | null {
  const opening = address;
  address = null;
  return opening;
}
