import { BRAZILIAN_STATES, formatPhone, readPhone } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { maskOf, masks } from '../../../components/forms/masks';
import { Select } from '../../../components/forms/Select';
import { Fieldset } from '../../../components/layouts/Fieldset';
import { Fact } from '../../../components/lists/Fact';
import { useProfileDraft, useProfileWords } from '../../../hooks/profiles';
import { StepPage, type StepProps } from '../StepPage';
import { DraftField } from './DraftField';

const mobileMask = maskOf('(99) 99999-9999');

/** A number that starts with a country code or a 0 is left alone until it is whole. */
function phoneMask(text: string): string {
  const phone = readPhone(text);
  if (phone) return formatPhone(phone);
  return /^\W*[+0]/.test(text) ? text : mobileMask(text);
}

export function PersonalStep(props: StepProps): ReactNode {
  const { t } = useTranslation('profile');
  const labels = useProfileWords().fields;
  const draft = useProfileDraft();
  const { profile } = props;
  const isStaff = profile.role !== 'candidate';
  return (
    <StepPage {...props} intro={t('personal.intro')}>
      <Fieldset legend={t('personal.identity')}>
        <DraftField
          profile={profile}
          field="name"
          label={labels.name}
          readOnly={isStaff}
          autoCapitalize="words"
          autoComplete="name"
        />
        <DraftField
          profile={profile}
          field="socialName"
          label={labels.socialName}
          hint={t('personal.socialNameHint')}
          autoCapitalize="words"
        />
        {(!isStaff || profile.cpf) && (
          <DraftField
            profile={profile}
            field="cpf"
            label={labels.cpf}
            readOnly={isStaff}
            mask={masks.cpf}
            inputMode="numeric"
          />
        )}
        {isStaff && <Fact icon="lock-outline">{t('personal.fixed')}</Fact>}
      </Fieldset>
      <Fieldset legend={t('personal.contact')}>
        <DraftField
          profile={profile}
          field="phone"
          label={labels.phone}
          mask={phoneMask}
          inputMode="tel"
          autoComplete="tel"
        />
        <DraftField profile={profile} field="city" label={labels.city} autoCapitalize="words" />
        <Select
          label={t('personal.state')}
          value={profile.stateCode ?? ''}
          onChange={(value) => draft.change({ field: 'stateCode', value })}
          options={BRAZILIAN_STATES.map(({ code, name }) => ({ value: code, label: name }))}
        />
      </Fieldset>
    </StepPage>
  );
}
