import {
  answerCount,
  type Profile,
  PROFILE_STEPS,
  type ProfileStep,
  stepOfPart,
  unansweredStatements,
} from '@batente/domain';
import { Button, Icon, type IconName, layout, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { Card } from '../../components/layouts/Card';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { Meter } from '../../components/profiles/Meter';
import { useMissingText } from '../../components/profiles/ProfileSections';
import { Quiet } from '../../components/Quiet';
import { useStepTitles } from './StepPage';

interface Props {
  profile: Profile;
  onOpen(step: ProfileStep): void;
}

const STEP_ICONS: Record<ProfileStep, IconName> = {
  personal: 'account-outline',
  education: 'school-outline',
  experience: 'briefcase-outline',
  skills: 'translate',
  questionnaire: 'format-list-checks',
  review: 'send-outline',
};

/** Someone who has begun the questionnaire goes back to it, and not to a field that they chose to skip. */
function nextStep({ missing: [first], answers, completedAt }: Profile): ProfileStep {
  if (completedAt || answers.length === 0) return first ? stepOfPart(first) : 'personal';
  return unansweredStatements(answers).length > 0 ? 'questionnaire' : 'review';
}

export function ProgressCard({ profile, onOpen }: Props): ReactNode {
  const { t } = useTranslation('profile');
  const { colors } = useTheme();
  return (
    <Card style={{ gap: 12 }}>
      <View style={styles.figure}>
        <Text variant="headlineLarge" style={{ color: colors.primary }}>{`${profile.completion}%`}</Text>
        <Quiet>{t('filledIn')}</Quiet>
      </View>
      <Meter value={profile.completion} />
      <Button onPress={() => onOpen(nextStep(profile))} style={{ marginTop: 4 }}>
        {t('continue')}
      </Button>
    </Card>
  );
}

export function StepList({ profile, onOpen }: Props): ReactNode {
  const { t } = useTranslation('profile');
  const titles = useStepTitles();
  const missingIn = useMissingText(profile);
  const answered = t('questionnaire.answered', answerCount(profile.answers));
  return (
    <Card style={styles.list}>
      {PROFILE_STEPS.map((step) => {
        const missing = missingIn(step);
        return (
          <TouchableRipple key={step} role="button" onPress={() => onOpen(step)} style={styles.step}>
            <ItemHeading
              icon={missing ? STEP_ICONS[step] : 'check'}
              tone={missing ? 'info' : 'success'}
              title={titles[step]}
              subtitle={step === 'questionnaire' ? answered : (missing ?? t('done'))}
            >
              <Icon name="chevron-right" />
            </ItemHeading>
          </TouchableRipple>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  list: { gap: 0, paddingHorizontal: 0, paddingVertical: 8 },
  step: { paddingHorizontal: layout.gap, paddingVertical: 10 },
});
