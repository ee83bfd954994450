import { JUSTIFICATION_REASONS, MAX_ADDED_TIMES, type NewJustification } from '@batente/domain';
import { Button } from '@batente/ui';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  ChoiceField,
  DateField,
  SelectField,
  TextField,
  TimeField,
  ToggleField,
} from '../../components/forms/fields';
import { HoursFields } from '../../components/forms/HoursFields';
import { Row } from '../../components/layouts/Row';
import { UploadPicker } from '../../components/uploads/UploadPicker';
import { useJustificationPreview } from '../../hooks/justifications';
import { useSettled } from '../../hooks/time';
import { useAccount } from '../../runtime/contexts';
import { EffectView } from './EffectView';
import { justifyFields, type JustifyForm } from './justify-form';

const DIRECTIONS = ['previous', 'next'] as const;

function MendingFields({ day, form }: Pick<JustifyForm, 'day' | 'form'>): ReactNode {
  const { t } = useTranslation('justifications');
  const { control } = form;
  const [addedTimes, movedPunchId] = useWatch({ control, name: ['addedTimes', 'movedPunchId'] });
  const punches = day.marks.flatMap(({ time, kind, punch }) =>
    punch && kind !== 'disregarded' ? { value: punch.id, label: time } : [],
  );
  const options = [{ value: '', label: t('form.noPunch') }, ...punches];

  return (
    <>
      <Row style={styles.times}>
        {addedTimes.map((_time, index) => (
          <TimeField
            key={index}
            control={control}
            name={`addedTimes.${index}`}
            label={index === 0 ? t('addedTime', { count: 1 }) : t('form.furtherTime', { number: index + 1 })}
            style={styles.time}
          />
        ))}
      </Row>
      {addedTimes.length < MAX_ADDED_TIMES && (
        <Button
          kind="text"
          icon="plus"
          onPress={() => form.setValue('addedTimes', [...addedTimes, ''])}
          style={styles.add}
        >
          {t('form.anotherTime')}
        </Button>
      )}
      {punches.length > 0 && (
        <>
          <SelectField
            control={control}
            name="disregardedPunchId"
            label={t('disregardedPunch')}
            options={options}
          />
          <SelectField control={control} name="movedPunchId" label={t('movedPunch')} options={options} />
        </>
      )}
      {movedPunchId ? (
        <ChoiceField
          control={control}
          name="moveTo"
          label={t('form.moveTo')}
          options={DIRECTIONS.map((value) => ({ value, label: t(`form.${value}`) }))}
        />
      ) : null}
    </>
  );
}

/** It only helps, so it says nothing when it fails: sending the form shows what is wrong. */
function Preview({ request }: { request: NewJustification }): ReactNode {
  const effect = useJustificationPreview(request).data;
  return effect && <EffectView effect={effect} />;
}

export function JustifyFields({ day, form, tray, approves }: JustifyForm): ReactNode {
  const { t } = useTranslation('justifications');
  const { control } = form;
  const values = useWatch({ control });
  const hasSupervisor = useAccount().person.teamId !== null && !approves;
  // The text changes nothing in the day, so typing it asks the server for nothing.
  const request = justifyFields.safeParse({ ...useSettled(values), text: '-' }).data;

  return (
    <>
      <SelectField
        control={control}
        name="reason"
        label={t('form.reason')}
        hint={hasSupervisor ? t('form.whoReads') : undefined}
        options={JUSTIFICATION_REASONS.map((value) => ({ value, label: t(`reasons.${value}`) }))}
      />
      <TextField control={control} name="text" label={t('form.text')} multiline />
      <ToggleField control={control} name="mending" label={t('form.mend')} />
      {values.mending && <MendingFields day={day} form={form} />}
      <ToggleField control={control} name="someHours" label={t('form.someHours')} />
      {values.someHours ? (
        <HoursFields control={control} />
      ) : (
        <DateField control={control} name="endDate" label={t('form.endDate')} hint={t('form.endDateHint')} />
      )}
      <UploadPicker tray={tray} label={t('form.attachments')} />
      {request && <Preview request={request} />}
    </>
  );
}

const styles = StyleSheet.create({
  times: { alignItems: 'flex-start' },
  time: { flexGrow: 1, flexBasis: 130 },
  add: { alignSelf: 'flex-start' },
});
