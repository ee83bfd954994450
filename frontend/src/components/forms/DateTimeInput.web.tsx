import type { ReactNode } from 'react';
import { useBrowserInputStyle } from './browser-input-style';
import type { DateTimeInputProps } from './control-props';
import { Outline } from './Outline';

export function DateTimeInput({
  mode,
  value,
  onChange,
  spokenLabel,
  ...outline
}: DateTimeInputProps): ReactNode {
  return (
    <Outline {...outline}>
      <input
        type={mode}
        aria-label={spokenLabel ?? outline.label}
        aria-invalid={Boolean(outline.error)}
        max={mode === 'date' ? '2199-12-31' : undefined}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={useBrowserInputStyle()}
      />
    </Outline>
  );
}
