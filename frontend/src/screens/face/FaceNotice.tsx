import { Notice } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FaceReadiness } from '../../hooks/faces';
import { useScreenNavigation } from '../../navigation/screen';
import { useAccount } from '../../runtime/contexts';

/** Says why the person cannot clock in by face, and what to do about it. */
export function FaceNotice({ status }: Pick<FaceReadiness, 'status'>): ReactNode {
  const { t } = useTranslation('face');
  const navigation = useScreenNavigation();
  const { role, selfEnrollmentAllowed } = useAccount().person;
  const enroll = { label: t('notEnrolled.enroll'), onPress: () => navigation.navigate('FaceEnrollment') };

  switch (status) {
    case 'loading':
      return null;
    case 'ready':
      return selfEnrollmentAllowed && <Notice action={enroll}>{t('mayEnrollAgain')}</Notice>;
    case 'blocked':
      return (
        <Notice tone="error" icon="lock-outline" title={t('blocked.title')}>
          {t('blocked.text')}
        </Notice>
      );
    case 'templateMissing':
      return <Notice tone="warning">{t('noTemplate')}</Notice>;
    case 'notEnrolled':
    case 'otherEngine': {
      const mayEnroll = role === 'hr' || selfEnrollmentAllowed;
      return (
        <Notice
          icon="face-recognition"
          title={t(status === 'notEnrolled' ? 'notEnrolled.title' : 'notEnrolled.outdatedTitle')}
          action={mayEnroll ? enroll : undefined}
        >
          {t(mayEnroll ? 'notEnrolled.allowed' : 'notEnrolled.askHr')}
        </Notice>
      );
    }
  }
}
