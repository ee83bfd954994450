import { PROFILE_STEPS, type ProfileStep } from '@batente/domain';
import { type ComponentType, type ReactNode, useEffect } from 'react';
import { Page } from '../../components/layouts/Page';
import { Loading, QueryView } from '../../components/layouts/QueryView';
import { useMyProfile } from '../../hooks/profiles';
import type { ScreenProps } from '../../navigation/screen';
import type { StepProps } from './StepPage';
import { EducationStep } from './steps/EducationStep';
import { ExperienceStep } from './steps/ExperienceStep';
import { PersonalStep } from './steps/PersonalStep';
import { QuestionnaireStep } from './steps/QuestionnaireStep';
import { ReviewStep } from './steps/ReviewStep';
import { SkillsStep } from './steps/SkillsStep';

const STEP_VIEWS: Record<ProfileStep, ComponentType<StepProps>> = {
  personal: PersonalStep,
  education: EducationStep,
  experience: ExperienceStep,
  skills: SkillsStep,
  questionnaire: QuestionnaireStep,
  review: ReviewStep,
};

const STEPS_AFTER_SUBMITTING = PROFILE_STEPS.slice(0, PROFILE_STEPS.indexOf('questionnaire'));

export function ProfileStepScreen({ navigation, route }: ScreenProps<'ProfileStep'>): ReactNode {
  const { step } = route.params;
  const query = useMyProfile();
  const profile = query.data;
  const steps = profile?.completedAt ? STEPS_AFTER_SUBMITTING : PROFILE_STEPS;

  // Submitting, here or on another device, leads to the result. An unread notice comes before any step.
  const isClosed = profile && !(steps.includes(step) && (profile.noticeAccepted || profile.completedAt));
  const mustLeave = isClosed && !query.isFetching;
  useEffect(() => {
    if (mustLeave) navigation.popTo('MyProfile');
  }, [mustLeave, navigation]);

  function move(by: number): void {
    const next = steps[steps.indexOf(step) + by];
    if (next) navigation.setParams({ step: next });
    else navigation.popTo('MyProfile');
  }

  if (!profile || isClosed) {
    return (
      <Page>
        <QueryView query={query}>{() => <Loading />}</QueryView>
      </Page>
    );
  }
  const Step = STEP_VIEWS[step];
  return <Step profile={profile} step={step} steps={steps} onMove={move} />;
}
