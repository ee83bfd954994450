import { Button, type IconName, layout, Notice, Spinner, type Tone } from '@batente/ui';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';
import { Card } from '../../components/layouts/Card';
import { Page } from '../../components/layouts/Page';
import { Row } from '../../components/layouts/Row';
import { Quiet } from '../../components/Quiet';
import { StatusChip } from '../../components/StatusChip';
import { useMessages } from '../../hooks/messages';
import { useLanguage } from '../../i18n/formats';
import { useServices } from '../../runtime/contexts';
import { CHECK_NAMES, type Finding } from './checks';
import { useDeviceCheck } from './use-device-check';

const LOOKS: Record<Finding['verdict'], { tone: Tone; icon: IconName }> = {
  ok: { tone: 'success', icon: 'check-circle-outline' },
  warning: { tone: 'warning', icon: 'alert-outline' },
  failed: { tone: 'error', icon: 'close-circle-outline' },
};

export function DeviceCheckScreen(): ReactNode {
  const { t } = useTranslation('device');
  const language = useLanguage();
  const { camera, files, description } = useServices();
  const { showError } = useMessages();
  const { stage, findings, cameraRef, run } = useDeviceCheck();
  const troubles = Object.values(findings).filter(({ verdict }) => verdict !== 'ok').length;

  function sentenceOf({ says, figures = {} }: Finding): string {
    const written = Object.entries(figures).map(([name, value]) => [
      name,
      value.toLocaleString(language, { maximumFractionDigits: 1 }),
    ]);
    return t(`findings.${says}`, { replace: Object.fromEntries(written) });
  }

  function share(): void {
    const lines = CHECK_NAMES.flatMap((name) => {
      const finding = findings[name];
      return finding
        ? `${t(`checks.${name}`)}: ${t(`verdicts.${finding.verdict}`)}. ${sentenceOf(finding)}`
        : [];
    });
    const bytes = new TextEncoder().encode([description, '', ...lines, ''].join('\n'));
    files.share({ name: t('fileName'), mimeType: 'text/plain', bytes }).catch(showError);
  }

  return (
    <Page intro={t('intro')}>
      {stage === 'done' && (
        <Notice tone={troubles ? 'warning' : 'success'}>
          {troubles ? t('troubles', { count: troubles }) : t('allWell')}
        </Notice>
      )}
      <Row>
        {stage === 'done' && (
          <Button icon="share-variant-outline" onPress={share} style={styles.button}>
            {t('share')}
          </Button>
        )}
        <Button
          kind={stage === 'done' ? 'outlined' : 'filled'}
          busy={stage === 'running'}
          onPress={run}
          style={styles.button}
        >
          {t(`run.${stage}`)}
        </Button>
      </Row>
      <Card>
        {CHECK_NAMES.map((name, index) => {
          const finding = findings[name];
          return (
            <Fragment key={name}>
              {index > 0 && <Divider />}
              <View role="group" aria-label={t(`checks.${name}`)} style={styles.check}>
                <Row style={styles.heading}>
                  <Text variant="titleSmall">{t(`checks.${name}`)}</Text>
                  {finding && (
                    <StatusChip {...LOOKS[finding.verdict]}>{t(`verdicts.${finding.verdict}`)}</StatusChip>
                  )}
                  {!finding && stage === 'running' && <Spinner label={t('run.running')} />}
                </Row>
                {finding && <Quiet>{sentenceOf(finding)}</Quiet>}
                {name === 'camera' && cameraRef && (
                  <View style={styles.camera}>
                    <camera.FacePreview ref={cameraRef} />
                  </View>
                )}
              </View>
            </Fragment>
          );
        })}
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  check: { gap: 4 },
  heading: { justifyContent: 'space-between', alignContent: 'center', minHeight: 26 },
  camera: { width: 150, height: 200, alignSelf: 'center', borderRadius: layout.radius, overflow: 'hidden' },
});
