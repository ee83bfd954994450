import { Button, Notice } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { NamedPerson } from '../../components/forms/PeopleInput';
import { Page, PageOpening } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { useFreshOnOpening } from '../../hooks/api';
import { useCreateLeaves, useLeave, useUpdateLeave } from '../../hooks/leaves';
import { useMessages } from '../../hooks/messages';
import { usePerson } from '../../hooks/people';
import type { ScreenProps } from '../../navigation/screen';
import { useLeaveWords } from './leave-words';
import { LeaveFiles } from './LeaveFiles';
import { LeaveForm } from './LeaveForm';
import { useCancelling } from './use-cancelling';

export function NewLeaveScreen({ navigation, route: { params } }: ScreenProps<'NewLeave'>): ReactNode {
  const { t } = useTranslation('leaves');
  const { showToast } = useMessages();
  const createLeaves = useCreateLeaves();
  const person = usePerson(params?.personId);

  const form = (people: NamedPerson[]): ReactNode => (
    <LeaveForm
      firstPeople={people}
      firstDate={params?.date}
      firstKind={params?.kind}
      onSave={async (body) => {
        await createLeaves.mutateAsync({ body });
        showToast(t('saved', { count: body.personIds.length }));
        if ((params?.date ?? params?.kind) && navigation.canGoBack()) navigation.goBack();
        else navigation.popTo('Leaves', { personId: params?.personId, from: body.from, to: body.to });
      }}
    />
  );
  return (
    <Page>{params?.personId ? <QueryView query={person}>{(one) => form([one])}</QueryView> : form([])}</Page>
  );
}

export function EditLeaveScreen({ navigation, route: { params } }: ScreenProps<'EditLeave'>): ReactNode {
  const { t } = useTranslation(['leaves', 'common']);
  const { showToast } = useMessages();
  const { kindName, when } = useLeaveWords();
  const updateLeave = useUpdateLeave();
  const backToList = (): void => navigation.popTo('Leaves', undefined, { merge: true });
  const cancelling = useCancelling(backToList);

  return (
    <Page>
      <QueryView query={useFreshOnOpening(useLeave(params.id))}>
        {(leave) => (
          <>
            <PageOpening heading={leave.personName} intro={`${kindName(leave.kind)}, ${when(leave)}`} />
            {leave.cancelled ? (
              <>
                <Notice tone="neutral">{t('cancel.done')}</Notice>
                <LeaveFiles leave={leave} />
              </>
            ) : (
              <>
                <LeaveForm
                  leave={leave}
                  firstPeople={[{ id: leave.personId, displayName: leave.personName }]}
                  onSave={async (body) => {
                    await updateLeave.mutateAsync({ params, body });
                    showToast(t('common:saved'));
                    backToList();
                  }}
                />
                <Button
                  kind="outlined"
                  tone="error"
                  busy={cancelling.busy}
                  onPress={() => cancelling.cancel([leave.id])}
                >
                  {t('cancel.action')}
                </Button>
              </>
            )}
          </>
        )}
      </QueryView>
    </Page>
  );
}
