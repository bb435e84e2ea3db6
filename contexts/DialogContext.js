import { createContext, use } from 'react';

export const DialogContext = createContext(null);

/**
 * Returns `showDialog({title, message, confirmLabel, alternativeLabel, cancelLabel,
 * isDestructive})`, which resolves to 'confirm', 'alternative', or null if cancelled.
 */
export const useDialog = () => use(DialogContext);
