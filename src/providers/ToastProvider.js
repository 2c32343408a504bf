import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useState,
} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Toast} from '@components/feedback/Toast';

const DURATIONS_MS = {success: 3000, info: 5000, danger: 7000};

const ToastContext = createContext(null);
const OutletContext = createContext(null);

/** Shows the toast if no other outlet was mounted later. A modal covers the app, so each has its own. */
export function ToastOutlet() {
  const {toast, topOutletId, setOutletIds} = useContext(OutletContext);
  const id = useId();
  useEffect(() => {
    setOutletIds(ids => [...ids, id]);
    return () => setOutletIds(ids => ids.filter(otherId => otherId !== id));
  }, [id, setOutletIds]);
  return toast && id === topOutletId ? <Toast {...toast} /> : null;
}

export function ToastProvider({children}) {
  const [toast, setToast] = useState(null);
  const [outletIds, setOutletIds] = useState([]);
  const showToast = useCallback((message, tone = 'success') => {
    setToast({message, tone});
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.tone]);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      <OutletContext
        value={{toast, topOutletId: outletIds.at(-1), setOutletIds}}>
        {children}
        <ToastOutlet />
      </OutletContext>
    </ToastContext>
  );
}

/** @returns {(message: string, tone?: 'success' | 'info' | 'danger') => void} */
export function useToast() {
  return useContext(ToastContext);
}
