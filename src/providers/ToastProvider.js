import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Toast} from '@components/feedback/Toast';

const DURATIONS_MS = {success: 3000, info: 5000, danger: 7000};

const ToastContext = createContext(null);

export function ToastProvider({children}) {
  const [toast, setToast] = useState(null);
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
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}

/** @returns {(message: string, tone?: 'success' | 'info' | 'danger') => void} */
export function useToast() {
  return useContext(ToastContext);
}
