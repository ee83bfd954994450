import type { KeyboardEvent, ReactNode } from 'react';
import type { Control, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateField, TextField } from '../../components/forms/fields';

interface Props<Values extends { ocrFields: object }, Output> {
  control: Control<Values, unknown, Output>;
  validityDays: number | null;
  /** A browser's date input has no value until it is complete, so a half-typed date is known only by its keys. */
  onDateTyped?(name: string): void;
}

/** The number and dates of a form that has `ocrFields`. */
export function DocumentFieldInputs<Values extends { ocrFields: object }, Output>({
  control,
  validityDays,
  onDateTyped,
}: Props<Values, Output>): ReactNode {
  const { t } = useTranslation('documents');
  const pathOf = (name: string): Path<Values> => `ocrFields.${name}` as Path<Values>;
  const hints = {
    issuedOn: undefined,
    expiresOn: validityDays ? t('send.validityHint', { count: validityDays }) : t('send.noValidityHint'),
  };
  const watchKeys = (name: string): object => ({
    onKeyDown: ({ key }: KeyboardEvent) => /^\d$/.test(key) && onDateTyped?.(name),
  });
  return (
    <>
      <TextField
        control={control}
        name={pathOf('number')}
        label={t('fields.number')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {(['issuedOn', 'expiresOn'] as const).map((name) => (
        <View key={name} {...watchKeys(name)}>
          <DateField control={control} name={pathOf(name)} label={t(`fields.${name}`)} hint={hints[name]} />
        </View>
      ))}
    </>
  );
}
