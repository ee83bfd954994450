import { Icon } from '@batente/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBrowserInputStyle } from './browser-input-style';
import type { SelectProps } from './control-props';
import { Outline } from './Outline';

/** The browser's own select, since the phone's dropdown ignores keyboards and screen readers on the web. */
export function Select({ value, onChange, options, focusRef, ...outline }: SelectProps): ReactNode {
  const { t } = useTranslation();
  const style = {
    ...useBrowserInputStyle(outline.error),
    appearance: 'none',
    padding: '0 36px 0 15px',
    textOverflow: 'ellipsis',
  } as const;
  return (
    <Outline {...outline}>
      <select
        ref={focusRef}
        aria-label={outline.label}
        aria-invalid={Boolean(outline.error)}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={style}
      >
        {!options.some((option) => option.value === value) && (
          <option value={value} disabled>
            {t('choose')}
          </option>
        )}
        {options.map((option) => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
      <View style={{ position: 'absolute', right: 8, pointerEvents: 'none' }}>
        <Icon name="menu-down" size={24} />
      </View>
    </Outline>
  );
}
