import {
  type CandidateState,
  type CandidateSummary,
  profileName,
  TRAITS,
  type Traits,
} from '@batente/domain';
import { Icon, type IconName, type Tone, useTheme } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Card } from '../../components/layouts/Card';
import { Row } from '../../components/layouts/Row';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { useIsWide } from '../../components/profiles/Columns';
import { Meter } from '../../components/profiles/Meter';
import { StageChip } from '../../components/profiles/StageChip';
import { Quiet } from '../../components/Quiet';
import { StatusChip } from '../../components/StatusChip';
import { useProfileWords } from '../../hooks/profiles';

const STATE_LOOKS: Record<CandidateState, { icon: IconName; tone: Tone }> = {
  invited: { icon: 'progress-clock', tone: 'neutral' },
  started: { icon: 'progress-pencil', tone: 'warning' },
  complete: { icon: 'check-circle-outline', tone: 'success' },
  hired: { icon: 'briefcase-check-outline', tone: 'info' },
  archived: { icon: 'archive-outline', tone: 'neutral' },
};

/** "Hired" is left out where an application already says it, and for someone who has since left. */
export const shownState = ({
  state,
  formerEmployee,
  applications,
}: CandidateSummary): CandidateState | null =>
  state === 'hired' && (formerEmployee || applications.length > 0) ? null : state;

export function ProfileStatus({ candidate }: { candidate: CandidateSummary }): ReactNode {
  const { t } = useTranslation('candidates');
  const { completion, formerEmployee } = candidate;
  const state = shownState(candidate);
  return (
    <Row>
      {formerEmployee && (
        <StatusChip icon="account-clock-outline" tone="info">
          {t('formerEmployee')}
        </StatusChip>
      )}
      {state && <StatusChip {...STATE_LOOKS[state]}>{t(`states.${state}`)}</StatusChip>}
      <Quiet>{t('filledIn', { completion })}</Quiet>
    </Row>
  );
}

function Scores({ traits }: { traits: Traits }): ReactNode {
  const { t } = useTranslation('candidates');
  const { colors } = useTheme();
  const names = useProfileWords().traits;
  const hasRoom = useIsWide();
  return (
    <View style={styles.scores}>
      {TRAITS.map((trait) => (
        <View
          key={trait}
          role="img"
          aria-label={`${names[trait]} ${traits[trait].toFixed()}`}
          style={styles.score}
        >
          <Text variant="bodySmall" numberOfLines={1} style={{ color: colors.onSurfaceVariant }}>
            {hasRoom ? names[trait] : t(`shortTraits.${trait}`)}
          </Text>
          <Text variant="titleSmall">{traits[trait].toFixed()}</Text>
          <Meter value={traits[trait]} height={4} />
        </View>
      ))}
    </View>
  );
}

interface Props {
  candidate: CandidateSummary;
  onPress(): void;
}

export function CandidateCard({ candidate, onPress }: Props): ReactNode {
  return (
    <Card onPress={onPress}>
      <ItemHeading title={profileName(candidate)} subtitle={candidate.name && candidate.email}>
        <Icon name="chevron-right" size={24} />
      </ItemHeading>
      {candidate.applications.map((application) => (
        <Row key={application.id} style={{ justifyContent: 'space-between' }}>
          <Text variant="labelLarge" style={{ flexShrink: 1 }}>
            {application.title}
          </Text>
          <StageChip application={application} />
        </Row>
      ))}
      <ProfileStatus candidate={candidate} />
      {candidate.traits && <Scores traits={candidate.traits} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  scores: { flexDirection: 'row', gap: 10 },
  score: { flex: 1, gap: 2 },
});
