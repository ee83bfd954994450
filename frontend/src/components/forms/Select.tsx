import { fonts, useTheme } from '@batente/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import DropDownPicker from 'react-native-dropdown-picker';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SelectProps } from './control-props';
import { Outline } from './Outline';

export function Select({ value, onChange, options, ...outline }: SelectProps): ReactNode {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const [open, setOpen] = useState(false);
  return (
    <Outline {...outline}>
      <DropDownPicker
        open={open}
        setOpen={setOpen}
        items={options}
        value={value}
        setValue={(next) => onChange(next(value))}
        placeholder={options.find((option) => option.value === value)?.label ?? t('choose')}
        translation={{ NOTHING_TO_SHOW: t('noResults') }}
        // A list that drops down inside a scrolling form would be clipped by it.
        listMode="MODAL"
        dropDownDirection="BOTTOM"
        modalTitle={outline.label}
        modalContentContainerStyle={{
          backgroundColor: colors.surface,
          paddingTop: top,
          paddingBottom: bottom,
        }}
        listItemContainerStyle={{ height: 52 }}
        props={{ accessibilityLabel: outline.label, accessibilityRole: 'combobox' }}
        theme={dark ? 'DARK' : 'LIGHT'}
        style={{ borderWidth: 0, backgroundColor: 'transparent', paddingHorizontal: 15 }}
        textStyle={{ color: colors.onSurface, fontFamily: fonts.regular, fontSize: 16 }}
      />
    </Outline>
  );
}
