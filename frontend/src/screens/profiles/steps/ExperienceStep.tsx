import { describeJob, type JobEntry, jobsInOrder, PROFILE_LIST_LIMITS } from '@batente/domain';
import { Button } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Toggle } from '../../../components/forms/Toggle';
import { Card } from '../../../components/layouts/Card';
import { Row } from '../../../components/layouts/Row';
import { EntryText } from '../../../components/profiles/ProfileSections';
import { useMessages } from '../../../hooks/messages';
import { useProfileDraft, useTyped } from '../../../hooks/profiles';
import { useLanguage } from '../../../i18n/formats';
import { useServices } from '../../../runtime/contexts';
import { StepPage, type StepProps } from '../StepPage';
import { JobEditor } from './JobEditor';

function JobCard({ job, onEdit }: { job: JobEntry; onEdit(): void }): ReactNode {
  const { t } = useTranslation(['profile', 'common']);
  const { confirm } = useMessages();
  const draft = useProfileDraft();
  const entry = describeJob(job, useLanguage());

  async function askToRemove(): Promise<void> {
    const question = { title: t('experience.removeTitle'), text: entry.title, confirmLabel: t('remove') };
    if (await confirm({ ...question, destructive: true }))
      draft.change({ list: 'experience', key: job.id ?? '', value: null });
  }
  return (
    <Card style={{ gap: 4, paddingBottom: 6 }}>
      <EntryText {...entry} />
      <Row style={{ justifyContent: 'flex-end', marginRight: -8 }}>
        <Button
          kind="text"
          tone="error"
          icon="delete-outline"
          label={t('removeNamed', { name: entry.title })}
          onPress={askToRemove}
        >
          {t('remove')}
        </Button>
        <Button
          kind="text"
          icon="pencil-outline"
          label={t('editNamed', { name: entry.title })}
          onPress={onEdit}
        >
          {t('common:edit')}
        </Button>
      </Row>
    </Card>
  );
}

export function ExperienceStep(props: StepProps): ReactNode {
  const { t } = useTranslation('profile');
  const { newId } = useServices();
  const draft = useProfileDraft();
  const [editing, setEditing] = useState(useTyped<JobEntry>('experience') ?? null);
  const { experience, firstJob } = props.profile;

  if (editing) return <JobEditor {...props} job={editing} onClose={() => setEditing(null)} />;
  return (
    <StepPage {...props} intro={t('experience.intro')}>
      {jobsInOrder(experience).map((job) => (
        <JobCard key={job.id} job={job} onEdit={() => setEditing(job)} />
      ))}
      {experience.length < PROFILE_LIST_LIMITS.experience && (
        <Button kind="outlined" icon="plus" onPress={() => setEditing({ id: newId() })}>
          {t('experience.add')}
        </Button>
      )}
      {experience.length === 0 && (
        <Card>
          <Toggle
            label={t('experience.firstJob')}
            hint={t('experience.firstJobHint')}
            value={firstJob}
            onChange={(value) => draft.change({ field: 'firstJob', value })}
          />
        </Card>
      )}
    </StepPage>
  );
}
