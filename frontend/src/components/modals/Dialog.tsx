import type { ReactNode } from 'react';
import { DialogFrame, type DialogProps } from './DialogFrame';
import { QuestionDialog } from './QuestionDialog';

export type { DialogProps };

/** Shown for as long as it is mounted. */
export function Dialog({ children, ...frame }: DialogProps): ReactNode {
  return (
    <DialogFrame {...frame}>
      {children}
      <QuestionDialog />
    </DialogFrame>
  );
}
