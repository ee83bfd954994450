import { createStore, type StoreApi } from 'zustand/vanilla';

interface Toast {
  text: string;
  tone: 'success' | 'error';
}

export interface Question {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface MessagesState {
  toast: Toast | null;
  question: (Question & { answer(confirmed: boolean): void }) | null;
  showToast(text: string, tone?: Toast['tone']): void;
  confirm(question: Question): Promise<boolean>;
}

/** The one toast and the one confirmation dialog that lie over every screen. */
export function createMessagesStore(): StoreApi<MessagesState> {
  return createStore<MessagesState>((set, get) => ({
    toast: null,
    question: null,
    showToast: (text, tone = 'success') => set({ toast: { text, tone } }),
    confirm: (question) =>
      new Promise((resolve) => {
        get().question?.answer(false);
        function answer(confirmed: boolean): void {
          set({ question: null });
          resolve(confirmed);
        }
        set({ question: { ...question, answer } });
      }),
  }));
}
