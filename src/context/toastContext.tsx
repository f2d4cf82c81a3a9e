import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {Keyboard} from 'react-native';
import {SECOND} from '../../domain/time';
import {ToastCard, type ToastMessage} from '../components/ToastCard';

const TIME_ON_SCREEN = 6 * SECOND;

/** Null takes the present one away. */
type ShowToast = (message: ToastMessage | null) => void;

const ToastContext = createContext<ShowToast>(() => {});

export function ToastHost({children}: PropsWithChildren): ReactNode {
  const [message, setMessage] = useState<ToastMessage | null>(null);

  useEffect(() => {
    if (message) {
      // The keyboard would cover it.
      Keyboard.dismiss();
      const timer = setTimeout(() => setMessage(null), TIME_ON_SCREEN);
      return () => clearTimeout(timer);
    }
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      {message && (
        <ToastCard message={message} onDismiss={() => setMessage(null)} />
      )}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  return useContext(ToastContext);
}
