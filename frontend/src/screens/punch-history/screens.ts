import { HR } from '@batente/domain';
import { useReviewCount } from '../../hooks/punch-history';
import type { Screens } from '../../navigation/screen';
import { FaceAlertsScreen } from '../face/FaceAlertsScreen';
import { BlockedPeopleScreen } from './BlockedPeopleScreen';
import { LedgerCheckScreen } from './LedgerCheckScreen';
import { PunchDetailScreen } from './PunchDetailScreen';
import { PunchHistoryScreen } from './PunchHistoryScreen';
import { RejectedPunchesScreen } from './RejectedPunchesScreen';

export type PunchHistoryParams = {
  PunchHistory: { personId?: string; flag?: string; from?: string; to?: string } | undefined;
  BlockedPeople: undefined;
  RejectedPunches: undefined;
  FaceAlerts: undefined;
  LedgerCheck: undefined;
  PunchDetail: { id: string };
};

export const punchHistoryScreens: Screens<PunchHistoryParams> = {
  PunchHistory: {
    path: 'punches',
    title: 'punchHistory:title',
    component: PunchHistoryScreen,
    access: HR,
    drawer: { group: 'attendance', order: 40, icon: 'history', useCount: useReviewCount },
  },
  BlockedPeople: {
    path: 'punches/blocked',
    title: 'punchHistory:blocked.title',
    component: BlockedPeopleScreen,
    access: HR,
    parent: 'PunchHistory',
  },
  RejectedPunches: {
    path: 'punches/rejected',
    title: 'punchHistory:rejected.title',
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
    title: 'punchHistory:check.title',
    component: LedgerCheckScreen,
    access: HR,
    parent: 'PunchHistory',
  },
  PunchDetail: {
    path: 'punches/:id',
    title: 'punchHistory:punch.title',
    component: PunchDetailScreen,
    access: HR,
    parent: 'PunchHistory',
  },
};
