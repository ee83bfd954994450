import type { Punch } from '@batente/domain';
import type { IconName } from '@batente/ui';

export const METHOD_ICONS: Record<Punch['method'], IconName> = {
  face: 'face-recognition',
  qr: 'qrcode',
  badge: 'badge-account-horizontal-outline',
  import: 'file-import-outline',
};
