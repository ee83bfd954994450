import { answerCount, type Profile, type ProfileStep } from '@batente/domain';
import { Button, type IconName, type Tone, useTheme } from '@batente/ui';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { column, Page } from '../../components/layouts/Page';
import { Row } from '../../components/layouts/Row';
import { Meter } from '../../components/profiles/Meter';
import { StatusChip } from '../../components/StatusChip';
import { useProfileDraft, useProfileWords, useUnfinishedFields } from '../../hooks/profiles';
import { type SaveState, saveStateOf } from '../../stores/profile-draft';

export interface StepProps {
  profile: Profile;
  step: ProfileStep;
  steps: readonly ProfileStep[];
  onMove(by: -1 | 1): void;
}

interface Props extends StepProps {
  intro?: string;
  /** Takes the place of Next. */
  action?: ReactNode;
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

const SAVE_LOOKS: Record<SaveState, { icon: IconName; tone: Tone }> = {
  saved: { icon: 'cloud-check-outline', tone: 'success' },
  saving: { icon: 'cloud-upload-outline', tone: 'neutral' },
  onDevice: { icon: 'cellphone-check', tone: 'warning' },
  incomplete: { icon: 'progress-pencil', tone: 'neutral' },
  unsaved: { icon: 'alert-circle-outline', tone: 'error' },
};

export function useStepTitles(): Record<ProfileStep, string> {
  const { t } = useTranslation('profile');
  return {
    ...useProfileWords().sections,
    questionnaire: t('questionnaire.title'),
    review: t('review.title'),
  };
}

/** One step, below a strip that keeps the progress and the save state in sight. */
export function StepPage({ profile, step, steps, onMove, intro, action, ref, children }: Props): ReactNode {
  const { t } = useTranslation('profile');
  const { colors } = useTheme();
  const titles = useStepTitles();
  const saveState = useStore(useProfileDraft().store, saveStateOf);
  const unfinished = useUnfinishedFields();
  const place = steps.indexOf(step);
  const count = answerCount(profile.answers);
  const fillOf = (each: ProfileStep): number =>
    100 * (each === 'questionnaire' ? count.answered / count.total : Number(steps.indexOf(each) <= place));

  return (
    <>
      <View
        role="region"
        aria-label={t('progress')}
        style={[styles.strip, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
      >
        <View style={[column, { gap: 8 }]}>
          <Row style={{ justifyContent: 'space-between' }}>
            <Text variant="labelLarge" aria-live="polite">
              {step === 'questionnaire'
                ? t('questionnaire.answered', count)
                : t('stepOf', { number: place + 1, total: steps.length })}
            </Text>
            <StatusChip {...SAVE_LOOKS[saveState]}>
              {t(`saveStates.${saveState}`, { fields: unfinished.map(({ label }) => label).join(', ') })}
            </StatusChip>
          </Row>
          <View style={styles.segments}>
            {steps.map((each) => (
              <View key={each} style={{ flex: each === 'questionnaire' ? 4 : 1 }}>
                <Meter value={fillOf(each)} height={6} />
              </View>
            ))}
          </View>
        </View>
      </View>
      <Page ref={ref} heading={titles[step]} intro={intro}>
        {children}
        <View style={styles.buttons}>
          <Button kind="outlined" onPress={() => onMove(-1)}>
            {t('previous')}
          </Button>
          <View style={{ flex: 1 }}>
            {action ?? (
              <Button onPress={() => onMove(1)}>{t(step === steps.at(-1) ? 'finish' : 'next')}</Button>
            )}
          </View>
        </View>
      </Page>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { paddingTop: 8, paddingBottom: 12, borderBottomWidth: 1 },
  segments: { flexDirection: 'row', gap: 4 },
  buttons: { flexDirection: 'row', gap: 12 },
});
