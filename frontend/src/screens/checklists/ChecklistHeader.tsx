import type { Checklist, ChecklistAssignment } from '@batente/domain';
import { Button } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PageOpening } from '../../components/layouts/Page';
import { Row } from '../../components/layouts/Row';
import { PersonPicker } from '../../components/modals/PersonPicker';
import { useAssignChecklist } from '../../hooks/checklists';
import { useMessages } from '../../hooks/messages';
import { useScreenNavigation } from '../../navigation/screen';

function AssignButtons({ id, name }: Checklist): ReactNode {
  const { t } = useTranslation('checklists');
  const { showToast, confirm } = useMessages();
  const [picking, setPicking] = useState(false);
  const assignChecklist = useAssignChecklist();

  function assign(body: Partial<ChecklistAssignment>, outcome: (added: number) => string): void {
    assignChecklist.mutate({ params: { id }, body }, { onSuccess: ({ added }) => showToast(outcome(added)) });
  }

  async function askToAssignAll(): Promise<void> {
    const question = { title: t('all.title', { name }), text: t('all.text'), confirmLabel: t('all.confirm') };
    if (await confirm(question)) assign({ allEmployees: true }, (count) => t('all.done', { count }));
  }

  return (
    <>
      <Button
        kind="outlined"
        busy={assignChecklist.isPending && assignChecklist.variables.body.allEmployees}
        onPress={askToAssignAll}
        style={styles.button}
      >
        {t('all.button')}
      </Button>
      <Button onPress={() => setPicking(true)} style={styles.button}>
        {t('assign')}
      </Button>
      {picking && (
        <PersonPicker
          role="any"
          state="active"
          onPick={(person) =>
            assign({ personIds: [person.id] }, (added) =>
              t(added ? 'assigned' : 'alreadyAssigned', { name: person.displayName }),
            )
          }
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

export function ChecklistHeader({ checklist }: { checklist: Checklist }): ReactNode {
  const { t } = useTranslation(['checklists', 'common']);
  const navigation = useScreenNavigation();
  const { id, name, items, peopleCount, forNewHires } = checklist;
  const facts = [
    t('itemCount', { count: items.length }),
    t('peopleCount', { count: peopleCount }),
    forNewHires && t('forNewHires.label'),
  ];
  return (
    <Row>
      <View style={styles.opening}>
        <View style={styles.words}>
          <PageOpening heading={name} intro={facts.filter(Boolean).join(' · ')} />
        </View>
        <Button
          kind="text"
          icon="pencil-outline"
          onPress={() => navigation.navigate('EditChecklist', { id })}
        >
          {t('common:edit')}
        </Button>
      </View>
      <AssignButtons {...checklist} />
    </Row>
  );
}

const styles = StyleSheet.create({
  opening: { flexGrow: 100, flexShrink: 1, flexBasis: 340, flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
  button: { flexGrow: 1 },
});
