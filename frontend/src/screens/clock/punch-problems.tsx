import { errorText, mayBeAccepted } from '@batente/domain';
import { Notice } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EmptyStateProps } from '../../components/layouts/EmptyState';
import type { PunchProblem } from '../../hooks/record-punch';
import { useLanguage } from '../../i18n/formats';
import { useServices } from '../../runtime/contexts';

/** What to show when the face or the code was good and there is still no punch. */
export function usePunchProblems(): Record<PunchProblem, EmptyStateProps> {
  const { t } = useTranslation('clock');
  return {
    noFix: { icon: 'map-marker-question-outline', title: t('noFix.title'), text: t('noFix.text') },
    notSaved: { icon: 'content-save-alert-outline', title: t('notSaved.title'), text: t('notSaved.text') },
  };
}

/** Why the server refused one of the person's own punches, and what comes next. */
export function useRefusalText(): (error: string) => string {
  const { t } = useTranslation('clock');
  const language = useLanguage();
  return (error) =>
    `${errorText(error, language, 'refused')} ${t(mayBeAccepted(error) ? 'refusal.hrDecides' : 'refusal.justify')}`;
}

/** How to turn location on, for a company that takes no punch without it. */
export function LocationNotice(): ReactNode {
  const { t } = useTranslation('clock');
  const { askForLocation } = useServices();
  return (
    <Notice
      tone="error"
      icon="map-marker-off-outline"
      title={t('needsLocation.title')}
      action={askForLocation && { label: t('openSettings'), onPress: askForLocation }}
    >
      {t(askForLocation ? 'needsLocation.phone' : 'needsLocation.browser')}
    </Notice>
  );
}
