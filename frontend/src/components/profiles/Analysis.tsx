import {
  READING_PARTS,
  readTraits,
  summarizeTraits,
  type Trait,
  type TraitReading,
  type Traits,
} from '@batente/domain';
import { Icon, type IconName, type Tone, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider, Text } from 'react-native-paper';
import { useProfileWords } from '../../hooks/profiles';
import { useLanguage } from '../../i18n/formats';
import { Card } from '../layouts/Card';
import { Row } from '../layouts/Row';
import { Fact } from '../lists/Fact';
import { ItemHeading } from '../lists/ItemHeading';
import { Quiet } from '../Quiet';
import { Columns } from './Columns';
import { ScoreBar } from './ScoreBar';
import { TraitChart } from './TraitChart';

const TRAIT_ICONS: Record<Trait, IconName> = {
  openness: 'lightbulb-on-outline',
  conscientiousness: 'clipboard-check-outline',
  extraversion: 'forum-outline',
  agreeableness: 'handshake-outline',
  stability: 'scale-balance',
};

const PART_LOOKS: Record<(typeof READING_PARTS)[number], { icon: IconName; tone: Tone }> = {
  strengths: { icon: 'star-outline', tone: 'success' },
  watch: { icon: 'eye-outline', tone: 'warning' },
  thrives: { icon: 'sprout-outline', tone: 'info' },
};

function ReadingCard({ reading }: { reading: TraitReading }): ReactNode {
  const { colors, tones } = useTheme();
  const words = useProfileWords();
  return (
    <Card>
      <ItemHeading icon={TRAIT_ICONS[reading.trait]} title={reading.name} subtitle={reading.headline}>
        <Text variant="headlineSmall" style={{ color: colors.primary }}>
          {reading.score.toFixed()}
        </Text>
      </ItemHeading>
      <Text variant="bodyLarge">{reading.atWork}</Text>
      <Divider />
      <Columns minWidth={210}>
        {READING_PARTS.map((part) => {
          const { ink } = tones[PART_LOOKS[part].tone];
          return (
            <View key={part} style={{ gap: 2 }}>
              <Row style={{ gap: 6 }}>
                <Icon name={PART_LOOKS[part].icon} size={18} color={ink} />
                <Text variant="titleSmall" style={{ color: ink }}>
                  {words.reading[part]}
                </Text>
              </Row>
              <Quiet>{reading[part]}</Quiet>
            </View>
          );
        })}
      </Columns>
    </Card>
  );
}

/** A result as both its owner and HR see it. */
export function Analysis({ traits }: { traits: Traits }): ReactNode {
  const { colors } = useTheme();
  const language = useLanguage();
  const words = useProfileWords();
  const readings = readTraits(traits, language);
  return (
    <>
      <Card title={words.workStyle}>
        <Text variant="bodyLarge">{summarizeTraits(traits, language)}</Text>
        <Columns minWidth={300} align="center">
          <TraitChart series={[{ name: words.workStyle, traits, color: colors.primary }]} />
          <View style={{ gap: 12, paddingBottom: 6 }}>
            {readings.map(({ trait, name, score }) => (
              <ScoreBar key={trait} label={name} score={score} />
            ))}
          </View>
        </Columns>
        <Divider />
        <Fact icon="information-outline">{words.disclaimer}</Fact>
      </Card>
      {readings.map((reading) => (
        <ReadingCard key={reading.trait} reading={reading} />
      ))}
    </>
  );
}
