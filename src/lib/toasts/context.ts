import {createContext} from 'react';

import {useRequiredContext} from '@sotto/lib/useRequiredContext';

export type ToastKind = 'success' | 'info' | 'error';

/** `kind` is 'success' by default. */
export type ShowToast = (text: string, kind?: ToastKind) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
