import type { BatchPreview, NewBatch } from '@batente/domain';
import { Button, Notice } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { Toggle } from '../../components/forms/Toggle';
import { Card } from '../../components/layouts/Card';
import { Quiet } from '../../components/Quiet';
import { useCreateCorrection } from '../../hooks/justifications';
import { useMessages } from '../../hooks/messages';
import { useFormats } from '../../i18n/formats';

type PersonPreview = BatchPreview['people'][number];

const PEOPLE_PER_STEP = 150;

function People({
  people,
  children,
}: {
  people: PersonPreview[];
  children(person: PersonPreview): ReactNode;
}): ReactNode {
  const { t } = useTranslation('justifications', { keyPrefix: 'batch' });
  const [shown, setShown] = useState(PEOPLE_PER_STEP);
  return (
    <>
      {people.slice(0, shown).map((person) => (
        <View key={person.personId}>{children(person)}</View>
      ))}
      {people.length > shown && (
        <Button kind="text" onPress={() => setShown(shown + PEOPLE_PER_STEP)}>
          {t('showMore', { count: Math.min(people.length - shown, PEOPLE_PER_STEP) })}
        </Button>
      )}
    </>
  );
}

interface Props {
  batch: NewBatch;
  preview: BatchPreview;
  onApplied(): void;
}

export function CorrectionReview({ batch, preview, onApplied }: Props): ReactNode {
  const { t } = useTranslation('justifications', { keyPrefix: 'batch' });
  const incomplete = useTranslation('timeline').t('incomplete');
  const { duration } = useFormats();
  const { showToast } = useMessages();
  const createCorrection = useCreateCorrection();
  const [leftOut, setLeftOut] = useState<Record<string, boolean>>({});
  const changed = preview.people.filter((person) => person.changes);
  const unchanged = preview.people.filter((person) => !person.changes);
  const personIds = changed.map(({ personId }) => personId).filter((id) => !leftOut[id]);

  function summaryOf({
    times,
    addedTimes,
    missingBeforeMin,
    missingAfterMin,
    incompleteAfter,
  }: PersonPreview): string {
    const missing = [...new Set([missingBeforeMin, missingAfterMin])].map(duration).join(' → ');
    return [
      times.join(' ') || t('noPunches'),
      addedTimes.length > 0 && t('adds', { times: addedTimes.join(', ') }),
      missingBeforeMin > 0 && t('missing', { time: missing }),
      incompleteAfter && incomplete,
    ]
      .filter(Boolean)
      .join(' · ');
  }

  function apply(): void {
    createCorrection.mutate(
      { body: { ...batch, personIds } },
      {
        onSuccess({ peopleCount }) {
          showToast(t('applied', { count: peopleCount }));
          onApplied();
        },
      },
    );
  }

  return (
    <>
      {changed.length === 0 && <Notice>{t('nobody')}</Notice>}
      {changed.length > 0 && (
        <Card title={t('changed', { count: changed.length })}>
          <Quiet>{t('changedHint')}</Quiet>
          <People people={changed}>
            {(person) => (
              <Toggle
                label={person.personName}
                hint={summaryOf(person)}
                value={!leftOut[person.personId]}
                onChange={(included) => setLeftOut({ ...leftOut, [person.personId]: !included })}
              />
            )}
          </People>
        </Card>
      )}
      {personIds.length > 0 && (
        <Button icon="check" busy={createCorrection.isPending} onPress={apply}>
          {t('apply', { count: personIds.length })}
        </Button>
      )}
      {unchanged.length > 0 && (
        <Card stripe="warning" title={t('left', { count: unchanged.length })}>
          <Quiet>{t('leftHint')}</Quiet>
          <People people={unchanged}>
            {(person) => (
              <>
                <Text variant="bodyLarge">{person.personName}</Text>
                <Quiet>{summaryOf(person)}</Quiet>
              </>
            )}
          </People>
        </Card>
      )}
    </>
  );
}
