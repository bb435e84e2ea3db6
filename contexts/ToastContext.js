import { createContext, use } from 'react';

export const ToastContext = createContext(null);

/** Returns `showToast(message)`. */
export const useToast = () => use(ToastContext);
