import {Image} from 'expo-image';
import {useState, type ReactNode, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View, type LayoutRectangle} from 'react-native';
import {useAnimatedReaction, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  ResumableZoom,
  type ResumableZoomRefType,
} from 'react-native-zoom-toolkit';
import {EmptyState} from '../../../components/EmptyState';
import {usePalette} from '../../../context/paletteContext';

interface Props {
  ref: Ref<ResumableZoomRefType>;
  url: string;
  label: string;
  frame: LayoutRectangle;
  /** A drag moves a zoomed page, and turns one that is not. */
  zoomed: boolean;
  onZoomedChange(zoomed: boolean): void;
}

export function ZoomablePage({
  ref,
  url,
  label,
  frame,
  zoomed,
  onZoomedChange,
}: Props): ReactNode {
  const {t} = useTranslation();
  const {accent} = usePalette();
  const [status, setStatus] = useState<'loading' | 'shown' | 'failed'>(
    'loading',
  );
  const scale = useSharedValue(1);

  useAnimatedReaction(
    () => scale.get() > 1.01,
    (isZoomed, wasZoomed) => {
      if (wasZoomed !== null && isZoomed !== wasZoomed) {
        scheduleOnRN(onZoomedChange, isZoomed);
      }
    },
  );

  if (status === 'failed') {
    return (
      <View className="flex-1 justify-center">
        <EmptyState
          icon="image-off-outline"
          message={t('flyers.pageFailed')}
          action={{
            label: t('common.retry'),
            onPress: () => setStatus('loading'),
          }}
        />
      </View>
    );
  }
  return (
    <View className="flex-1 overflow-hidden">
      {status === 'loading' && (
        <ActivityIndicator
          className="absolute inset-0"
          size="large"
          color={accent}
          aria-label={t('common.loading')}
        />
      )}
      <ResumableZoom
        ref={ref}
        panEnabled={zoomed}
        onUpdate={state => {
          'worklet';
          scale.set(state.scale);
        }}>
        <Image
          source={url}
          accessible
          accessibilityLabel={label}
          contentFit="contain"
          cachePolicy="disk"
          // Prices must stay sharp when zoomed.
          allowDownscaling={false}
          onLoad={() => setStatus('shown')}
          onError={() => setStatus('failed')}
          style={{width: frame.width, height: frame.height}}
        />
      </ResumableZoom>
    </View>
  );
}
