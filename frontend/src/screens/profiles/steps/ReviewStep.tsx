import { type ProfileStep, unansweredStatements } from '@batente/domain';
import { Button, Notice } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileSections } from '../../../components/profiles/ProfileSections';
import { useMessages } from '../../../hooks/messages';
import { useSubmitProfile, useUnfinishedFields } from '../../../hooks/profiles';
import { useScreenNavigation } from '../../../navigation/screen';
import { StepPage, type StepProps } from '../StepPage';
import { Statements } from './Statements';

const MAX_ASKED_HERE = 5;

export function ReviewStep(props: StepProps): ReactNode {
  const { t } = useTranslation('profile');
  const { describe } = useMessages();
  const navigation = useScreenNavigation();
  const submit = useSubmitProfile();
  const unfinished = useUnfinishedFields();
  const { profile } = props;
  const open = (step: ProfileStep): void => navigation.navigate('ProfileStep', { step });

  const unanswered = unansweredStatements(profile.answers);
  const count = unanswered.length;
  const numbers = unanswered
    .slice(0, MAX_ASKED_HERE)
    .map((place) => place + 1)
    .join(', ');
  // A few skipped statements are asked right here, and stay in sight once they are answered.
  const [askedHere] = useState(count <= MAX_ASKED_HERE ? unanswered : []);

  return (
    <StepPage
      {...props}
      intro={t('review.intro')}
      action={
        <Button icon="send-outline" disabled={count > 0} busy={submit.isPending} onPress={submit.mutate}>
          {t('review.submit')}
        </Button>
      }
    >
      {unfinished.map(({ label, error, step }) => (
        <Notice
          key={label}
          tone="warning"
          title={t('review.unfinished', { name: label })}
          action={{ label: t('review.correct'), onPress: () => open(step) }}
        >
          {error}
        </Notice>
      ))}
      <ProfileSections profile={profile} onEdit={open} />
      <Statements places={askedHere} answers={profile.answers} />
      {count > 0 ? (
        <Notice
          tone="warning"
          title={t('review.unanswered', { count })}
          action={
            askedHere.length > 0
              ? undefined
              : { label: t('review.answerNow'), onPress: () => open('questionnaire') }
          }
        >
          {count > MAX_ASKED_HERE
            ? t('review.startingWith', { numbers })
            : t('review.which', { count, numbers })}
        </Notice>
      ) : (
        <Notice tone="success" title={t('review.ready')}>
          {t('review.readyText')}
        </Notice>
      )}
      {submit.error && (
        <Notice tone="error" title={t('review.failed')}>
          {describe(submit.error)}
        </Notice>
      )}
    </StepPage>
  );
}
