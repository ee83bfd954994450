import type { Screens } from '../../navigation/screen';

export type SiteParams = Record<never, never>;

export const siteScreens: Screens<SiteParams> = {};
