import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Loadable} from '../utils/loadable';
import {EmptyState} from './EmptyState';
import {PulsingBlocks, type BlockShape} from './PulsingBlocks';

interface Props {
  source: Loadable<unknown>;
  shape: BlockShape;
}

/** Stands in for data with no saved copy: it is loading, or it failed and can be retried. */
export function NotLoaded({source, shape}: Props): ReactNode {
  const {t} = useTranslation();
  if (!source.failure) {
    return <PulsingBlocks shape={shape} />;
  }
  return (
    <EmptyState
      icon={
        source.failure === 'offline'
          ? 'cloud-off-outline'
          : 'alert-circle-outline'
      }
      message={t(`failure.${source.failure}`)}
      action={{
        label: t('common.retry'),
        busy: source.fetching,
        onPress: source.refresh,
      }}
    />
  );
}
