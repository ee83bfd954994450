import { errorText, profileFieldError, type ProfileStep, unansweredStatements } from '@batente/domain';
import { Button, Notice } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ProfileSections } from '../../../components/profiles/ProfileSections';
import { useMessages } from '../../../hooks/messages';
import { useProfileDraft, useProfileWords, useSubmitProfile } from '../../../hooks/profiles';
import { useLanguage } from '../../../i18n/formats';
import { useScreenNavigation } from '../../../navigation/screen';
import { StepPage, type StepProps } from '../StepPage';
import { Statements } from './Statements';

const MOST_ASKED_HERE = 5;

/** What was typed but is not valid, and so has not reached HR. It does not stop the submission. */
function UnfinishedFields({ onEdit }: { onEdit(step: ProfileStep): void }): ReactNode {
  const { t } = useTranslation('profile');
  const language = useLanguage();
  const words = useProfileWords();
  const labels: Record<string, string> = { ...words.sections, ...words.fields };
  const unsent = useStore(useProfileDraft().store, (draft) => draft.unsent);

  return unsent
    .filter((change) => 'field' in change)
    .map(({ field, value }) => {
      const code = profileFieldError(field, value);
      const action = {
        label: t('review.correct'),
        onPress: () => onEdit(field === 'education' ? field : 'personal'),
      };
      return (
        code && (
          <Notice
            key={field}
            tone="warning"
            title={t('review.unfinished', { name: labels[field] })}
            action={action}
          >
            {errorText(code, language)}
          </Notice>
        )
      );
    });
}

export function ReviewStep(props: StepProps): ReactNode {
  const { t } = useTranslation('profile');
  const { describe } = useMessages();
  const navigation = useScreenNavigation();
  const submit = useSubmitProfile();
  const { profile } = props;
  const open = (step: ProfileStep): void => navigation.navigate('ProfileStep', { step });

  const unanswered = unansweredStatements(profile.answers);
  const count = unanswered.length;
  const numbers = unanswered
    .slice(0, MOST_ASKED_HERE)
    .map((place) => place + 1)
    .join(', ');
  // A few skipped statements are asked right here, and stay in sight once they are answered.
  const [askedHere] = useState(count <= MOST_ASKED_HERE ? unanswered : []);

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
      <UnfinishedFields onEdit={open} />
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
          {count > MOST_ASKED_HERE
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
