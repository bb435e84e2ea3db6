import { useRef, useState } from 'react';
import { useToast } from '../contexts/ToastContext.js';
import { describeError } from '../services/errors.js';

export { describeError };

export function useErrorToast() {
  const showToast = useToast();
  return (error) => showToast(describeError(error));
}

/**
 * Wraps an async action for a button, as `[runAction, isRunning]`. A press during a run is
 * ignored. A failure goes to `onError(message)`, which defaults to a toast.
 */
export function useAction(action, onError) {
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  async function runAction(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      (onError ?? showToast)(describeError(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
