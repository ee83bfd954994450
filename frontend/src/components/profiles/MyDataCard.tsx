import { ignoreError } from '@batente/client/offline';
import { Button, ButtonRow } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDownload } from '../../hooks/download';
import { useMessages } from '../../hooks/messages';
import { useEraseCandidate, useMyProfile, useProfileDraft } from '../../hooks/profiles';
import { useAccount, useAppRuntime } from '../../runtime/contexts';
import { Card } from '../layouts/Card';
import { Quiet } from '../Quiet';

export function MyDataCard(): ReactNode {
  const { t } = useTranslation('profile');
  const { person, company } = useAccount();
  const { session } = useAppRuntime();
  const { confirm, showToast } = useMessages();
  const draft = useProfileDraft();
  const download = useDownload('downloadMyData');
  const erase = useEraseCandidate();
  const isCandidate = !useMyProfile().data?.formerEmployee && person.role === 'candidate';

  async function leave(): Promise<void> {
    await draft.discard();
    await session.getState().signOut();
    showToast(t('data.erased'));
  }

  async function askToErase(): Promise<void> {
    const question = {
      title: t('data.eraseTitle'),
      text: t('data.eraseQuestion', { company: company.legalName }),
      confirmLabel: t('data.eraseConfirm'),
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await erase.mutateAsync({ params: { personId: person.id } }).then(leave, ignoreError);
  }

  return (
    <Card title={t('data.title')}>
      <Quiet>{t(isCandidate ? 'data.candidate' : 'data.staff')}</Quiet>
      <ButtonRow>
        <Button
          kind="outlined"
          icon="download-outline"
          busy={download.isPending}
          onPress={() => download.mutate({})}
        >
          {t('data.download')}
        </Button>
        {isCandidate && (
          <Button
            kind="outlined"
            tone="error"
            icon="delete-outline"
            busy={erase.isPending}
            onPress={askToErase}
          >
            {t('data.erase')}
          </Button>
        )}
      </ButtonRow>
    </Card>
  );
}
