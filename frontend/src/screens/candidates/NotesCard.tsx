import { formatMoment, newProfileNote, type ProfileNote } from '@batente/domain';
import { useTheme } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextField } from '../../components/forms/fields';
import { FormBody } from '../../components/forms/FormBody';
import { useForm } from '../../components/forms/use-form';
import { IconButton } from '../../components/IconButton';
import { Card } from '../../components/layouts/Card';
import { QueryView } from '../../components/layouts/QueryView';
import { Fact } from '../../components/lists/Fact';
import { EntryText } from '../../components/profiles/ProfileSections';
import { useMessages } from '../../hooks/messages';
import { useAddProfileNote, useDeleteProfileNote, useProfileNotes } from '../../hooks/profiles';
import { useAccount } from '../../runtime/contexts';

function NoteForm({ personId, onAdded }: { personId: string; onAdded(note: ProfileNote): void }): ReactNode {
  const { t } = useTranslation('candidates');
  const add = useAddProfileNote();
  const form = useForm(newProfileNote, { text: '' }, async (body) =>
    onAdded(await add.mutateAsync({ params: { personId }, body })),
  );
  return (
    <FormBody form={form} submitLabel={t('notes.add')}>
      <TextField control={form.control} name="text" label={t('notes.new')} multiline />
    </FormBody>
  );
}

function Note({ personId, note }: { personId: string; note: ProfileNote }): ReactNode {
  const { t } = useTranslation(['candidates', 'common']);
  const { colors } = useTheme();
  const { person, company } = useAccount();
  const { confirm } = useMessages();
  const remove = useDeleteProfileNote();
  const writtenAt = formatMoment(company.timezone, note.createdAt);

  async function askToDelete(): Promise<void> {
    const question = { title: t('notes.deleteTitle'), text: note.text, confirmLabel: t('common:delete') };
    if (await confirm({ ...question, destructive: true }))
      remove.mutate({ params: { personId, id: note.id } });
  }
  return (
    <View style={[styles.note, { backgroundColor: colors.background }]}>
      <View style={{ flex: 1 }}>
        <EntryText subtitle={`${note.authorName} · ${writtenAt}`} text={note.text} />
      </View>
      {note.authorId === person.id && (
        <IconButton icon="delete-outline" label={t('notes.delete')} onPress={askToDelete} />
      )}
    </View>
  );
}

export function NotesCard({ personId }: { personId: string }): ReactNode {
  const { t } = useTranslation('candidates');
  const [lastAdded, setLastAdded] = useState<ProfileNote>();
  return (
    <Card title={t('notes.title')}>
      <Fact icon="lock-outline">{t('notes.private')}</Fact>
      <NoteForm key={lastAdded?.id} personId={personId} onAdded={setLastAdded} />
      <QueryView query={useProfileNotes(personId)}>
        {({ items }) => items.map((note) => <Note key={note.id} personId={personId} note={note} />)}
      </QueryView>
    </Card>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    gap: 4,
    paddingVertical: 10,
    paddingLeft: 12,
    paddingRight: 4,
    borderRadius: 8,
  },
});
