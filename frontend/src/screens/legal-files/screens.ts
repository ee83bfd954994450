import type { Screens } from '../../navigation/screen';

export type LegalFileParams = Record<never, never>;

export const legalFileScreens: Screens<LegalFileParams> = {};
