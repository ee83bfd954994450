import {
  candidateInvitations,
  type InvitationOutcome,
  type Invitee,
  MAX_ADDRESS_LIST_LENGTH,
  readAddressList,
  type SkippedAddress,
} from '@batente/domain';
import { Button, Notice } from '@batente/ui';
import { type ReactNode, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/forms/Chips';
import { TextField } from '../../components/forms/fields';
import { FormBody } from '../../components/forms/FormBody';
import { useForm } from '../../components/forms/use-form';
import { Card } from '../../components/layouts/Card';
import { Fieldset } from '../../components/layouts/Fieldset';
import { Page } from '../../components/layouts/Page';
import { EntryText } from '../../components/profiles/ProfileSections';
import { useInviteCandidates, usePositions } from '../../hooks/profiles';
import type { ScreenProps } from '../../navigation/screen';

const ROWS_AT_FIRST = 5;
const RECENT_POSITIONS = 6;

function AddressCard({
  title,
  tone,
  rows,
}: {
  title: string;
  tone: 'success' | 'warning';
  rows: { title: string; subtitle?: string }[];
}): ReactNode {
  const { t } = useTranslation('candidates');
  const [shown, setShown] = useState(ROWS_AT_FIRST);
  if (rows.length === 0) return null;
  return (
    <Card title={title} stripe={tone}>
      {rows.slice(0, shown).map((row, index) => (
        <EntryText key={index} {...row} />
      ))}
      {rows.length > shown && (
        <Button kind="text" onPress={() => setShown(rows.length)}>
          {t('invite.showAll', { total: rows.length })}
        </Button>
      )}
    </Card>
  );
}

function Addresses({
  stage,
  invitees,
  skipped,
}: {
  stage: 'before' | 'after';
  invitees: Invitee[];
  skipped: SkippedAddress[];
}): ReactNode {
  const { t } = useTranslation('candidates');
  return (
    <>
      <AddressCard
        tone="success"
        title={t(`invite.${stage}.invited`, { total: invitees.length })}
        rows={invitees.map(({ name, email }) => (name ? { title: name, subtitle: email } : { title: email }))}
      />
      <AddressCard
        tone="warning"
        title={t(`invite.${stage}.skipped`, { total: skipped.length })}
        rows={skipped.map(({ text, reason }) => ({ title: text, subtitle: t(`invite.reasons.${reason}`) }))}
      />
    </>
  );
}

function InviteForm({
  title,
  onSent,
}: {
  title: string;
  onSent(outcome: InvitationOutcome): void;
}): ReactNode {
  const { t } = useTranslation('candidates');
  const positions = usePositions().slice(0, RECENT_POSITIONS);
  const invite = useInviteCandidates();
  const form = useForm(candidateInvitations, { position: title, addresses: '' }, async (body) =>
    onSent(await invite.mutateAsync({ body })),
  );
  const { control } = form;
  const [position, addresses] = useWatch({ control, name: ['position', 'addresses'] });
  const preview = useMemo(() => readAddressList(addresses.slice(0, MAX_ADDRESS_LIST_LENGTH)), [addresses]);

  return (
    <FormBody form={form} submitLabel={t('invite.send', { count: Math.max(1, preview.invitees.length) })}>
      <Fieldset legend={t('invite.forWhat')}>
        <TextField control={control} name="position" label={t('position')} />
        {positions.length > 0 && (
          <ChoiceChips
            label={t('invite.recentPositions')}
            value={position}
            onChange={(value) =>
              form.setValue('position', value, { shouldDirty: true, shouldValidate: true })
            }
            options={positions.map((value) => ({ value, label: value }))}
          />
        )}
      </Fieldset>
      <Fieldset legend={t('invite.whom')}>
        <TextField
          control={control}
          name="addresses"
          label={t('invite.addresses')}
          hint={t('invite.addressesHint')}
          multiline
          numberOfLines={5}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Fieldset>
      {preview.invitees.length > 0 && <Addresses stage="before" {...preview} />}
    </FormBody>
  );
}

export function InviteScreen({ navigation, route }: ScreenProps<'InviteCandidates'>): ReactNode {
  const { t } = useTranslation('candidates');
  const [outcome, setOutcome] = useState<InvitationOutcome | null>(null);

  if (!outcome) {
    return (
      <Page key="form" intro={t('invite.intro')}>
        <InviteForm title={route.params?.position ?? ''} onSent={setOutcome} />
      </Page>
    );
  }
  const count = outcome.invited.length;
  return (
    <Page key="outcome">
      {count > 0 ? (
        <Notice tone="success">{t('invite.sent', { count })}</Notice>
      ) : (
        <Notice tone="warning">{t('invite.noneSent')}</Notice>
      )}
      <Addresses stage="after" invitees={outcome.invited} skipped={outcome.skipped} />
      <Button
        onPress={() =>
          navigation.getState().index > 0 ? navigation.pop() : navigation.replace('Candidates')
        }
      >
        {t('invite.seeList')}
      </Button>
      <Button kind="outlined" onPress={() => setOutcome(null)}>
        {t('invite.more')}
      </Button>
    </Page>
  );
}
