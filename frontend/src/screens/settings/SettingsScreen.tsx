import { formatCnpj, type Language } from '@batente/domain';
import { Button, ButtonRow } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ChoiceChips } from '../../components/forms/Chips';
import { Toggle } from '../../components/forms/Toggle';
import { Card } from '../../components/layouts/Card';
import { Page } from '../../components/layouts/Page';
import { MyDataCard } from '../../components/profiles/MyDataCard';
import { Quiet } from '../../components/Quiet';
import { useSignOut, useUpdateCompany, useUpdatePreferences } from '../../hooks/account';
import type { ScreenProps } from '../../navigation/screen';
import { useAccount, useAppRuntime } from '../../runtime/contexts';
import type { Preferences } from '../../stores/preferences';
import { EraseFaceButton } from '../face/EraseFaceButton';
import { ConsentNotice } from '../shared-clock/ConsentNotice';
import { NotificationsCard } from './NotificationsCard';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation(['settings', 'common', 'device']);
  const { person, company } = useAccount();
  const { preferences, i18n } = useAppRuntime();
  const { language, appearance } = useStore(preferences);
  const updatePreferences = useUpdatePreferences();
  const updateCompany = useUpdateCompany();
  const signOut = useSignOut();

  function chooseLanguage(choice: Preferences['language']): void {
    preferences.setState({ language: choice });
    // E-mails follow the language of the app.
    updatePreferences.mutate({ body: { language: i18n.language as Language } });
  }

  return (
    <Page>
      <NotificationsCard />
      {person.role === 'hr' && (
        <Card title={t('company')}>
          <Quiet>{`${company.legalName} · ${formatCnpj(company.cnpj)}`}</Quiet>
          <Toggle
            label={t('allowNoLocation')}
            hint={t('allowNoLocationHint')}
            value={company.allowNoLocation}
            onChange={(allowNoLocation) => updateCompany.mutate({ body: { allowNoLocation } })}
          />
          <ButtonRow>
            <Button kind="outlined" icon="pencil-outline" onPress={() => navigation.navigate('Company')}>
              {t('editCompany')}
            </Button>
          </ButtonRow>
        </Card>
      )}
      <Card title={t('device')}>
        <ChoiceChips
          label={t('language')}
          value={language}
          onChange={chooseLanguage}
          options={[
            { value: 'system', label: t('system') },
            { value: 'pt', label: 'Português' },
            { value: 'en', label: 'English' },
          ]}
        />
        <ChoiceChips
          label={t('appearance')}
          value={appearance}
          onChange={(choice) => preferences.setState({ appearance: choice })}
          options={APPEARANCES.map((value) => ({ value, label: t(value) }))}
        />
        <ButtonRow>
          <Button kind="outlined" icon="cellphone-check" onPress={() => navigation.navigate('DeviceCheck')}>
            {t('device:title')}
          </Button>
        </ButtonRow>
      </Card>
      {person.faceEnrolledAt && (
        <Card title={t('face')}>
          <Quiet>{t('faceText')}</Quiet>
          <ConsentNotice />
          <ButtonRow>
            <EraseFaceButton personId={person.id} />
          </ButtonRow>
        </Card>
      )}
      <MyDataCard />
      <Button kind="outlined" tone="error" icon="logout" onPress={signOut}>
        {t('common:signOut')}
      </Button>
    </Page>
  );
}
