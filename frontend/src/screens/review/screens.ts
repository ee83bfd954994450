import { HR } from '@batente/domain';
import { useReviewCount } from '../../hooks/review';
import type { Screens } from '../../navigation/screen';
import { FaceAlertsScreen } from '../face/FaceAlertsScreen';
import { BlockedPeopleScreen } from './BlockedPeopleScreen';
import { LedgerCheckScreen } from './LedgerCheckScreen';
import { PunchDetailScreen } from './PunchDetailScreen';
import { PunchHistoryScreen } from './PunchHistoryScreen';
import { RejectedPunchesScreen } from './RejectedPunchesScreen';

export type ReviewParams = {
  PunchHistory: { personId?: string; flag?: string; from?: string; to?: string } | undefined;
  BlockedPeople: undefined;
  RejectedPunches: undefined;
  FaceAlerts: undefined;
  LedgerCheck: undefined;
  PunchDetail: { id: string };
};

export const reviewScreens: Screens<ReviewParams> = {
  PunchHistory: {
    path: 'punches',
    title: 'review:title',
    component: PunchHistoryScreen,
    access: HR,
    drawer: { group: 'attendance', order: 40, icon: 'history', useCount: useReviewCount },
  },
  BlockedPeople: {
    path: 'punches/blocked',
    title: 'review:blocked.title',
    component: BlockedPeopleScreen,
    access: HR,
    parent: 'PunchHistory',
  },
  RejectedPunches: {
    path: 'punches/rejected',
    title: 'review:rejected.title',
    component: RejectedPunchesScreen,
    access: HR,
    parent: 'PunchHistory',
  },
  FaceAlerts: {
    path: 'punches/face-alerts',
    title: 'face:alerts.title',
    component: FaceAlertsScreen,
    access: HR,
    parent: 'PunchHistory',
  },
  LedgerCheck: {
    path: 'punches/verify',
    title: 'review:check.title',
    component: LedgerCheckScreen,
    access: HR,
    parent: 'PunchHistory',
  },
  PunchDetail: {
    path: 'punches/:id',
    title: 'review:punch.title',
    component: PunchDetailScreen,
    access: HR,
    parent: 'PunchHistory',
  },
};
