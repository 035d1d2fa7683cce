// Asks before a form with unsaved changes is left.
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';
import { goBack } from '@/lib/navigation';
import { confirm } from '@/store/feedback.store';
import { useBrowserLeaveGuard } from './useBrowserLeaveGuard';

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });

/** Returns `leave`, which navigates (back, by default) without asking: call it after a save. */
export function useLeaveGuard(hasUnsavedChanges: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  useBrowserLeaveGuard(hasUnsavedChanges);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isSaved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return useCallback((navigate = goBack) => {
    isSaved.current = true;
    navigate();
  }, []);
}
