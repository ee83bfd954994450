import { DAY_MS, formatDate, type Record671, wallClock } from '@batente/domain';
import { Button } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider, Text } from 'react-native-paper';
import { Card } from '../../components/layouts/Card';
import { Row } from '../../components/layouts/Row';
import { ShortList } from '../../components/lists/ShortList';
import { Quiet } from '../../components/Quiet';
import { StatusChip } from '../../components/StatusChip';
import { useServerNow } from '../../hooks/time';
import { useScreenNavigation } from '../../navigation/screen';
import { useAccount } from '../../runtime/contexts';

const EXPIRY_WARNING_MS = 30 * DAY_MS;

const LOOKS = {
  inPlace: { tone: 'success', icon: 'check' },
  missing: { tone: 'error', icon: 'alert-circle-outline' },
  unsigned: { tone: 'warning', icon: 'alert-outline' },
  attention: { tone: 'warning', icon: 'alert-outline' },
  unknown: { tone: 'neutral', icon: 'help-circle-outline' },
} as const;

interface ItemProps {
  name: 'address' | 'cpfs' | 'inpiNumber' | 'developer' | 'certificate' | 'attestation';
  state: keyof typeof LOOKS;
  /** What is in place, or what is wrong with it. */
  detail?: string | null;
  children?: ReactNode;
}

function Requirement({ name, state, detail, children }: ItemProps): ReactNode {
  const { t } = useTranslation('record671');
  return (
    <View style={{ gap: 2 }}>
      <Row style={{ justifyContent: 'space-between' }}>
        <Text variant="titleSmall" style={{ flexShrink: 1 }}>
          {t(`${name}.title`)}
        </Text>
        <StatusChip {...LOOKS[state]}>{t(`states.${state}`)}</StatusChip>
      </Row>
      {detail ? <Text variant="bodyMedium">{detail}</Text> : null}
      {state !== 'inPlace' && <Quiet>{t(`${name}.who`)}</Quiet>}
      {children}
    </View>
  );
}

function Certificate({ certificate }: Pick<Record671, 'certificate'>): ReactNode {
  const { t } = useTranslation('record671');
  const { timezone } = useAccount().company;
  const now = useServerNow();
  if (!certificate) return <Requirement name="certificate" state="unsigned" detail={t('certificate.none')} />;

  const { name, expiresAt, expired, hasChain } = certificate;
  const date = formatDate(wallClock(timezone, expiresAt).date);
  const needsAttention = !hasChain || Date.parse(expiresAt) - now < EXPIRY_WARNING_MS;
  const validity = t(expired ? 'certificate.expired' : 'certificate.valid', { name, date });
  return (
    <Requirement
      name="certificate"
      state={expired ? 'unsigned' : needsAttention ? 'attention' : 'inPlace'}
      detail={hasChain ? validity : `${validity} ${t('certificate.noChain')}`}
    />
  );
}

/** What the ordinance asks for, whether it is in place, and who can supply it. */
export function Requirements({ record }: { record: Record671 }): ReactNode {
  const { t } = useTranslation('record671');
  const navigation = useScreenNavigation();
  const { establishment, missing, withoutCpf, inpiNumber, developer, certificate } = record;
  const required = (name: Record671['missing'][number]): ItemProps => ({
    name,
    state: missing.includes(name) ? 'missing' : 'inPlace',
  });
  return (
    <Card style={{ gap: 12 }}>
      <Requirement {...required('address')} detail={establishment.address} />
      <Divider />
      <Requirement {...required('cpfs')} detail={t('cpfs.without', { count: withoutCpf.count })}>
        <ShortList items={withoutCpf.people} total={withoutCpf.count} gap={0}>
          {({ id, name }) => (
            <Button
              kind="text"
              icon="pencil-outline"
              onPress={() => navigation.navigate('Employee', { id })}
              style={{ alignSelf: 'flex-start' }}
            >
              {name}
            </Button>
          )}
        </ShortList>
      </Requirement>
      <Divider />
      <Requirement {...required('inpiNumber')} detail={inpiNumber} />
      <Divider />
      <Requirement
        {...required('developer')}
        detail={developer && `${developer.name} · ${developer.email}`}
      />
      <Divider />
      <Certificate certificate={certificate} />
      <Divider />
      <Requirement name="attestation" state="unknown" />
    </Card>
  );
}
