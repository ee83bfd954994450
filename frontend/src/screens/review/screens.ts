import type { Screens } from '../../navigation/screen';

export type ReviewParams = Record<never, never>;

export const reviewScreens: Screens<ReviewParams> = {};
