/** A phone's decoder is part of the app. */
export const loadQrDecoder = (): Promise<unknown> => Promise.resolve();
