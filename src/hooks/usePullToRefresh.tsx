import {useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {usePalette} from '../context/paletteContext';

/** The spinner shows for a pull only, not for refreshes that the app starts itself. */
export function usePullToRefresh(
  refresh: () => PromiseLike<unknown>,
): ReactElement<RefreshControlProps> {
  const {accent, surface} = usePalette();
  const [pulled, setPulled] = useState(false);

  async function onRefresh(): Promise<void> {
    setPulled(true);
    await refresh();
    setPulled(false);
  }

  return (
    <RefreshControl
      refreshing={pulled}
      onRefresh={onRefresh}
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={surface}
    />
  );
}
