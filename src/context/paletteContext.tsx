import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {useColorScheme} from 'react-native';
import {useAppSelector} from '../hooks/useRedux';
import {DARK, LIGHT, type Palette} from '../utils/palette';

const PaletteContext = createContext(LIGHT);

export function PaletteProvider({children}: PropsWithChildren): ReactNode {
  const choice = useAppSelector(state => state.preferences.theme);
  const phoneScheme = useColorScheme();
  const scheme = choice === 'system' ? phoneScheme : choice;
  return (
    <PaletteContext value={scheme === 'dark' ? DARK : LIGHT}>
      {children}
    </PaletteContext>
  );
}

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

export function useIsDark(): boolean {
  return usePalette() === DARK;
}
