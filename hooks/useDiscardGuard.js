import { useNavigation, usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useDialog } from '../contexts/DialogContext.js';

/** Asks before leaving a changed form. Call the returned function once the form has been saved. */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const showDialog = useDialog();
  const isGuardingRef = useRef(true);

  const confirmDiscard = () =>
    showDialog({
      title: 'Discard your changes?',
      message: 'What you entered has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });

  usePreventRemove(isDirty, async ({ data }) => {
    if (!isGuardingRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function releaseGuard() {
    isGuardingRef.current = false;
  };
}
