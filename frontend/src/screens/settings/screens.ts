import { HR, ROLES } from '@batente/domain';
import type { Screens } from '../../navigation/screen';
import { DeviceCheckScreen } from '../device-check/DeviceCheckScreen';
import { CompanyScreen } from './CompanyScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsParams = { Settings: undefined; DeviceCheck: undefined; Company: undefined };

export const settingsScreens: Screens<SettingsParams> = {
  Settings: {
    path: 'settings',
    title: 'settings:title',
    component: SettingsScreen,
    access: ROLES,
    drawer: { group: 'footer', order: 10, icon: 'cog-outline' },
  },
  DeviceCheck: {
    path: 'settings/device',
    title: 'device:title',
    component: DeviceCheckScreen,
    access: ROLES,
    parent: 'Settings',
  },
  Company: {
    path: 'settings/company',
    title: 'settings:editCompany',
    component: CompanyScreen,
    access: HR,
    parent: 'Settings',
  },
};
