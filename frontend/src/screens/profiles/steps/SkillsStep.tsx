import { LANGUAGE_LEVELS, skillName, spokenLanguage } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Select } from '../../../components/forms/Select';
import { Fieldset } from '../../../components/layouts/Fieldset';
import { useProfileDraft, useProfileWords } from '../../../hooks/profiles';
import { StepPage, type StepProps } from '../StepPage';
import { NamePicker } from './NamePicker';

export function SkillsStep(props: StepProps): ReactNode {
  const { t } = useTranslation('profile');
  const { fields, languageLevels } = useProfileWords();
  const draft = useProfileDraft();
  const { skills, languages } = props.profile;
  const commonLanguages = t('skills.commonLanguages').split(', ');
  const likelyLevel = (name: string): string => (name === commonLanguages[0] ? 'fluent' : 'basic');

  function setLanguage(name: string, level: string | null): void {
    draft.change({
      list: 'languages',
      key: name,
      value: level ? spokenLanguage.parse({ name, level }) : null,
    });
  }
  return (
    <StepPage {...props} intro={t('skills.intro')}>
      <Fieldset legend={fields.skills}>
        <NamePicker
          list="skills"
          inputLabel={t('skills.otherSkills')}
          hint={t('skills.otherSkillsHint')}
          chosen={skills}
          suggestions={t('skills.commonSkills').split(', ')}
          rule={skillName}
          onToggle={(name, chosen) =>
            draft.change({ list: 'skills', key: name, value: chosen ? name : null })
          }
        />
      </Fieldset>
      <Fieldset legend={fields.languages}>
        <NamePicker
          list="languages"
          inputLabel={t('skills.otherLanguage')}
          chosen={languages.map(({ name }) => name)}
          suggestions={commonLanguages}
          rule={spokenLanguage.shape.name}
          onToggle={(name, chosen) => setLanguage(name, chosen ? likelyLevel(name) : null)}
        />
        {languages.map(({ name, level }) => (
          <Select
            key={name}
            label={t('skills.levelOf', { name })}
            value={level}
            onChange={(chosen) => setLanguage(name, chosen)}
            options={LANGUAGE_LEVELS.map((value) => ({ value, label: languageLevels[value] }))}
          />
        ))}
      </Fieldset>
    </StepPage>
  );
}
