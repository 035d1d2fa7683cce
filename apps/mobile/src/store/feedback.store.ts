// The app's one dialog and one toast. Any code may call `confirm` and `showToast`.
import { create } from 'zustand';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Something is lost or cannot be undone: the dialog turns red. */
  destructive?: boolean;
}

export type ToastKind = 'success' | 'error' | 'info';

interface FeedbackState {
  dialog: (Question & { answer: (confirmed: boolean) => void }) | null;
  toast: { message: string; kind: ToastKind; until: number } | null;
  /** The open overlays, lowest first. Feedback is drawn in the top one, or it would be covered. */
  layers: string[];
}

export const useFeedbackStore = create<FeedbackState>(() => ({
  dialog: null,
  toast: null,
  layers: [],
}));

/** Resolves to false when the dialog is cancelled, dismissed or replaced by another. */
export function confirm(question: Question): Promise<boolean> {
  useFeedbackStore.getState().dialog?.answer(false);
  return new Promise(resolve => {
    const answer = (confirmed: boolean): void => {
      useFeedbackStore.setState({ dialog: null });
      resolve(confirmed);
    };
    useFeedbackStore.setState({ dialog: { ...question, answer } });
  });
}

const TOAST_MS: Record<ToastKind, number> = { success: 4000, info: 5000, error: 8000 };

export function showToast(message: string, kind: ToastKind = 'success'): void {
  useFeedbackStore.setState({ toast: { message, kind, until: Date.now() + TOAST_MS[kind] } });
}

export function hideToast(): void {
  useFeedbackStore.setState({ toast: null });
}

/** News of a success gives way as soon as the user goes on, since it may lie over their next button. */
export function hideSuccessToast(): void {
  if (useFeedbackStore.getState().toast?.kind === 'success') hideToast();
}

/** Puts a layer on top, and returns the function that removes it. */
export function addLayer(id: string): () => void {
  useFeedbackStore.setState(({ layers }) => ({ layers: [...layers, id] }));
  return () =>
    useFeedbackStore.setState(({ layers }) => ({ layers: layers.filter(each => each !== id) }));
}
