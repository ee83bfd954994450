import type { LedgerVerification } from '@batente/domain';
import { Button, Notice } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Card } from '../../components/layouts/Card';
import { Page } from '../../components/layouts/Page';
import { DetailRow } from '../../components/lists/DetailRow';
import { EstablishmentFilter } from '../../components/lists/EstablishmentFilter';
import { Fact } from '../../components/lists/Fact';
import { Quiet } from '../../components/Quiet';
import { useMessages } from '../../hooks/messages';
import { useLedgerCheck } from '../../hooks/punch-history';
import { useScreenNavigation } from '../../navigation/screen';
import { useAccount } from '../../runtime/contexts';

function Verdict({ result: { fault, lastNsr, lastSeal } }: { result: LedgerVerification }): ReactNode {
  const { t } = useTranslation('punchHistory');
  const navigation = useScreenNavigation();
  if (fault) {
    const { kind, nsr, punchId: id } = fault;
    return (
      <Notice
        tone="error"
        title={nsr === null ? t('check.faultWithoutNsr') : t('check.faultAt', { nsr })}
        action={
          id
            ? { label: t('check.openPunch'), onPress: () => navigation.navigate('PunchDetail', { id }) }
            : undefined
        }
      >
        {`${t(`check.faults.${kind}`)} ${t('check.advice')}`}
      </Notice>
    );
  }
  if (lastNsr === 0) return <Notice>{t('check.nothingYet')}</Notice>;
  return (
    <>
      <Notice tone="success" icon="shield-check-outline" title={t('check.intact')}>
        {t('check.intactText', { count: lastNsr })}
      </Notice>
      <Card title={t('check.lastSeal')}>
        <DetailRow label="NSR" value={String(lastNsr)} />
        <DetailRow label="SHA-256" value={lastSeal} />
        <Quiet>{t('check.lastSealText')}</Quiet>
      </Card>
    </>
  );
}

function Check({ establishmentId }: { establishmentId: string }): ReactNode {
  const { t } = useTranslation(['punchHistory', 'common']);
  const { describe } = useMessages();
  const { progress, isRunning, error, run } = useLedgerCheck(establishmentId);
  const stage = isRunning ? 'running' : progress?.finished ? 'again' : 'start';
  return (
    <>
      <Button
        icon="shield-search"
        kind={stage === 'again' ? 'outlined' : 'filled'}
        busy={isRunning}
        onPress={run}
      >
        {error ? t('common:retry') : t(`check.${stage}`)}
      </Button>
      {error && <Notice tone="error">{describe(error)}</Notice>}
      {progress?.finished && <Verdict result={progress} />}
      {progress?.finished === false && (
        <>
          <View aria-hidden>
            <ProgressBar progress={progress.soundUpTo / progress.lastNsr} />
          </View>
          <Quiet centered>{t('check.progress', { done: progress.soundUpTo, total: progress.lastNsr })}</Quiet>
        </>
      )}
    </>
  );
}

export function LedgerCheckScreen(): ReactNode {
  const { t } = useTranslation('punchHistory');
  const [establishmentId, setEstablishmentId] = useState(useAccount().company.id);
  return (
    <Page intro={t('check.intro')}>
      <Card title={t('check.covers')}>
        <Fact icon="format-list-numbered">{t('check.sequence')}</Fact>
        <Fact icon="link-variant">{t('check.seals')}</Fact>
        <Fact icon="account-clock-outline">{t('check.contents')}</Fact>
        <Fact icon="file-document-edit-outline">{t('check.events')}</Fact>
        <Quiet>{`${t('check.notSealed')} ${t('check.notImported')}`}</Quiet>
      </Card>
      <EstablishmentFilter value={establishmentId} onChange={setEstablishmentId} />
      <Check key={establishmentId} establishmentId={establishmentId} />
    </Page>
  );
}
