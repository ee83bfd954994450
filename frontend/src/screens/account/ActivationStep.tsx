import { activationCodeIn, activationRequest } from '@batente/domain';
import { Button, layout, Notice, useTheme } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextField } from '../../components/forms/fields';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { useForm } from '../../components/forms/use-form';
import { Quiet } from '../../components/Quiet';
import { useSignIn } from '../../hooks/account';
import { useServices } from '../../runtime/contexts';

interface Props {
  /** From the link in the code's QR. It waits for a tap, so that a scanner's preview does not use it up. */
  code: string;
  onUseEmail(): void;
}

export function ActivationStep({ code, onUseEmail }: Props): ReactNode {
  const { t } = useTranslation(['activation', 'account']);
  const { colors } = useTheme();
  const { camera, QrScanner } = useServices();
  const { activate } = useSignIn();
  const [scan, setScan] = useState<'off' | 'searching' | 'otherQr' | 'noCamera'>('off');
  const form = useForm(activationRequest, { code }, (values) => activate(values.code));

  async function startScanning(): Promise<void> {
    setScan((await camera.requestAccess()) === 'granted' ? 'searching' : 'noCamera');
  }

  function onCode(text: string): void {
    const scanned = activationCodeIn(text);
    setScan(scanned ? 'off' : 'otherQr');
    if (scanned) form.setValue('code', scanned, { shouldValidate: true });
  }

  if (scan === 'searching' || scan === 'otherQr') {
    return (
      <>
        <View style={[styles.camera, { backgroundColor: colors.frame }]}>
          <QrScanner onCode={onCode} onFailure={() => setScan('noCamera')} />
        </View>
        {scan === 'otherQr' && <Notice tone="warning">{t('otherQr')}</Notice>}
        <Button kind="outlined" onPress={() => setScan('off')}>
          {t('stopScanning')}
        </Button>
      </>
    );
  }
  return (
    <>
      <Quiet centered>{t('intro')}</Quiet>
      {scan === 'noCamera' && <Notice tone="warning">{t('noCamera')}</Notice>}
      <TextField
        control={form.control}
        name="code"
        label={t('code')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form}>{t('account:signIn')}</SubmitButton>
      <Button kind="outlined" icon="qrcode-scan" onPress={startScanning}>
        {t('scan')}
      </Button>
      <Button kind="text" onPress={onUseEmail}>
        {t('useEmail')}
      </Button>
    </>
  );
}

const styles = StyleSheet.create({
  camera: { width: '100%', aspectRatio: 1, borderRadius: layout.radius, overflow: 'hidden' },
});
