import { type Opening, type OpeningFields, openingFields } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '../../components/forms/DeleteButton';
import { NumberField, SelectField, TextField, ToggleField } from '../../components/forms/fields';
import { FormBody } from '../../components/forms/FormBody';
import { useForm } from '../../components/forms/use-form';
import { Fieldset } from '../../components/layouts/Fieldset';
import { Page } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { Quiet } from '../../components/Quiet';
import { itemOf, useFreshOnOpening } from '../../hooks/api';
import { useCreateOpening, useDeleteOpening, useOpenings, useUpdateOpening } from '../../hooks/hiring';
import { useMessages } from '../../hooks/messages';
import { type ScreenProps, useScreenNavigation } from '../../navigation/screen';
import { OPENING_TERMS, useOpeningChoices } from './opening-terms';

interface Props {
  opening?: Opening;
  save(body: OpeningFields): Promise<Opening>;
}

const BLANK = {
  title: '',
  places: 1,
  teamId: '',
  siteId: '',
  scheduleId: '',
  checklistId: '',
  listed: false,
};

function OpeningForm({ opening, save }: Props): ReactNode {
  const { t } = useTranslation(['hiring', 'common']);
  const navigation = useScreenNavigation();
  const { showToast } = useMessages();
  const choices = useOpeningChoices();
  const terms = OPENING_TERMS.filter((term) => choices[term].length > 0);
  const form = useForm(openingFields, opening ?? BLANK, async (body) => {
    const { id } = await save(body);
    showToast(t('common:saved'));
    navigation.popTo('Opening', { id });
  });
  const { control } = form;

  return (
    <FormBody form={form}>
      <Fieldset legend={t('one')}>
        <TextField control={control} name="title" label={t('fields.title')} />
        <NumberField control={control} name="places" label={t('fields.places')} />
        <ToggleField control={control} name="listed" label={t('fields.listed')} hint={t('listedHint')} />
        {opening && (
          <ToggleField control={control} name="closed" label={t('statuses.closed')} hint={t('closedHint')} />
        )}
      </Fieldset>
      {terms.length > 0 && (
        <Fieldset legend={t('admission')}>
          <Quiet>{t('termsHint')}</Quiet>
          {terms.map((term) => (
            <SelectField
              key={term}
              control={control}
              name={term}
              label={t(`fields.${term}`)}
              hint={term === 'checklistId' ? t('checklistHint') : undefined}
              options={[
                { value: '', label: t('notSet') },
                ...choices[term].map(({ id, name }) => ({ value: id, label: name })),
              ]}
            />
          ))}
        </Fieldset>
      )}
    </FormBody>
  );
}

export function NewOpeningScreen(): ReactNode {
  const { mutateAsync } = useCreateOpening();
  return (
    <Page>
      <OpeningForm save={(body) => mutateAsync({ body })} />
    </Page>
  );
}

export function EditOpeningScreen({ navigation, route: { params } }: ScreenProps<'EditOpening'>): ReactNode {
  const { t } = useTranslation('hiring');
  const { mutateAsync } = useUpdateOpening();
  const deleteOpening = useDeleteOpening();
  return (
    <Page>
      <QueryView query={itemOf(useFreshOnOpening(useOpenings()), params.id)}>
        {(opening) => (
          <>
            <OpeningForm opening={opening} save={(body) => mutateAsync({ params, body })} />
            {Object.values(opening.counts).every((count) => count === 0) && (
              <DeleteButton
                record={{ id: opening.id, name: opening.title }}
                consequence={t('deleteText')}
                mutation={deleteOpening}
                onDeleted={() => navigation.popTo('Openings')}
              />
            )}
          </>
        )}
      </QueryView>
    </Page>
  );
}
