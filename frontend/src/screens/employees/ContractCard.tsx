import {
  contractsOf,
  type EmploymentPeriod,
  formatDate,
  type Person,
  timekeepingStartAfter,
} from '@batente/domain';
import { Button, ButtonRow } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HistoryEntry } from '../../components/dated/HistoryEntry';
import { IconButton } from '../../components/IconButton';
import { Card } from '../../components/layouts/Card';
import { QueryView } from '../../components/layouts/QueryView';
import { Quiet } from '../../components/Quiet';
import { useTerms } from '../../hooks/employment';
import { useUndoChange } from '../../hooks/impact';
import { useToday } from '../../hooks/time';
import { DismissDialog, RehireDialog } from './ContractDialogs';
import { TermRows } from './TermRows';

interface HistoryEvent {
  date: string;
  title: 'history.hired' | 'history.rehired' | 'history.timekeeping' | 'history.lastDay' | 'dated:from';
  change?: EmploymentPeriod;
}

/** Newest first. */
function eventsOf(history: EmploymentPeriod[]): HistoryEvent[] {
  const [first, ...changes] = history;
  const events: HistoryEvent[] = first?.hiredOn ? [{ date: first.hiredOn, title: 'history.hired' }] : [];
  for (const change of changes.filter(({ changed }) => changed.length > 0)) {
    const title = change.changed.includes('hiredOn') ? 'history.rehired' : 'dated:from';
    events.push({ date: change.effectiveOn, title, change });
  }
  for (const contract of contractsOf(history)) {
    const startsOn = contract.hiredOn && timekeepingStartAfter(contract, contract.hiredOn);
    if (startsOn) events.push({ date: startsOn, title: 'history.timekeeping' });
    if (contract.lastDay) events.push({ date: contract.lastDay, title: 'history.lastDay' });
  }
  return events.sort((a, b) => a.date.localeCompare(b.date)).reverse();
}

function EventEntry({ personId, event }: { personId: string; event: HistoryEvent }): ReactNode {
  const { t } = useTranslation(['employment', 'dated']);
  const today = useToday();
  const undo = useUndoChange('undoTermsChange');
  const { change } = event;
  const date = formatDate(event.date);
  const title = t(event.title, { date });
  const question = {
    title: t('history.undoTitle', { date }),
    text: t('history.undoText'),
    confirmLabel: t('history.undo'),
  };
  return (
    <HistoryEntry
      title={title}
      planned={change && event.date > today}
      actions={
        change?.changed.some((name) => name !== 'deactivated') && (
          <IconButton
            icon="undo"
            label={`${t('history.undo')}: ${title}`}
            onPress={() => undo({ id: personId, date: event.date }, question)}
          />
        )
      }
    >
      {change?.changed.includes('deactivated') && (
        <Quiet>{t(change.deactivated ? 'history.deactivated' : 'history.reactivated')}</Quiet>
      )}
      {change && <TermRows terms={change} only={change.changed} />}
    </HistoryEntry>
  );
}

export function ContractCard({ person }: { person: Person }): ReactNode {
  const { t } = useTranslation('employment');
  const [dialog, setDialog] = useState<'dismiss' | 'rehire'>();
  const cancelTermination = useUndoChange('cancelTermination');
  const close = (): void => setDialog(undefined);
  const cancelQuestion = {
    title: t('dismiss.cancelTitle'),
    text: t(person.role === 'hr' ? 'dismiss.cancelHrText' : 'dismiss.cancelText'),
    confirmLabel: t('dismiss.cancel'),
  };

  return (
    <Card title={t('history.title')}>
      <QueryView query={useTerms(person.id)}>
        {(history) =>
          eventsOf(history).map((event) => (
            <EventEntry key={event.date + event.title} personId={person.id} event={event} />
          ))
        }
      </QueryView>
      {person.lastDay ? (
        <ButtonRow>
          <Button icon="account-reactivate-outline" onPress={() => setDialog('rehire')}>
            {t('rehire.action')}
          </Button>
          <Button kind="outlined" icon="calendar-edit" onPress={() => setDialog('dismiss')}>
            {t('dismiss.change')}
          </Button>
          <Button
            kind="outlined"
            icon="undo"
            onPress={() => cancelTermination({ id: person.id }, cancelQuestion)}
          >
            {t('dismiss.cancel')}
          </Button>
        </ButtonRow>
      ) : (
        <ButtonRow>
          <Button
            kind="outlined"
            tone="error"
            icon="account-arrow-right-outline"
            onPress={() => setDialog('dismiss')}
          >
            {t('dismiss.action')}
          </Button>
        </ButtonRow>
      )}
      {dialog === 'dismiss' && <DismissDialog person={person} onClose={close} />}
      {dialog === 'rehire' && <RehireDialog person={person} onClose={close} />}
    </Card>
  );
}
