import { type Justification, JUSTIFICATION_STATES } from '@batente/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/forms/Chips';
import { ListPage } from '../../components/lists/ListPage';
import { useJustifications, usePendingJustificationCount } from '../../hooks/justifications';
import type { ScreenProps } from '../../navigation/screen';
import { JustificationCard } from './JustificationCard';

export function JustificationsScreen({ navigation }: ScreenProps<'Justifications'>): ReactNode {
  const { t } = useTranslation('justifications');
  const [state, setState] = useState<Justification['state']>('pending');
  const count = usePendingJustificationCount();
  return (
    <ListPage
      intro={count ? t('waiting', { count }) : undefined}
      list={useJustifications(state)}
      keyOf={({ id }) => id}
      renderItem={(justification) => (
        // The list reuses its rows, and an open dialog must not pass to another justification.
        <JustificationCard
          key={justification.id}
          justification={justification}
          onOpenDay={() =>
            navigation.navigate('Day', { personId: justification.personId, date: justification.date })
          }
        />
      )}
      empty={{ icon: 'text-box-check-outline', title: t(`empty.${state}`), text: t('empty.text') }}
    >
      <ChoiceChips
        hideLabel
        label={t('filter')}
        value={state}
        onChange={setState}
        options={JUSTIFICATION_STATES.map((value) => ({ value, label: t(`filters.${value}`) }))}
      />
    </ListPage>
  );
}
