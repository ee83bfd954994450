import { errorText, type Profile, profileFieldError } from '@batente/domain';
import { TextInput, type TextInputProps } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import type { Mask } from '../../../components/forms/masks';
import { useProfileDraft, useTyped } from '../../../hooks/profiles';
import { useLanguage } from '../../../i18n/formats';

interface Props extends TextInputProps {
  profile: Profile;
  field: 'name' | 'socialName' | 'phone' | 'cpf' | 'city' | 'education';
  mask?: Mask;
}

/** A text that saves itself. While it is not valid it stays on the device, and says why once it is left. */
export function DraftField({ profile, field, mask = String, ...input }: Props): ReactNode {
  const language = useLanguage();
  const draft = useProfileDraft();
  const unsent = useTyped<string>(field);
  // The server trims what it saves, which must not take away a space that has just been typed.
  const [typing, setTyping] = useState<string | null>(null);
  const code = unsent !== undefined && typing === null ? profileFieldError(field, unsent) : undefined;

  function type(text: string): void {
    const value = mask(text);
    setTyping(value);
    draft.change({ field, value });
  }
  return (
    <TextInput
      value={typing ?? mask(unsent ?? profile[field] ?? '')}
      onChangeText={type}
      onBlur={() => setTyping(null)}
      error={code && errorText(code, language)}
      {...input}
    />
  );
}
