import {
  formatCoordinates,
  isFarFromBrazil,
  type Site,
  type SiteFields,
  siteFields,
  siteForm,
  typedCoordinates,
  type Coordinates,
} from '@batente/domain';
import { Notice } from '@batente/ui';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NumberField, TextField } from '../../components/forms/fields';
import { FormBody } from '../../components/forms/FormBody';
import { useForm } from '../../components/forms/use-form';
import { Fieldset } from '../../components/layouts/Fieldset';
import { Page } from '../../components/layouts/Page';
import { QueryView } from '../../components/layouts/QueryView';
import { SiteMap } from '../../components/maps/SiteMap';
import { itemOf, useFreshOnOpening } from '../../hooks/api';
import { useCreateSite, useSites, useUpdateSite } from '../../hooks/sites';
import { useSettled } from '../../hooks/time';
import type { ScreenProps } from '../../navigation/screen';
import { useBackToOpener } from '../../navigation/use-back-to-list';
import { LocateButton } from './LocateButton';

const USUAL_RADIUS_M = 100;
/** Waits for typing to stop, since half-typed coordinates would raise the warning about a point far from Brazil. */
const TYPING_PAUSE_MS = 1000;

function SiteForm({ site, save }: { site?: Site; save(body: SiteFields): Promise<unknown> }): ReactNode {
  const { t } = useTranslation('sites');
  const leave = useBackToOpener('Sites');
  const { name = '', radiusM = USUAL_RADIUS_M, revision } = site ?? {};
  const form = useForm(
    siteForm,
    { revision, name, radiusM, centre: site ? formatCoordinates(site) : '' },
    (body) => save(body).then(leave),
  );
  const { control } = form;

  const typed = useWatch({ control });
  const centre = typedCoordinates.safeParse(typed.centre).data;
  const shownRadiusM = siteFields.shape.radiusM.safeParse(typed.radiusM).data ?? radiusM;
  const pausedOn = useSettled(typed.centre, TYPING_PAUSE_MS);
  const setCentre = (point: Coordinates): void =>
    form.setValue('centre', formatCoordinates(point), { shouldDirty: true, shouldValidate: true });

  return (
    <FormBody form={form}>
      <TextField control={control} name="name" label={t('name')} />
      <Fieldset legend={t('area')}>
        <SiteMap
          name={typed.name ?? ''}
          fence={centre ? { ...centre, radiusM: shownRadiusM } : null}
          onPick={setCentre}
        />
        <LocateButton onFound={setCentre} />
        <TextField
          control={control}
          name="centre"
          label={t('coordinates')}
          hint={t('coordinatesHint')}
          keyboardType="numbers-and-punctuation"
          autoComplete="off"
          autoCorrect={false}
        />
        {centre && pausedOn === typed.centre && isFarFromBrazil(centre) && (
          <Notice tone="warning">{t('farFromBrazil')}</Notice>
        )}
        <NumberField control={control} name="radiusM" label={t('radiusM')} hint={t('radiusHint')} />
      </Fieldset>
    </FormBody>
  );
}

export function NewSiteScreen(): ReactNode {
  const createSite = useCreateSite();
  return (
    <Page>
      <SiteForm save={(body) => createSite.mutateAsync({ body })} />
    </Page>
  );
}

export function EditSiteScreen({ route: { params } }: ScreenProps<'EditSite'>): ReactNode {
  const updateSite = useUpdateSite();
  return (
    <Page>
      <QueryView query={itemOf(useFreshOnOpening(useSites()), params.id)}>
        {(site) => <SiteForm site={site} save={(body) => updateSite.mutateAsync({ params, body })} />}
      </QueryView>
    </Page>
  );
}
