import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ListedStore} from '../../../../domain/stores';
import {IconButton} from '../../../components/IconButton';
import {useStar} from '../../../hooks/useMyStores';

export function StarButton({store}: {store: ListedStore}): ReactNode {
  const {t} = useTranslation();
  const {starred, busy, toggle} = useStar(store.id);
  return (
    <IconButton
      icon={starred ? 'star' : 'star-outline'}
      tone={starred ? 'accent' : 'muted'}
      label={t(starred ? 'stores.removeNamed' : 'stores.addNamed', {
        name: store.name,
      })}
      disabled={busy}
      onPress={toggle}
    />
  );
}
