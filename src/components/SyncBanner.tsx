import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useDateFormats} from '../context/languageContext';
import {useOnline} from '../context/onlineContext';
import type {Loadable} from '../utils/loadable';
import {Callout} from './Callout';
import {IconButton} from './IconButton';

/** Says when the screen shows a saved copy that could not be refreshed. */
export function SyncBanner({source}: {source: Loadable<unknown>}): ReactNode {
  const {t} = useTranslation();
  const {moment} = useDateFormats();
  const online = useOnline();
  if (source.syncedAt === null || (online && !source.failure)) {
    return null;
  }
  return (
    <Callout
      icon={online ? 'cloud-alert-outline' : 'cloud-off-outline'}
      tone="caution"
      title={t(online ? 'common.notUpdated' : 'common.offline')}
      detail={t('common.lastUpdated', {time: moment(source.syncedAt)})}
      end={
        <IconButton
          icon="refresh"
          tone="caution"
          label={t('common.retry')}
          disabled={source.fetching}
          onPress={source.refresh}
        />
      }
    />
  );
}
