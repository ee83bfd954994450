import { ROLES } from '@batente/domain';
import type { Screens } from '../../navigation/screen';
import { MyProfileScreen } from './MyProfileScreen';

export type ProfileParams = { MyProfile: undefined };

export const profileScreens: Screens<ProfileParams> = {
  MyProfile: {
    path: 'profile',
    title: 'profile:title',
    component: MyProfileScreen,
    access: ROLES,
    drawer: { group: 'personal', order: 50, icon: 'card-account-details-outline' },
  },
};
