import { errorText, foldForSearch, PROFILE_LIST_LIMITS } from '@batente/domain';
import { TextInput, useTheme } from '@batente/ui';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';
import { CheckChips } from '../../../components/forms/Chips';
import { IconButton } from '../../../components/IconButton';
import { useProfileDraft, useProfileWords, useTyped } from '../../../hooks/profiles';
import { useLanguage } from '../../../i18n/formats';

interface Props {
  list: 'skills' | 'languages';
  inputLabel: string;
  hint?: string;
  chosen: string[];
  suggestions: string[];
  rule: z.ZodString;
  onToggle(name: string, chosen: boolean): void;
}

const holds = (names: string[], name: string): boolean =>
  names.some((each) => foldForSearch(each) === foldForSearch(name));

/** Suggestions to tap, and a field for any others, one at a time or as a pasted list. */
export function NamePicker({
  list,
  inputLabel,
  hint,
  chosen,
  suggestions,
  rule,
  onToggle,
}: Props): ReactNode {
  const { t } = useTranslation('profile');
  const { colors } = useTheme();
  const language = useLanguage();
  const words = useProfileWords();
  const draft = useProfileDraft();
  const typed = useTyped<string>(list) ?? '';
  const [refusal, setRefusal] = useState<string>();
  // A suggestion keeps its place once it is chosen, in the person's own spelling.
  const options = new Set([
    ...suggestions.map((name) => chosen.find((each) => holds([each], name)) ?? name),
    ...chosen,
  ]);

  function add(texts: string[]): boolean {
    const { data = [], error } = rule.array().safeParse(texts);
    const names = data.filter((name) => !holds(chosen, name));
    const isOver = chosen.length + names.length > PROFILE_LIST_LIMITS[list];
    const code = isOver ? 'profile_list_full' : error?.issues[0]?.message;
    setRefusal(code);
    if (!code) names.forEach((name) => onToggle(name, true));
    return !code;
  }

  function setTyped(value: string): void {
    if (value) draft.change({ adding: list, value });
    else void draft.discard(list);
  }

  function addTyped(): void {
    if (add(typed.split(/[,;•·\t\n]/).filter((text) => text.trim()))) setTyped('');
  }

  function choose(names: string[]): void {
    const dropped = chosen.find((name) => !names.includes(name));
    if (dropped) onToggle(dropped, false);
    else add(names);
  }

  // What was typed counts even if the person goes on without adding it.
  const addOnLeaving = useEffectEvent(addTyped);
  useEffect(() => () => addOnLeaving(), []);

  return (
    <>
      <CheckChips
        hideLabel
        label={words.fields[list]}
        value={chosen}
        onChange={choose}
        options={[...options].map((value) => ({ value, label: value }))}
      />
      <View style={{ flexDirection: 'row', gap: 4 }}>
        <TextInput
          label={inputLabel}
          hint={hint}
          error={refusal && errorText(refusal, language)}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={addTyped}
          blurOnSubmit={false}
          style={{ flex: 1 }}
        />
        <View style={{ paddingTop: 9 }}>
          <IconButton
            icon="plus-circle"
            color={colors.primary}
            label={t('addNamed', { name: inputLabel })}
            onPress={addTyped}
          />
        </View>
      </View>
    </>
  );
}
