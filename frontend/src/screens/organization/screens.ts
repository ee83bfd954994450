import { HR } from '@batente/domain';
import type { Screens } from '../../navigation/screen';
import {
  EditEstablishmentScreen,
  EstablishmentsScreen,
  NewEstablishmentScreen,
} from './EstablishmentScreens';
import { EditPayRulesScreen, NewPayRulesScreen, PayRulesScreen } from './PayRulesScreens';
import { NewTeamScreen, TeamScreen, TeamsScreen } from './TeamScreens';

export type OrganizationParams = {
  Teams: undefined;
  NewTeam: undefined;
  Team: { id: string };
  PayRules: undefined;
  NewPayRules: undefined;
  EditPayRules: { id: string };
  Establishments: undefined;
  NewEstablishment: undefined;
  EditEstablishment: { id: string };
};

export const organizationScreens: Screens<OrganizationParams> = {
  Teams: {
    path: 'teams',
    title: 'organization:teams.title',
    component: TeamsScreen,
    access: HR,
    drawer: { group: 'people', order: 20, icon: 'account-supervisor-outline' },
  },
  NewTeam: {
    path: 'teams/new',
    title: 'organization:teams.add',
    component: NewTeamScreen,
    access: HR,
    parent: 'Teams',
  },
  Team: {
    path: 'teams/:id',
    title: 'organization:teams.one',
    component: TeamScreen,
    access: HR,
    parent: 'Teams',
  },
  PayRules: {
    path: 'pay-rules',
    title: 'organization:payRules.title',
    component: PayRulesScreen,
    access: HR,
    drawer: { group: 'company', order: 40, icon: 'calculator-variant-outline' },
  },
  NewPayRules: {
    path: 'pay-rules/new',
    title: 'organization:payRules.add',
    component: NewPayRulesScreen,
    access: HR,
    parent: 'PayRules',
  },
  EditPayRules: {
    path: 'pay-rules/:id',
    title: 'organization:payRules.title',
    component: EditPayRulesScreen,
    access: HR,
    parent: 'PayRules',
  },
  Establishments: {
    path: 'establishments',
    title: 'organization:establishments.title',
    component: EstablishmentsScreen,
    access: HR,
    drawer: { group: 'company', order: 50, icon: 'office-building-outline' },
  },
  NewEstablishment: {
    path: 'establishments/new',
    title: 'organization:establishments.add',
    component: NewEstablishmentScreen,
    access: HR,
    parent: 'Establishments',
  },
  EditEstablishment: {
    path: 'establishments/:id',
    title: 'organization:establishments.one',
    component: EditEstablishmentScreen,
    access: HR,
    parent: 'Establishments',
  },
};
