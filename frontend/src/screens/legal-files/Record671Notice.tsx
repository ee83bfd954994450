import type { Record671 } from '@batente/domain';
import { Button, Notice } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '../../components/lists/Fact';
import { useScreenNavigation } from '../../navigation/screen';

/** What ordinance 671's files would lack, once that layout is chosen, and the way to its requirements. */
export function Record671Notice({ record, isChosen }: { record: Record671; isChosen: boolean }): ReactNode {
  const { t } = useTranslation(['legalFiles', 'record671']);
  const navigation = useScreenNavigation();
  const { establishment, started, withoutCpf, certificate } = record;
  const isSigned = certificate?.expired === false;
  const lacks = [
    !started && t('export.notStarted'),
    withoutCpf.count > 0 && t('record671:cpfs.without', { count: withoutCpf.count }),
    !isSigned && t('export.unsigned'),
  ].filter(Boolean);
  return (
    <>
      {isChosen && lacks.length > 0 && <Notice tone="warning">{lacks.join(' ')}</Notice>}
      {isChosen && isSigned && <Fact icon="file-sign">{t('export.signed')}</Fact>}
      <Button
        kind="text"
        icon="clipboard-check-outline"
        onPress={() => navigation.navigate('Record671', { establishmentId: establishment.id })}
        style={{ alignSelf: 'flex-start' }}
      >
        {t(started ? 'export.requirements' : 'export.setUp')}
      </Button>
    </>
  );
}
