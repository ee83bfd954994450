import { canClockIn, HR } from '@batente/domain';
import type { Screens } from '../../navigation/screen';
import { ScanQrScreen } from './ScanQrScreen';
import { EditSiteScreen, NewSiteScreen } from './SiteFormScreens';
import { SiteScreen } from './SiteScreen';
import { SitesScreen } from './SitesScreen';

export type SiteParams = {
  Sites: undefined;
  NewSite: undefined;
  Site: { id: string };
  EditSite: { id: string };
  ScanQr: undefined;
};

const belowSites = { access: HR, parent: 'Sites' } as const;

export const siteScreens: Screens<SiteParams> = {
  Sites: {
    path: 'sites',
    title: 'sites:title',
    component: SitesScreen,
    access: HR,
    drawer: { group: 'company', order: 20, icon: 'map-marker-radius-outline' },
  },
  NewSite: { path: 'sites/new', title: 'sites:add', component: NewSiteScreen, ...belowSites },
  Site: { path: 'sites/:id', title: 'sites:site', component: SiteScreen, ...belowSites },
  EditSite: { path: 'sites/:id/edit', title: 'sites:editTitle', component: EditSiteScreen, ...belowSites },
  ScanQr: {
    path: 'clock/qr',
    title: 'clock:scanQr',
    component: ScanQrScreen,
    access: canClockIn,
    parent: 'Clock',
  },
};
