import { answerCount, carelessnessNote, interviewGuide, type Profile, type Traits } from '@batente/domain';
import { Notice, useTheme } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Card } from '../../components/layouts/Card';
import { Page } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { Analysis } from '../../components/profiles/Analysis';
import { ProfileSections } from '../../components/profiles/ProfileSections';
import { Tabs } from '../../components/profiles/Tabs';
import { Quiet } from '../../components/Quiet';
import { useProfile, useProfileWords } from '../../hooks/profiles';
import { useLanguage } from '../../i18n/formats';
import type { ScreenProps } from '../../navigation/screen';
import { useAccount } from '../../runtime/contexts';
import { ActionsCard } from './ActionsCard';
import { ApplicationsCard } from './ApplicationsCard';
import { NotesCard } from './NotesCard';
import { ProfileHeader } from './ProfileHeader';

// The notes stand below every view, so that one can be written while reading. Their own view shows only them.
const VIEWS = ['analysis', 'profile', 'interview', 'notes'] as const;

function InterviewCard({ traits }: { traits: Traits }): ReactNode {
  const { t } = useTranslation('candidates');
  const { colors } = useTheme();
  return (
    <Card title={useProfileWords().interview}>
      <Quiet>{t('interviewHint')}</Quiet>
      {interviewGuide(traits, useLanguage()).map(({ topic, questions }) => (
        <View key={topic} style={styles.topic}>
          <Text role="heading" aria-level={3} variant="titleSmall" style={{ color: colors.primary }}>
            {topic}
          </Text>
          {questions.map((question) => (
            <View key={question} style={[styles.question, { borderColor: colors.outlineVariant }]}>
              <Text variant="bodyLarge" selectable>
                {question}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

function WithResult({ profile, traits }: { profile: Profile; traits: Traits }): ReactNode {
  const { t } = useTranslation('candidates');
  const [view, setView] = useState<(typeof VIEWS)[number]>('analysis');
  const isOwn = useAccount().person.id === profile.personId;
  const views = VIEWS.filter((each) => each !== 'notes' || !isOwn);
  const careless = carelessnessNote(profile.answers, useLanguage());
  return (
    <>
      {careless && (
        <Notice tone="warning" title={careless.title}>
          {careless.text}
        </Notice>
      )}
      <Tabs
        value={view}
        onChange={setView}
        options={views.map((value) => ({ value, label: t(`views.${value}`) }))}
      />
      {view === 'analysis' && <Analysis traits={traits} />}
      {view === 'profile' && <ProfileSections profile={profile} />}
      {view === 'interview' && <InterviewCard traits={traits} />}
    </>
  );
}

function WithoutResult({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation('candidates');
  if (profile.state === 'invited')
    return <Notice title={t('notStarted.title')}>{t('notStarted.text')}</Notice>;
  return (
    <>
      <Notice title={t('noResult.title')}>{t('noResult.text', answerCount(profile.answers))}</Notice>
      <ProfileSections profile={profile} />
    </>
  );
}

/** HR's view of a candidate or an employee. */
export function PersonProfileScreen({ route }: ScreenProps<'PersonProfile'>): ReactNode {
  const { personId } = route.params;
  const isOwn = useAccount().person.id === personId;
  return (
    <Page>
      <QueryView query={useProfile(personId)}>
        {(profile) => (
          <>
            <ProfileHeader profile={profile} />
            <ApplicationsCard profile={profile} />
            {profile.traits ? (
              <WithResult profile={profile} traits={profile.traits} />
            ) : (
              <WithoutResult profile={profile} />
            )}
            {profile.state === 'invited' && <ActionsCard profile={profile} />}
            {!isOwn && <NotesCard personId={personId} />}
            {profile.state !== 'invited' && <ActionsCard profile={profile} />}
          </>
        )}
      </QueryView>
    </Page>
  );
}

const styles = StyleSheet.create({
  topic: { gap: 8, marginTop: 6 },
  question: { paddingLeft: 12, borderLeftWidth: 3 },
});
