import { MAX_CUT_OFF_DAY } from '@batente/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Select } from '../../components/forms/Select';
import { FilterButton } from '../../components/lists/FilterButton';
import { Dialog } from '../../components/modals/Dialog';
import { Quiet } from '../../components/Quiet';
import { useUpdateCompany } from '../../hooks/account';
import { useAccount } from '../../runtime/contexts';

const MONTH_END = 'last';

export function CutOffButton({ onChange }: { onChange(): void }): ReactNode {
  const { t } = useTranslation(['closings', 'common']);
  const { cutOffDay } = useAccount().company;
  const updateCompany = useUpdateCompany();
  const [choice, setChoice] = useState<string>();
  const days = Array.from({ length: MAX_CUT_OFF_DAY }, (_, index) => String(MAX_CUT_OFF_DAY - index));

  function save(): void {
    const body = { cutOffDay: choice === MONTH_END ? null : Number(choice) };
    updateCompany.mutate(
      { body },
      {
        onSuccess() {
          setChoice(undefined);
          onChange();
        },
      },
    );
  }

  return (
    <>
      <FilterButton
        icon="calendar-end"
        name={t('cutOff.title')}
        value={cutOffDay ? t('cutOff.onDay', { day: cutOffDay }) : t('cutOff.atMonthEnd')}
        onPress={() => setChoice(String(cutOffDay ?? MONTH_END))}
      />
      {choice !== undefined && (
        <Dialog
          title={t('cutOff.title')}
          onClose={() => setChoice(undefined)}
          action={{ label: t('common:save'), onPress: save, busy: updateCompany.isPending }}
        >
          <Quiet>{t('cutOff.hint')}</Quiet>
          <Select
            label={t('cutOff.label')}
            options={[
              { value: MONTH_END, label: t('cutOff.monthEnd') },
              ...days.map((day) => ({ value: day, label: day })),
            ]}
            value={choice}
            onChange={setChoice}
          />
        </Dialog>
      )}
    </>
  );
}
