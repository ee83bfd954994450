import { Button, TextInput } from '@batente/ui';
import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useClockTexts } from './texts';

/** Half a CPF must not stay on a shared screen. */
const KEPT_UNTOUCHED_MS = 20_000;

/** A USB reader, which types a badge's code and Enter, works through this field too. */
export function NumberForm({
  hasLetters,
  onTyped,
}: {
  hasLetters: boolean;
  onTyped(text: string): void;
}): ReactNode {
  const words = useClockTexts();
  const [{ text, error }, setField] = useState<{ text: string; error?: string }>({ text: '' });
  useEffect(() => {
    const timer = setTimeout(() => setField({ text: '' }), KEPT_UNTOUCHED_MS);
    return () => clearTimeout(timer);
  }, [text, error]);

  function submit(): void {
    if (!text.trim()) return setField({ text: '', error: words.numberMissing });
    Keyboard.dismiss();
    onTyped(text);
  }
  return (
    <View style={{ gap: 12 }}>
      <TextInput
        label={words.number}
        hint={words.orType}
        value={text}
        error={error}
        onChangeText={(typed) => setField({ text: typed })}
        onSubmitEditing={submit}
        inputMode={hasLetters ? 'text' : 'numeric'}
        enterKeyHint="go"
        maxLength={60}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Button onPress={submit}>{words.next}</Button>
    </View>
  );
}
