import type { ReactNode } from 'react';
import { QuestionDialog } from './QuestionDialog';
import { Toast } from './Toast';

export function MessageHost(): ReactNode {
  return (
    <>
      <Toast />
      <QuestionDialog />
    </>
  );
}
