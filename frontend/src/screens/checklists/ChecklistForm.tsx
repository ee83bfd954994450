import {
  type Checklist,
  type ChecklistFields,
  checklistFields,
  hiringChecklist,
  MAX_CHECKLIST_ITEMS,
  requireRenameChoices,
} from '@batente/domain';
import { Button, Notice } from '@batente/ui';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NumberField, TextField, ToggleField } from '../../components/forms/fields';
import { FormBody } from '../../components/forms/FormBody';
import { useForm } from '../../components/forms/use-form';
import { IconButton } from '../../components/IconButton';
import { Fieldset } from '../../components/layouts/Fieldset';
import { Row } from '../../components/layouts/Row';
import { Quiet } from '../../components/Quiet';
import { useMessages } from '../../hooks/messages';
import { useLanguage } from '../../i18n/formats';
import { useScreenNavigation } from '../../navigation/screen';
import { RenameChoice } from './RenameChoice';

const BLANK_ITEM = { docType: '', required: true, validityDays: null };

interface Props {
  checklist?: Checklist;
  save(body: ChecklistFields): Promise<Checklist>;
}

export function ChecklistForm({ checklist, save }: Props): ReactNode {
  const { t } = useTranslation(['checklists', 'common']);
  const navigation = useScreenNavigation();
  const language = useLanguage();
  const { showToast } = useMessages();
  const form = useForm(
    checklistFields,
    checklist ?? { name: '', forNewHires: false, items: [BLANK_ITEM] },
    async (body) => {
      requireRenameChoices(body.items, checklist?.items ?? []);
      const { id } = await save(body);
      showToast(t('common:saved'));
      navigation.popTo('Checklist', { id });
    },
  );
  const { control } = form;
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'items' });
  const isBlank = fields.length === 1 && !form.watch('items.0.docType');

  function startFromHiring(): void {
    const { name, items } = hiringChecklist(language);
    if (!form.getValues('name')) form.setValue('name', name);
    replace(items);
    form.clearErrors();
  }

  return (
    <FormBody form={form}>
      {!checklist && (
        <Button kind="outlined" icon="playlist-check" disabled={!isBlank} onPress={startFromHiring}>
          {t('useHiring')}
        </Button>
      )}
      <TextField control={control} name="name" label={t('name')} />
      <ToggleField
        control={control}
        name="forNewHires"
        label={t('forNewHires.label')}
        hint={t('forNewHires.hint')}
      />
      <Quiet>{t('validityHint')}</Quiet>
      {fields.map(({ id }, index) => (
        <Fieldset key={id} legend={t('item', { number: index + 1 })}>
          <TextField control={control} name={`items.${index}.docType`} label={t('docType')} />
          {checklist && (
            <RenameChoice
              control={control}
              index={index}
              checklist={checklist}
              onChosen={() => form.clearErrors(`items.${index}.docType`)}
            />
          )}
          <Row style={styles.terms}>
            <NumberField
              control={control}
              name={`items.${index}.validityDays`}
              label={t('validityDays')}
              style={styles.term}
            />
            <ToggleField
              control={control}
              name={`items.${index}.required`}
              label={t('required')}
              style={styles.term}
            />
          </Row>
          {fields.length > 1 && (
            <View style={styles.remove}>
              <IconButton
                icon="delete-outline"
                label={t('removeItem', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            </View>
          )}
        </Fieldset>
      ))}
      {fields.length < MAX_CHECKLIST_ITEMS && (
        <Button kind="outlined" icon="plus" onPress={() => append(BLANK_ITEM)}>
          {t('addItem')}
        </Button>
      )}
      {Boolean(checklist?.peopleCount) && <Notice>{t('editNotice')}</Notice>}
    </FormBody>
  );
}

const styles = StyleSheet.create({
  terms: { columnGap: 24 },
  term: { flexGrow: 1, flexBasis: 200 },
  remove: { position: 'absolute', top: 2, right: 4 },
});
