/** A phone's screen reader takes its language from the system. */
export const announceLanguage: (language: string) => void = () => undefined;
