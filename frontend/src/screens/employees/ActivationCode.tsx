import { formatMoment, type IssuedActivationCode, type Person } from '@batente/domain';
import { Button, layout } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import QRCode from 'react-native-qrcode-svg';
import { Dialog } from '../../components/modals/Dialog';
import { Quiet } from '../../components/Quiet';
import { useApiMutation } from '../../hooks/api';
import { useDownload } from '../../hooks/download';
import { useMessages } from '../../hooks/messages';
import { useAccount } from '../../runtime/contexts';

/** Those who have an e-mail are left out of the PDF. */
export function PrintActivationCodesButton({
  personIds,
  kind,
}: {
  personIds: string[];
  kind: 'outlined' | 'text';
}): ReactNode {
  const { t } = useTranslation('activation');
  const cards = useDownload('printActivationCodes', 'open');
  return (
    <Button kind={kind} busy={cards.isPending} onPress={() => cards.mutate({ body: { personIds } })}>
      {t('printMany')}
    </Button>
  );
}

interface DialogProps {
  person: Person;
  issued: IssuedActivationCode;
  onClose(): void;
}

function ActivationCodeDialog({
  person: { id, displayName: name },
  issued,
  onClose,
}: DialogProps): ReactNode {
  const { t } = useTranslation(['activation', 'common']);
  const { showToast } = useMessages();
  const card = useDownload('printActivationCodes', 'open');
  const revocation = useApiMutation('revokeActivationCode');
  const until = formatMoment(useAccount().company.timezone, issued.expiresAt);

  function onRevoked(): void {
    onClose();
    showToast(t('revoked'));
  }
  return (
    <Dialog
      title={t('code')}
      onClose={onClose}
      closeLabel={t('common:close')}
      action={{
        label: t('print'),
        busy: card.isPending,
        onPress: () => card.mutate({ body: { personIds: [id] } }),
      }}
    >
      <Quiet>{t('explanation', { name, host: issued.url.split('/')[2], until })}</Quiet>
      <View role="img" aria-label={t('qr')} style={styles.qr}>
        <QRCode value={issued.url} size={200} quietZone={20} />
      </View>
      <Text selectable variant="titleLarge" style={styles.code}>
        {issued.code}
      </Text>
      <Button
        kind="text"
        tone="error"
        busy={revocation.isPending}
        onPress={() => revocation.mutate({ params: { id } }, { onSuccess: onRevoked })}
      >
        {t('revoke')}
      </Button>
    </Dialog>
  );
}

export function ActivationCodeButton({ person }: { person: Person }): ReactNode {
  const { t } = useTranslation('activation');
  const issue = useApiMutation('issueActivationCode');
  return (
    <>
      <Button
        kind="outlined"
        icon="qrcode"
        busy={issue.isPending}
        onPress={() => issue.mutate({ params: { id: person.id } })}
      >
        {t('code')}
      </Button>
      {issue.data && <ActivationCodeDialog person={person} issued={issue.data} onClose={issue.reset} />}
    </>
  );
}

const styles = StyleSheet.create({
  qr: { alignSelf: 'center', borderRadius: layout.radius, overflow: 'hidden' },
  code: { textAlign: 'center', letterSpacing: 1 },
});
