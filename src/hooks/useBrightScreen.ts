import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useServices} from '../context/servicesContext';
import {useIsForeground} from './useIsForeground';

/** Full brightness for a scanner, only while the barcode is really in view. */
export function useBrightScreen(barcodeShown: boolean): void {
  const {brightness} = useServices();
  const focused = useIsFocused();
  const foreground = useIsForeground();
  const bright = barcodeShown && focused && foreground;

  useEffect(() => {
    if (bright) {
      brightness.raise();
      return () => {
        brightness.restore();
      };
    }
  }, [bright, brightness]);
}
