import type { LeaveKind } from '@batente/domain';
import type { Screens } from '../../navigation/screen';
import { EditLeaveScreen, NewLeaveScreen } from './LeaveFormScreens';
import { LeavesScreen } from './LeavesScreen';

export type LeaveParams = {
  Leaves: { personId?: string; from?: string; to?: string } | undefined;
  NewLeave: { personId?: string; date?: string; kind?: LeaveKind } | undefined;
  EditLeave: { id: string };
};

const belowList = { access: 'leaves.manage', parent: 'Leaves' } as const;

export const leaveScreens: Screens<LeaveParams> = {
  Leaves: {
    path: 'leave',
    title: 'leaves:title',
    component: LeavesScreen,
    access: 'teams.read',
    drawer: { group: 'attendance', order: 30, icon: 'beach' },
  },
  NewLeave: { ...belowList, path: 'leave/new', title: 'leaves:add', component: NewLeaveScreen },
  EditLeave: { ...belowList, path: 'leave/:id', title: 'leaves:editTitle', component: EditLeaveScreen },
};
