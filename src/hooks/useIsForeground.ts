import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

/** False as soon as the app starts to leave: later, iOS ignores a change of brightness. */
export function useIsForeground(): boolean {
  const [foreground, setForeground] = useState(
    AppState.currentState !== 'background',
  );
  useEffect(() => {
    const listener = AppState.addEventListener('change', status =>
      setForeground(status === 'active'),
    );
    return () => listener.remove();
  }, []);
  return foreground;
}
