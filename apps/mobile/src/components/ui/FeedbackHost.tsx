// Draws the dialog and the toast while its layer is the top one. The app's root has no layer.
import type { ReactElement } from 'react';
import { useFeedbackStore } from '@/store/feedback.store';
import { DialogHost } from './DialogHost';
import { ToastHost } from './ToastHost';

export function FeedbackHost({ layer }: { layer?: string }): ReactElement | null {
  const isOnTop = useFeedbackStore(state => state.layers.at(-1) === layer);
  if (!isOnTop) return null;
  return (
    <>
      <ToastHost />
      <DialogHost />
    </>
  );
}
