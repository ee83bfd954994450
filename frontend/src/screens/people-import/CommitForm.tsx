import { type PeopleImport, peopleImportChoices } from '@batente/domain';
import { Button } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ToggleField } from '../../components/forms/fields';
import { useForm } from '../../components/forms/use-form';
import { Card } from '../../components/layouts/Card';
import { useCommitPeopleImport } from '../../hooks/people-import';
import { TimekeepingStartField } from '../employees/TermFields';

const choices = peopleImportChoices.extend({
  invite: z.boolean().transform((invite) => (invite ? 'true' : 'false')),
});

/** HR's last choices, and the button that saves the file's people. */
export function CommitForm({ report, busy }: { report: PeopleImport; busy: boolean }): ReactNode {
  const { t } = useTranslation('peopleImport');
  const { id, added, updated, invitable, timekeepingStartsOn } = report;
  const commit = useCommitPeopleImport();
  const { control, submit } = useForm(choices, { invite: false }, (query) =>
    commit.mutate({ params: { id }, query }),
  );
  return (
    <>
      {(timekeepingStartsOn || invitable > 0) && (
        <Card>
          {timekeepingStartsOn && <TimekeepingStartField control={control} proposed={timekeepingStartsOn} />}
          {invitable > 0 && (
            <ToggleField
              control={control}
              name="invite"
              label={t('invite', { count: invitable })}
              hint={t('inviteHint')}
            />
          )}
        </Card>
      )}
      <Button icon="check" busy={busy || commit.isPending} onPress={submit}>
        {t('commit', { count: added + updated })}
      </Button>
    </>
  );
}
