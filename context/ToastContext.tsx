import {
  createContext,
  use,
  useCallback,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";

import { Toast, type ToastMessage, type ToastTone } from "@/components/ui/Toast";

interface ToastActions {
  /** Show `text` for a few seconds instead of any current toast. `tone` defaults to "info". */
  showToast: (text: string, tone?: ToastTone) => void;
}

const ToastContext = createContext<ToastActions | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [message, setMessage] = useState<ToastMessage | null>(null);
  const actions = useMemo<ToastActions>(
    () => ({ showToast: (text, tone = "info") => setMessage({ text, tone }) }),
    [],
  );
  const hideToast = useCallback(() => setMessage(null), []);

  return (
    <ToastContext value={actions}>
      {children}
      {message && <Toast message={message} onDismiss={hideToast} />}
    </ToastContext>
  );
}

export function useToast(): ToastActions {
  const actions = use(ToastContext);
  if (!actions) {
    throw new Error("useToast requires a ToastProvider ancestor");
  }
  return actions;
}
