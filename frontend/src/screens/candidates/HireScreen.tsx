import {
  errorText,
  hiringRefusal,
  isOpenStage,
  type NewPerson,
  type Opening,
  type Person,
  type Profile,
  STAGES,
} from '@batente/domain';
import { Notice } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/forms/Chips';
import { Page, PageOpening } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { useFreshOnOpening } from '../../hooks/api';
import { useHireApplicant, useOpenings } from '../../hooks/hiring';
import { useMessages } from '../../hooks/messages';
import { usePerson, useUpdatePerson } from '../../hooks/people';
import { useProfile } from '../../hooks/profiles';
import { useToday } from '../../hooks/time';
import { useLanguage } from '../../i18n/formats';
import { type ScreenProps, useScreenNavigation } from '../../navigation/screen';
import { EmployeeForm } from '../employees/EmployeeForm';
import { MissingDocuments } from './MissingDocuments';

/** What the form opens with. An ex-employee goes in as a candidate, since theirs is a new contract too. */
function proposedTerms(
  person: Person,
  profile: Profile,
  opening: Opening | undefined,
  today: string,
): Person {
  return {
    ...person,
    role: 'candidate',
    name: profile.name ?? '',
    cpf: profile.cpf,
    phone: profile.phone ?? person.phone,
    hiredOn: today,
    lastDay: null,
    cycleStartsOn: null,
    jobTitle: opening?.title ?? person.jobTitle,
    teamId: opening?.teamId ?? person.teamId,
    scheduleId: opening?.scheduleId ?? person.scheduleId,
    siteIds: opening?.siteId ? [opening.siteId] : person.siteIds,
  };
}

function HireForm({
  person,
  profile,
  openings,
}: {
  person: Person;
  profile: Profile;
  openings: Opening[];
}): ReactNode {
  const { t } = useTranslation(['candidates', 'hiring']);
  const navigation = useScreenNavigation();
  const language = useLanguage();
  const today = useToday();
  const { showToast } = useMessages();
  const updatePerson = useUpdatePerson();
  const hireApplicant = useHireApplicant();

  // As they were when the screen opened: if one ends meanwhile, hiring is refused and not moved to another.
  const [open] = useState(() =>
    profile.applications
      .filter(({ stage }) => isOpenStage(stage))
      .sort((a, b) => STAGES.indexOf(b.stage) - STAGES.indexOf(a.stage)),
  );
  const [refusal] = useState(hiringRefusal(profile));
  const [applicationId, setApplicationId] = useState(open[0]?.id ?? '');
  const openingId = open.find(({ id }) => id === applicationId)?.openingId;
  const opening = openings.find(({ id }) => id === openingId);

  async function hire(body: NewPerson): Promise<void> {
    const { id, displayName } = await (applicationId
      ? hireApplicant.mutateAsync({ params: { id: applicationId }, body })
      : updatePerson.mutateAsync({ params: { id: person.id }, body }));
    showToast(t('hire.done', { name: displayName }));
    navigation.replace('Employee', { id });
  }

  // Saving the form for someone whom a colleague has just hired would rewrite their contract.
  if (refusal) {
    const openProfile = (): void => navigation.popTo('PersonProfile', { personId: person.id });
    return (
      <>
        <PageOpening heading={person.displayName} />
        <Notice tone="warning" action={{ label: t('hire.openProfile'), onPress: openProfile }}>
          {errorText(refusal, language)}
        </Notice>
      </>
    );
  }
  return (
    <>
      <PageOpening
        heading={person.displayName}
        intro={t(profile.formerEmployee ? 'hire.introAgain' : 'hire.intro')}
      />
      {open.length > 1 && (
        <ChoiceChips
          label={t('hire.forWhich')}
          hint={t('hire.othersEnd')}
          options={open.map(({ id, title }) => ({ value: id, label: title }))}
          value={applicationId}
          onChange={setApplicationId}
        />
      )}
      {opening && opening.counts.hired >= opening.places && (
        <Notice tone="neutral">{t('hire.noPlaceLeft', { title: opening.title })}</Notice>
      )}
      <MissingDocuments personId={person.id} checklistId={opening?.checklistId} />
      <EmployeeForm
        key={applicationId}
        person={proposedTerms(person, profile, opening, today)}
        submitLabel={t('hire.confirm')}
        onSave={hire}
      />
    </>
  );
}

export function HireScreen({ route }: ScreenProps<'HireCandidate'>): ReactNode {
  const { personId } = route.params;
  const personQuery = useFreshOnOpening(usePerson(personId));
  const profileQuery = useFreshOnOpening(useProfile(personId));
  const openingsQuery = useFreshOnOpening(useOpenings());
  return (
    <Page>
      <QueryView query={personQuery}>
        {(person) => (
          <QueryView query={profileQuery}>
            {(profile) => (
              <QueryView query={openingsQuery}>
                {(openings) => <HireForm person={person} profile={profile} openings={openings} />}
              </QueryView>
            )}
          </QueryView>
        )}
      </QueryView>
    </Page>
  );
}
