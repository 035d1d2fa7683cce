// Asks before a form with unsaved changes is left.
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';
import { goBack } from '@/lib/navigation';
import { confirm } from '@/store/feedback.store';
import { useBrowserLeaveGuard } from './useBrowserLeaveGuard';

/** Returns `leave`, which navigates (back, by default) without asking: call it after a save. */
export function useLeaveGuard(hasUnsavedChanges: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  useBrowserLeaveGuard(hasUnsavedChanges);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const mayLeave =
      isSaved.current ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'What you entered here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return useCallback((navigate = goBack) => {
    isSaved.current = true;
    navigate();
  }, []);
}
