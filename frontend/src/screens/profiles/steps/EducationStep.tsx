import { EDUCATION_LEVELS } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../../components/forms/Chips';
import { Fieldset } from '../../../components/layouts/Fieldset';
import { useProfileDraft, useProfileWords } from '../../../hooks/profiles';
import { StepPage, type StepProps } from '../StepPage';
import { DraftField } from './DraftField';

export function EducationStep(props: StepProps): ReactNode {
  const { t } = useTranslation('profile');
  const words = useProfileWords();
  const draft = useProfileDraft();
  return (
    <StepPage {...props} intro={t('education.intro')}>
      <Fieldset legend={t('education.level')}>
        <ChoiceChips<string>
          hideLabel
          label={t('education.level')}
          value={props.profile.educationLevel ?? ''}
          onChange={(value) => draft.change({ field: 'educationLevel', value })}
          options={EDUCATION_LEVELS.map((value) => ({ value, label: words.educationLevels[value] }))}
        />
      </Fieldset>
      <Fieldset legend={t('education.studies')}>
        <DraftField
          profile={props.profile}
          field="education"
          label={t('education.courses')}
          hint={t('education.coursesHint')}
          multiline
        />
      </Fieldset>
    </StepPage>
  );
}
