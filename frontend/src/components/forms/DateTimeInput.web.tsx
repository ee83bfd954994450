import type { ReactNode, SyntheticEvent } from 'react';
import { useBrowserInputStyle } from './browser-input-style';
import type { DateTimeInputProps } from './control-props';
import { Outline } from './Outline';

// The browser reports a half-typed date or 31 February as empty, which an optional field would save as none.
const UNFINISHED = 'unfinished';

export function DateTimeInput({
  mode,
  value,
  onChange,
  spokenLabel,
  focusRef,
  ...outline
}: DateTimeInputProps): ReactNode {
  function report({ currentTarget: input }: SyntheticEvent<HTMLInputElement>): void {
    const typed = input.validity.badInput ? UNFINISHED : input.value;
    if (typed !== value) onChange(typed);
  }
  return (
    <Outline {...outline}>
      <input
        ref={focusRef}
        type={mode}
        aria-label={spokenLabel ?? outline.label}
        aria-invalid={Boolean(outline.error)}
        max={mode === 'date' ? '2199-12-31' : undefined}
        value={value === UNFINISHED ? '' : value}
        onChange={report}
        onBlur={report}
        style={useBrowserInputStyle(outline.error)}
      />
    </Outline>
  );
}
