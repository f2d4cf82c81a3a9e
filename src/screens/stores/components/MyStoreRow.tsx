import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TouchableOpacity, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type {ListedStore} from '../../../../domain/stores';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {RowCard} from '../../../components/RowCard';
import {usePalette} from '../../../context/paletteContext';
import {useStar} from '../../../hooks/useMyStores';
import {StoreRow} from './StoreRow';

interface Props {
  id: string;
  /** Missing once the store has closed. It still takes up a place until it is removed. */
  store: ListedStore | undefined;
}

export function MyStoreRow({id, store}: Props): ReactNode {
  const {t} = useTranslation();
  const {destructive} = usePalette();
  const {busy, toggle: remove} = useStar(id);
  const name = store?.name ?? t('stores.closed');
  const removeButton = (
    <IconButton
      icon="trash-can-outline"
      tone="muted"
      label={t('stores.removeNamed', {name})}
      disabled={busy}
      onPress={remove}
    />
  );

  // Screen readers get the button in the row instead.
  const swipeAction = (
    <View aria-hidden className="justify-center pl-3">
      <TouchableOpacity
        onPress={() => remove()}
        className="h-20 w-20 items-center justify-center gap-1 rounded-2xl"
        style={{backgroundColor: destructive}}>
        <Icon name="trash-can-outline" tone="onBrand" />
        <AppText kind="small" tone="onBrand" maxFontSizeMultiplier={1.3}>
          {t('stores.remove')}
        </AppText>
      </TouchableOpacity>
    </View>
  );

  return (
    <Swipeable overshootRight={false} renderRightActions={() => swipeAction}>
      {store ? (
        <StoreRow store={store} end={removeButton} />
      ) : (
        <RowCard
          icon="store-off-outline"
          tone="muted"
          title={name}
          end={removeButton}
        />
      )}
    </Swipeable>
  );
}
