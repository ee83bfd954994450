import { newHoliday } from '@batente/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChecksField, DateField, TextField } from '../../components/forms/fields';
import { FormBody } from '../../components/forms/FormBody';
import { useForm } from '../../components/forms/use-form';
import { Page } from '../../components/layouts/Page';
import { useCreateHoliday } from '../../hooks/holidays';
import { useMessages } from '../../hooks/messages';
import { useSites } from '../../hooks/sites';
import type { ScreenProps } from '../../navigation/screen';

export function NewHolidayScreen({ navigation }: ScreenProps<'NewHoliday'>): ReactNode {
  const { t } = useTranslation(['holidays', 'common']);
  const { showToast } = useMessages();
  const createHoliday = useCreateHoliday();
  const sites = useSites().data?.map(({ id, name }) => ({ value: id, label: name })) ?? [];
  const form = useForm(newHoliday, { name: '', date: '', siteIds: [] }, async (body) => {
    await createHoliday.mutateAsync({ body });
    showToast(t('common:saved'));
    navigation.popTo('Holidays', { year: body.date.slice(0, 4) });
  });
  const { control } = form;

  return (
    <Page>
      <FormBody form={form}>
        <TextField control={control} name="name" label={t('name')} />
        <DateField control={control} name="date" label={t('date')} />
        {sites.length > 1 && (
          <ChecksField
            control={control}
            name="siteIds"
            label={t('sites')}
            hint={t('sitesHint')}
            options={sites}
          />
        )}
      </FormBody>
    </Page>
  );
}
