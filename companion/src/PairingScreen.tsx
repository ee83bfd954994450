import { createResender } from '@batente/client';
import { ApiError, type ErrorCode, errorText, pairingRequest } from '@batente/domain';
import { Button, Notice, TextInput, type TextInputProps, WelcomeLayout } from '@batente/ui';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactNode, use, useState } from 'react';
import { Text } from 'react-native-paper';
import { countUnsentPunches } from './clock/shared-clock';
import { useClockTexts } from './clock/texts';
import type { Services } from './services';
import { LanguageContext, useTexts } from './texts';
import { useNewVersion } from './use-new-version';

interface Props {
  services: Services;
  /** Why the last pairing ended. */
  revokedFor: ErrorCode | undefined;
  onPaired(token: string): void;
  children: ReactNode;
}

export function PairingScreen({ services, revokedFor, onPaired, children }: Props): ReactNode {
  const language = use(LanguageContext);
  const words = useTexts();
  const { waiting } = useClockTexts();
  useNewVersion(services, true);
  const { data: unsentPunches = 0 } = useQuery({
    queryKey: ['unsentPunches'],
    queryFn: () => countUnsentPunches(services.encryptedStorage),
  });
  const [typed, setTyped] = useState({});
  const values = { code: '', name: words.suggestedName, ...typed };

  const [send] = useState(() => createResender(services.newKey));
  const pairing = useMutation({
    async mutationFn() {
      const { data: body, error } = pairingRequest.safeParse(values);
      if (body)
        return send(body.code, (options) => services.createApi(null).pairCompanion({ body }, options));
      // Reversed, so that a field's first fault is the one that stays.
      const faults = error.issues.map(({ path, message }) => [path[0], message]).reverse();
      throw new ApiError('invalid_request', Object.fromEntries(faults));
    },
    onSuccess: ({ token }) => onPaired(token),
  });
  const refusal =
    pairing.error && (pairing.error instanceof ApiError ? pairing.error : new ApiError('unexpected'));
  const submit = (): void => void (pairing.isPending || pairing.mutate());

  function field(name: keyof typeof values): TextInputProps {
    const fault = refusal?.fields?.[name];
    return {
      label: words[name],
      value: values[name],
      error: fault && errorText(fault, language),
      onSubmitEditing: submit,
      onChangeText(text) {
        setTyped({ ...typed, [name]: text });
        if (fault) pairing.reset();
      },
    };
  }

  return (
    <WelcomeLayout tagline={words.tagline} icon="qrcode" title={words.pairTitle}>
      {revokedFor && <Notice tone="warning">{errorText(revokedFor, language)}</Notice>}
      {unsentPunches > 0 && (
        <Notice tone="warning" title={waiting(unsentPunches)}>
          {words.pairToSend}
        </Notice>
      )}
      <Text variant="bodyMedium" style={{ textAlign: 'center' }}>
        {words.pairIntro}
      </Text>
      <TextInput {...field('code')} autoCapitalize="characters" autoComplete="off" autoCorrect={false} />
      <TextInput {...field('name')} hint={words.nameHint} />
      {refusal && !refusal.fields && <Notice tone="error">{errorText(refusal.code, language)}</Notice>}
      <Button busy={pairing.isPending} onPress={submit}>
        {words.pair}
      </Button>
      {children}
    </WelcomeLayout>
  );
}
