import { canClockIn, STAFF } from '@batente/domain';
import type { Screens } from '../../navigation/screen';
import { FaceCheckScreen } from '../face/FaceCheckScreen';
import { FaceEnrollmentScreen } from '../face/FaceEnrollmentScreen';
import { ClockScreen } from './ClockScreen';
import { ReceiptScreen } from './ReceiptScreen';
import { ReceiptsScreen } from './ReceiptsScreen';

export type ClockParams = {
  Clock: undefined;
  FaceCheck: undefined;
  /** One's own face, unless HR names a person. */
  FaceEnrollment: { personId: string } | undefined;
  Receipts: undefined;
  Receipt: { id: string };
};

export const clockScreens: Screens<ClockParams> = {
  Clock: {
    path: 'clock',
    title: 'clock:title',
    component: ClockScreen,
    access: canClockIn,
    drawer: { group: 'personal', order: 10, icon: 'clock-outline' },
  },
  FaceCheck: {
    path: 'clock/face',
    title: 'face:checkTitle',
    component: FaceCheckScreen,
    access: canClockIn,
    parent: 'Clock',
  },
  FaceEnrollment: {
    path: 'face-enrollment',
    title: 'face:enrollmentTitle',
    component: FaceEnrollmentScreen,
    access: STAFF,
    parent: 'Clock',
  },
  Receipts: {
    path: 'receipts',
    title: 'clock:receipts.title',
    component: ReceiptsScreen,
    access: canClockIn,
    drawer: { group: 'personal', order: 30, icon: 'receipt-text-outline' },
  },
  Receipt: {
    path: 'receipts/:id',
    title: 'clock:receipt.title',
    component: ReceiptScreen,
    access: STAFF,
    parent: 'Receipts',
  },
};
