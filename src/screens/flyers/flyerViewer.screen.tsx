import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type LayoutRectangle} from 'react-native';
import {Carousel, type CarouselRef} from 'react-native-reanimated-carousel';
import type {ResumableZoomRefType} from 'react-native-zoom-toolkit';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useRouteParams} from '../../hooks/useRouteParams';
import {ZoomablePage} from './components/ZoomablePage';

export function FlyerViewerScreen(): ReactNode {
  const {t} = useTranslation();
  const {pages} = useRouteParams<'FlyerViewer'>();
  const carousel = useRef<CarouselRef>(null);
  const zoomViews = useRef<(ResumableZoomRefType | null)[]>([]);
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);
  const [current, setCurrent] = useState(0);
  const [zoomed, setZoomed] = useState(false);

  const nameOf = (index: number): string =>
    t('flyers.pageOf', {page: index + 1, total: pages.length});
  useAnnouncement(nameOf(current));

  function turnTo(index: number): void {
    zoomViews.current[current]?.reset(false);
    carousel.current?.scrollTo({index, animated: true});
    setCurrent(index);
  }

  function zoomBy(factor: number): void {
    const view = zoomViews.current[current];
    view?.zoom(view.getState().scale * factor);
  }

  return (
    <View className="flex-1">
      <View
        className="flex-1 overflow-hidden"
        onLayout={event => setFrame(event.nativeEvent.layout)}>
        {frame && (
          <Carousel
            ref={carousel}
            data={pages}
            loop={false}
            renderWindowSize={3}
            scrollEnabled={!zoomed}
            onConfigurePanGesture={pan => pan.maxPointers(1)}
            onSnapToItem={setCurrent}
            style={{width: frame.width, height: frame.height}}
            renderItem={({item, index}) => (
              <ZoomablePage
                ref={view => {
                  zoomViews.current[index] = view;
                }}
                url={item}
                label={nameOf(index)}
                frame={frame}
                zoomed={zoomed}
                onZoomedChange={setZoomed}
              />
            )}
          />
        )}
      </View>
      <View className="flex-row items-center justify-between px-2 py-1">
        <IconButton
          icon="magnify-minus-outline"
          label={t('flyers.zoomOut')}
          disabled={!zoomed}
          onPress={() => zoomBy(1 / 2)}
        />
        <IconButton
          icon="chevron-left"
          label={t('flyers.previous')}
          disabled={current === 0}
          onPress={() => turnTo(current - 1)}
        />
        <AppText
          kind="row"

          maxFontSizeMultiplier={
            1.5
          }>{`${current + 1} / ${pages.length}`}</AppText>
        <IconButton
          icon="chevron-right"
          label={t('flyers.next')}
          disabled={current === pages.length - 1}
          onPress={() => turnTo(current + 1)}
        />
        <IconButton
          icon="magnify-plus-outline"
          label={t('flyers.zoomIn')}
          onPress={() => zoomBy(2)}
        />
      </View>
    </View>
  );
}
