import {
  type Profile,
  type ProfileEntry,
  profileSections,
  type ProfileStep,
  stepOfPart,
} from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useLanguage } from '../../i18n/formats';
import { IconButton } from '../IconButton';
import { Card } from '../layouts/Card';
import { DetailRow } from '../lists/DetailRow';
import { Fact } from '../lists/Fact';
import { Quiet } from '../Quiet';

/** "Not filled in: phone, CPF", or null for a step that lacks nothing. */
export function useMissingText({ missing }: Profile): (step: ProfileStep) => string | null {
  const { t } = useTranslation('profile');
  return (step) => {
    const parts = missing.filter((part) => stepOfPart(part) === step).map((part) => t(`parts.${part}`));
    return parts.length > 0 ? t('missing', { parts: parts.join(', ') }) : null;
  };
}

export function EntryText({ title, subtitle, text }: ProfileEntry): ReactNode {
  return (
    <View style={styles.entry}>
      {title ? <Text variant="titleSmall">{title}</Text> : null}
      {subtitle ? <Quiet>{subtitle}</Quiet> : null}
      {text ? (
        <Text variant="bodyMedium" selectable>
          {text}
        </Text>
      ) : null}
    </View>
  );
}

export function ProfileSections({
  profile,
  onEdit,
}: {
  profile: Profile;
  onEdit?: (step: ProfileStep) => void;
}): ReactNode {
  const { t } = useTranslation('profile');
  const missingIn = useMissingText(profile);
  return profileSections(profile, useLanguage()).map(({ step, title, facts, entries }) => (
    <Card key={step} title={title}>
      {facts.map((fact) => (
        <DetailRow key={fact.label} {...fact} />
      ))}
      {entries.map((entry, index) => (
        <EntryText key={index} {...entry} />
      ))}
      {missingIn(step) && <Fact icon="progress-pencil">{missingIn(step)}</Fact>}
      {onEdit && (
        <View style={styles.edit}>
          <IconButton
            icon="pencil-outline"
            label={t('editNamed', { name: title })}
            onPress={() => onEdit(step)}
          />
        </View>
      )}
    </Card>
  ));
}

const styles = StyleSheet.create({
  entry: { gap: 2 },
  edit: { position: 'absolute', top: 6, right: 6 },
});
