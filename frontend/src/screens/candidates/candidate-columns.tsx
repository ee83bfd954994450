import { type Application, type CandidateSummary, profileName, TRAITS, wallClock } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StageChip } from '../../components/profiles/StageChip';
import { CellText } from '../../components/tables/cells';
import type { Column } from '../../components/tables/columns';
import { useAccount } from '../../runtime/contexts';
import { shownState } from './CandidateCard';

/** One line for each application, level with the same application's line in the next column. */
function Lines({
  applications,
  children,
}: {
  applications: Application[];
  children(each: Application): ReactNode;
}): ReactNode {
  return (
    <View style={styles.lines}>
      {applications.map((application) => (
        <View key={application.id} style={styles.line}>
          {children(application)}
        </View>
      ))}
    </View>
  );
}

export function useCandidateColumns(openingId: string | undefined): Column<CandidateSummary>[] {
  const { t } = useTranslation(['candidates', 'hiring']);
  const { timezone } = useAccount().company;
  const shown = ({ applications }: CandidateSummary): Application[] =>
    applications.filter((application) => !openingId || application.openingId === openingId);

  const openings: Column<CandidateSummary> = {
    key: 'opening',
    title: t('hiring:one'),
    width: 160,
    grow: 2,
    value: (candidate) =>
      shown(candidate)
        .map(({ title }) => title)
        .join('; '),
    render: (candidate) => (
      <Lines applications={shown(candidate)}>{({ title }) => <CellText>{title}</CellText>}</Lines>
    ),
  };
  return [
    {
      key: 'name',
      title: t('name'),
      width: 170,
      grow: 3,
      value: profileName,
      render: (candidate) =>
        candidate.formerEmployee
          ? t('formerEmployeeName', { name: profileName(candidate) })
          : profileName(candidate),
    },
    ...(openingId ? [] : [openings]),
    {
      key: 'stage',
      title: t('hiring:stage'),
      width: 148,
      value: (candidate) =>
        shown(candidate)
          .map(({ stage }) => t(`hiring:stages.${stage}`))
          .join('; '),
      render: (candidate) => (
        <Lines applications={shown(candidate)}>
          {(application) => <StageChip application={application} />}
        </Lines>
      ),
    },
    {
      key: 'completion',
      title: t('profile'),
      width: 140,
      value(candidate) {
        const state = shownState(candidate);
        return [state && t(`states.${state}`), state !== 'invited' && `${candidate.completion}%`]
          .filter(Boolean)
          .join(' · ');
      },
    },
    // They have no `value`, so nobody can be sorted by a score, here or in an exported file.
    ...TRAITS.map((trait): Column<CandidateSummary> => ({
      key: trait,
      title: t(`shortTraits.${trait}`),
      width: 60,
      alignRight: true,
      render: ({ traits }) => traits?.[trait].toFixed() ?? '',
    })),
    {
      key: 'date',
      title: t('appliedOn'),
      width: 110,
      alignRight: true,
      optional: true,
      value: ({ appliedAt }) => ({ date: wallClock(timezone, appliedAt).date }),
    },
    { key: 'email', title: t('email'), width: 230, grow: 2, optional: true, value: ({ email }) => email },
  ];
}

const styles = StyleSheet.create({
  lines: { flex: 1, alignSelf: 'stretch', paddingVertical: 3 },
  line: { flexGrow: 1, minHeight: 30, flexDirection: 'row', alignItems: 'center' },
});
