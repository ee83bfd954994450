import {
  type Closing,
  type ClosingPeriod,
  formatDateRange,
  OPEN_ITEM_KINDS,
  reopeningFields,
} from '@batente/domain';
import { Notice } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { TextField } from '../../components/forms/fields';
import { FormDialog } from '../../components/forms/FormDialog';
import { useForm } from '../../components/forms/use-form';
import { QueryView } from '../../components/layouts/QueryView';
import { Row } from '../../components/layouts/Row';
import { Dialog } from '../../components/modals/Dialog';
import { Quiet } from '../../components/Quiet';
import { useClosePeriod, useOpenItemCounts, useReopenClosing } from '../../hooks/closings';
import { useMessages } from '../../hooks/messages';
import { OpenItemChips } from './open-items';

export function CloseDialog({ period, onClose }: { period: ClosingPeriod; onClose(): void }): ReactNode {
  const { t } = useTranslation('closings');
  const closePeriod = useClosePeriod();
  const counts = useOpenItemCounts(period);
  const acceptOpenItems = OPEN_ITEM_KINDS.some((kind) => counts.data?.[kind]);

  return (
    <Dialog
      title={t('close.title', { dates: formatDateRange(period.from, period.to) })}
      onClose={onClose}
      action={{
        label: t(acceptOpenItems ? 'close.anyway' : 'close.action'),
        busy: closePeriod.isPending || counts.isFetching,
        onPress: () => closePeriod.mutate({ body: { ...period, acceptOpenItems } }, { onSuccess: onClose }),
      }}
    >
      <Quiet>{t('close.effect')}</Quiet>
      <QueryView query={counts}>
        {(found) => (
          <>
            {found.absences > 0 && (
              <Notice tone="warning">{t('close.absences', { count: found.absences })}</Notice>
            )}
            {acceptOpenItems && (
              <>
                <Text variant="bodyLarge">{t('close.openItems')}</Text>
                <Row>
                  <OpenItemChips counts={found} />
                </Row>
              </>
            )}
          </>
        )}
      </QueryView>
    </Dialog>
  );
}

export function ReopenDialog({ closing, onClose }: { closing: Closing; onClose(): void }): ReactNode {
  const { t } = useTranslation('closings');
  const { showToast } = useMessages();
  const reopen = useReopenClosing();
  const form = useForm(reopeningFields, { comment: '' }, async (body) => {
    await reopen.mutateAsync({ params: { id: closing.id }, body });
    showToast(t('reopen.done'));
    onClose();
  });

  return (
    <FormDialog
      title={t('reopen.title', { dates: formatDateRange(closing.from, closing.to) })}
      onClose={onClose}
      form={form}
      submitLabel={t('reopen.action')}
      focusOn="comment"
    >
      <Quiet>{t('reopen.effect')}</Quiet>
      <TextField control={form.control} name="comment" label={t('reopen.reason')} multiline />
    </FormDialog>
  );
}
