import { type Opening, type Stage, STAGES } from '@batente/domain';
import { Button } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PageOpening } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { Row } from '../../components/layouts/Row';
import { CountTiles } from '../../components/lists/CountTiles';
import { STAGE_LOOKS } from '../../components/profiles/StageChip';
import { itemOf } from '../../hooks/api';
import { useOpenings } from '../../hooks/hiring';
import { type ScreenProps, useScreenNavigation } from '../../navigation/screen';
import { CandidateList } from '../candidates/CandidateList';
import { OpeningChip } from './OpeningChip';
import { OPENING_TERMS, useOpeningChoices } from './opening-terms';

function Summary({ opening }: { opening: Opening }): ReactNode {
  const { t } = useTranslation(['hiring', 'common']);
  const navigation = useScreenNavigation();
  const choices = useOpeningChoices();
  const { id, title, places, counts } = opening;
  const terms = OPENING_TERMS.flatMap((term) => {
    const chosen = choices[term].find((choice) => choice.id === opening[term]);
    return chosen ? `${t(`fields.${term}`)}: ${chosen.name}` : [];
  });
  return (
    <Row>
      <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: 280 }}>
        <PageOpening
          heading={title}
          intro={[t('filled', { hired: counts.hired, count: places }), ...terms].join(' · ')}
        />
      </View>
      <OpeningChip opening={opening} />
      <Button kind="text" icon="pencil-outline" onPress={() => navigation.navigate('EditOpening', { id })}>
        {t('common:edit')}
      </Button>
    </Row>
  );
}

export function OpeningScreen({ route: { params } }: ScreenProps<'Opening'>): ReactNode {
  const { t } = useTranslation('hiring');
  const [stage, setStage] = useState<Stage>();
  const query = itemOf(useOpenings(), params.id);
  return (
    <QueryView query={query}>
      {(opening) => (
        <CandidateList
          opening={opening}
          query={{ openingId: opening.id, stage }}
          header={
            <>
              <Summary opening={opening} />
              <CountTiles<Stage>
                label={t('stage')}
                tiles={STAGES.map((value) => ({
                  ...STAGE_LOOKS[value],
                  value,
                  label: t(`stageGroups.${value}`),
                  count: opening.counts[value],
                }))}
                value={stage}
                onChange={setStage}
              />
            </>
          }
          filters={
            stage && (
              <Button kind="text" icon="filter-remove-outline" onPress={() => setStage(undefined)}>
                {t('allStages')}
              </Button>
            )
          }
        />
      )}
    </QueryView>
  );
}
