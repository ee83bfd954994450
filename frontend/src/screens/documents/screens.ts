import type { Screens } from '../../navigation/screen';

export type DocumentParams = Record<never, never>;

export const documentScreens: Screens<DocumentParams> = {};
