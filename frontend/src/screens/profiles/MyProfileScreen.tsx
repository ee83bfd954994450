import { formatDate, type Profile, type ProfileStep, wallClock } from '@batente/domain';
import { Button, Notice } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layouts/Card';
import { Page, PageOpening } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { Fact } from '../../components/lists/Fact';
import { ItemHeading } from '../../components/lists/ItemHeading';
import { Analysis } from '../../components/profiles/Analysis';
import { MyDataCard } from '../../components/profiles/MyDataCard';
import { ProfileSections } from '../../components/profiles/ProfileSections';
import { Tabs } from '../../components/profiles/Tabs';
import { useMyProfile, useProfileDraft } from '../../hooks/profiles';
import type { ScreenProps } from '../../navigation/screen';
import { useAccount } from '../../runtime/contexts';
import { MyApplicationsCard } from './MyApplicationsCard';
import { ProgressCard, StepList } from './Progress';

interface ViewProps {
  profile: Profile;
  onOpen(step: ProfileStep): void;
}

function WhoSeesWhat({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation('profile');
  const { company } = useAccount();
  return (
    <Card title={t('notice.title')}>
      <Fact icon="eye-outline">{t('notice.readers', { company: company.legalName })}</Fact>
      <Fact icon="note-edit-outline">{t('notice.notes')}</Fact>
      <Fact icon="account-check-outline">{t('notice.decisions')}</Fact>
      <Fact icon="shield-check-outline">
        {t(profile.role === 'candidate' ? 'notice.candidateRights' : 'notice.staffRights')}
      </Fact>
    </Card>
  );
}

function Welcome({ profile, onOpen }: ViewProps): ReactNode {
  const { t } = useTranslation('profile');
  const draft = useProfileDraft();

  function start(): void {
    draft.change({ field: 'noticeAccepted', value: true });
    onOpen('personal');
  }
  return (
    <>
      <Card>
        <ItemHeading icon="timer-outline" title={t('welcome.title')} subtitle={t('welcome.text')} />
      </Card>
      <WhoSeesWhat profile={profile} />
      <Button onPress={start}>{t('welcome.start')}</Button>
    </>
  );
}

function UnderWay(props: ViewProps): ReactNode {
  return (
    <>
      <ProgressCard {...props} />
      <StepList {...props} />
      <WhoSeesWhat {...props} />
    </>
  );
}

function Submitted({ profile, onOpen }: ViewProps): ReactNode {
  const { t } = useTranslation('profile');
  const { company } = useAccount();
  const [view, setView] = useState<'result' | 'details'>('result');
  const { traits, completedAt, missing } = profile;
  return (
    <>
      {completedAt && (
        <Notice
          tone="success"
          title={t('submitted.title', { date: formatDate(wallClock(company.timezone, completedAt).date) })}
        >
          {t('submitted.text')}
        </Notice>
      )}
      <Tabs
        value={view}
        onChange={setView}
        options={[
          { value: 'result', label: t('myResult') },
          { value: 'details', label: t('myDetails') },
        ]}
      />
      {view === 'result' && traits ? (
        <Analysis traits={traits} />
      ) : (
        <ProfileSections profile={profile} onEdit={onOpen} />
      )}
      {missing.length > 0 && <ProgressCard profile={profile} onOpen={onOpen} />}
      <WhoSeesWhat profile={profile} />
    </>
  );
}

export function MyProfileScreen({ navigation }: ScreenProps<'MyProfile'>): ReactNode {
  const { t } = useTranslation('profile');
  const { person, company } = useAccount();
  // True as well for an ex-employee who applies again, whose profile is still an employee's.
  const isApplicant = person.role === 'candidate';
  const query = useMyProfile();
  return (
    // A new result starts the page afresh, at its top.
    <Page key={query.data?.completedAt ?? 'draft'}>
      <QueryView query={query}>
        {(profile) => {
          const [name] = (profile.socialName ?? profile.name)?.split(' ') ?? [];
          const { applications, position, completedAt, noticeAccepted } = profile;
          // An offer, and the documents that it asks for, matter more than a profile that is still a draft.
          const applicationsFirst =
            Boolean(completedAt) || applications.some(({ stage }) => stage === 'offer');
          const Stage = completedAt ? Submitted : noticeAccepted ? UnderWay : Welcome;
          return (
            <>
              <PageOpening
                heading={name ? t('helloName', { name }) : t('hello')}
                intro={t(isApplicant && applications.length === 1 ? 'introForPosition' : 'intro', {
                  position,
                  company: company.legalName,
                })}
              />
              {isApplicant && applicationsFirst && <MyApplicationsCard profile={profile} />}
              <Stage profile={profile} onOpen={(step) => navigation.navigate('ProfileStep', { step })} />
              {isApplicant && !applicationsFirst && <MyApplicationsCard profile={profile} />}
              <MyDataCard />
            </>
          );
        }}
      </QueryView>
    </Page>
  );
}
