import type { Coordinates } from '@batente/domain';
import { Button, FieldNote } from '@batente/ui';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormats } from '../../i18n/formats';
import { useServices } from '../../runtime/contexts';
import { withTimeout } from '../../services/with-timeout';

/** A fix that came much later would overwrite whatever was typed meanwhile. */
const TIMEOUT_MS = 20_000;

export function LocateButton({ onFound }: { onFound(point: Coordinates): void }): ReactNode {
  const { t } = useTranslation('sites');
  const { distance } = useFormats();
  const { locate } = useServices();
  const { data, isPending, mutate } = useMutation({
    mutationFn: () => withTimeout(TIMEOUT_MS, locate(), { status: 'unavailable' }),
    onSuccess: (deviceLocation) => deviceLocation.status === 'found' && onFound(deviceLocation.fix),
  });

  return (
    <View>
      <Button kind="outlined" icon="crosshairs-gps" busy={isPending} onPress={mutate}>
        {t('locate.button')}
      </Button>
      {data?.status === 'found' ? (
        <FieldNote hint={t('locate.accuracy', { distance: distance(data.fix.accuracyM) })} />
      ) : (
        <FieldNote error={data && t(`locate.${data.status}`)} />
      )}
    </View>
  );
}
