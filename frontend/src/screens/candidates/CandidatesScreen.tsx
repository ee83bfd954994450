import { CANDIDATE_STATES, STAGES } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceFilter } from '../../components/lists/ChoiceFilter';
import { useOpenings } from '../../hooks/hiring';
import type { ScreenProps } from '../../navigation/screen';
import { CandidateList } from './CandidateList';

export function CandidatesScreen({ navigation, route: { params } }: ScreenProps<'Candidates'>): ReactNode {
  const { t } = useTranslation(['candidates', 'hiring']);
  const openings = useOpenings().data ?? [];
  const opening = openings.find(({ id }) => id === params?.openingId);
  const stage = STAGES.find((each) => each === params?.stage);
  const state = CANDIDATE_STATES.find((each) => each === params?.state);
  return (
    <CandidateList
      opening={opening}
      query={{ openingId: opening?.id, stage, state }}
      filters={
        <>
          {openings.length > 0 && (
            <>
              <ChoiceFilter
                icon="briefcase-outline"
                name={t('hiring:one')}
                allLabel={t('hiring:all')}
                options={openings.map(({ id, title, closed }) => ({
                  value: id,
                  label: closed ? t('hiring:closedTitle', { title }) : title,
                }))}
                value={opening?.id}
                onChange={(openingId) => navigation.setParams({ openingId })}
              />
              <ChoiceFilter
                icon="stairs-up"
                name={t('hiring:stage')}
                allLabel={t(opening ? 'hiring:allStages' : 'inProcess')}
                options={STAGES.map((value) => ({ value, label: t(`hiring:stageGroups.${value}`) }))}
                value={stage}
                onChange={(chosen) => navigation.setParams({ stage: chosen })}
              />
            </>
          )}
          <ChoiceFilter
            icon="account-outline"
            name={t('state')}
            allLabel={t('anyState')}
            options={CANDIDATE_STATES.map((value) => ({ value, label: t(`states.${value}`) }))}
            value={state}
            onChange={(chosen) => navigation.setParams({ state: chosen })}
          />
        </>
      }
    />
  );
}
