import { create } from 'zustand';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Confirmation extends Question {
  resolve: (isConfirmed: boolean) => void;
}

export const useConfirmation = create<{ confirmation: Confirmation | null }>(() => ({ confirmation: null }));

/** Shows a dialog and returns whether the user confirmed. */
export function requestConfirmation(question: Question): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolve) => useConfirmation.setState({ confirmation: { ...question, resolve } }));
}

export function answerConfirmation(isConfirmed: boolean): void {
  useConfirmation.getState().confirmation?.resolve(isConfirmed);
  useConfirmation.setState({ confirmation: null });
}
