import { type CandidateState, HR, type ProfileStep, ROLES, type Stage } from '@batente/domain';
import type { Screens } from '../../navigation/screen';
import { CandidatesScreen } from '../candidates/CandidatesScreen';
import { CompareScreen } from '../candidates/CompareScreen';
import { HireScreen } from '../candidates/HireScreen';
import { InviteScreen } from '../candidates/InviteScreen';
import { PersonProfileScreen } from '../candidates/PersonProfileScreen';
import { type OpeningParams, openingScreens } from '../openings/screens';
import { MyProfileScreen } from './MyProfileScreen';
import { ProfileStepScreen } from './ProfileStepScreen';

export type ProfileParams = OpeningParams & {
  MyProfile: undefined;
  ProfileStep: { step: ProfileStep };
  Candidates: { state?: CandidateState; openingId?: string; stage?: Stage } | undefined;
  InviteCandidates: { position?: string } | undefined;
  /** The ids are separated by commas. */
  CompareCandidates: { ids: string };
  PersonProfile: { personId: string };
  HireCandidate: { personId: string };
};

const belowCandidates = { access: HR, parent: 'Candidates' } as const;

export const profileScreens: Screens<ProfileParams> = {
  ...openingScreens,
  MyProfile: {
    path: 'profile',
    title: 'profile:title',
    component: MyProfileScreen,
    access: ROLES,
    drawer: { group: 'personal', order: 50, icon: 'account-outline' },
  },
  ProfileStep: {
    path: 'profile/:step',
    title: 'profile:title',
    component: ProfileStepScreen,
    access: ROLES,
    parent: 'MyProfile',
  },
  Candidates: {
    path: 'candidates',
    title: 'candidates:title',
    component: CandidatesScreen,
    access: HR,
    drawer: { group: 'hiring', order: 20, icon: 'account-search-outline' },
  },
  InviteCandidates: {
    path: 'candidates/invite',
    title: 'candidates:invite.title',
    component: InviteScreen,
    ...belowCandidates,
  },
  CompareCandidates: {
    path: 'candidates/compare/:ids',
    title: 'candidates:compare.title',
    component: CompareScreen,
    ...belowCandidates,
  },
  PersonProfile: {
    path: 'profiles/:personId',
    title: 'candidates:profile',
    component: PersonProfileScreen,
    ...belowCandidates,
  },
  HireCandidate: {
    path: 'profiles/:personId/hire',
    title: 'candidates:hire.title',
    component: HireScreen,
    ...belowCandidates,
  },
};
