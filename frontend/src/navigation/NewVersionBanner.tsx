import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../runtime/contexts';
import { Banner } from './Banner';

/** Offers the reload and never forces it, since a punch or a form may be under way. */
export function NewVersionBanner(): ReactNode {
  const { t } = useTranslation('device');
  const { newVersion } = useServices();
  const [reload, setReload] = useState<() => void>();
  useEffect(() => void newVersion?.then((switchOver) => setReload(() => switchOver)), [newVersion]);

  if (!reload) return null;
  return (
    <Banner tone="info" icon="update" action={{ label: t('newVersion.reload'), onPress: reload }}>
      {t('newVersion.text')}
    </Banner>
  );
}
