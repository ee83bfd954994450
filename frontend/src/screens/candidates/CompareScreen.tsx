import { describeJob, jobsInOrder, type Profile, profileName, readTraits, TRAITS } from '@batente/domain';
import { Notice, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider, Text } from 'react-native-paper';
import { Card } from '../../components/layouts/Card';
import { EmptyState } from '../../components/layouts/EmptyState';
import { Page } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { Row } from '../../components/layouts/Row';
import { Fact } from '../../components/lists/Fact';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { Columns } from '../../components/profiles/Columns';
import { ScoreBar } from '../../components/profiles/ScoreBar';
import { LineSample, type Series, TraitChart } from '../../components/profiles/TraitChart';
import { Quiet } from '../../components/Quiet';
import { useProfiles, useProfileWords } from '../../hooks/profiles';
import { useLanguage } from '../../i18n/formats';
import { type ScreenProps, useScreenNavigation } from '../../navigation/screen';

export const MAX_COMPARED = 3;

function Background({ profile }: { profile: Profile }): ReactNode {
  const language = useLanguage();
  const words = useProfileWords();
  const navigation = useScreenNavigation();
  const { personId, position, city, educationLevel, skills } = profile;
  const [latestJob] = jobsInOrder(profile.experience);
  return (
    <Card onPress={() => navigation.navigate('PersonProfile', { personId })} style={{ flexGrow: 1 }}>
      <ItemHeading title={profileName(profile)} subtitle={position} />
      {city && <Fact icon="map-marker-outline">{city}</Fact>}
      {educationLevel && <Fact icon="school-outline">{words.educationLevels[educationLevel]}</Fact>}
      {latestJob && <Fact icon="briefcase-outline">{describeJob(latestJob, language).title}</Fact>}
      {skills.length > 0 && <Fact icon="star-outline">{skills.join(', ')}</Fact>}
    </Card>
  );
}

function Comparison({ profiles }: { profiles: Profile[] }): ReactNode {
  const { t } = useTranslation('candidates');
  const { colors, tones } = useTheme();
  const language = useLanguage();
  const words = useProfileWords();
  const lines = [
    { color: colors.primary },
    { color: tones.warning.ink, dashes: '7 6' },
    { color: tones.success.ink, dashes: '0.5 5' },
  ];
  const series = lines.flatMap((line, index): Series[] => {
    const profile = profiles[index];
    return profile?.traits ? [{ ...line, name: profileName(profile), traits: profile.traits }] : [];
  });

  if (series.length === 0)
    return <EmptyState icon="chart-arc" title={t('noResult.title')} text={t('compare.choose')} />;
  return (
    <>
      <Card title={words.workStyle}>
        <TraitChart series={series} />
        <Row style={{ justifyContent: 'center', columnGap: 20 }}>
          {series.map((each) => (
            <Row key={each.color} style={{ flexWrap: 'nowrap', maxWidth: '100%' }}>
              <LineSample series={each} />
              <Text variant="labelLarge" style={{ flexShrink: 1 }}>
                {each.name}
              </Text>
            </Row>
          ))}
        </Row>
        <Divider />
        <Fact icon="information-outline">{words.disclaimer}</Fact>
      </Card>
      {TRAITS.map((trait, index) => (
        <Card key={trait} title={words.traits[trait]}>
          <Columns minWidth={210} align="flex-end">
            {series.map(({ name, traits, color }) => (
              <View key={color} style={{ gap: 4 }}>
                <ScoreBar label={name} score={traits[trait]} color={color} />
                <Quiet>{readTraits(traits, language)[index]?.headline}</Quiet>
              </View>
            ))}
          </Columns>
        </Card>
      ))}
      <Columns minWidth={220}>
        {profiles.map((profile) => (
          <Background key={profile.personId} profile={profile} />
        ))}
      </Columns>
    </>
  );
}

export function CompareScreen({ route }: ScreenProps<'CompareCandidates'>): ReactNode {
  const { t } = useTranslation('candidates');
  const ids = [...new Set(route.params.ids.split(','))].slice(0, MAX_COMPARED);
  return (
    <Page>
      <QueryView query={useProfiles(ids)}>
        {(profiles) => (
          <>
            {profiles.length < ids.length && (
              <Notice tone="neutral">{t('compare.gone', { count: ids.length - profiles.length })}</Notice>
            )}
            <Comparison profiles={profiles} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
