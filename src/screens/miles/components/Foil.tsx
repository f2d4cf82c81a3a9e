import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  FadeOut,
  useAnimatedProps,
  useSharedValue,
} from 'react-native-reanimated';
import Svg, {
  Defs,
  G,
  LinearGradient,
  Mask,
  Path,
  Pattern,
  Rect,
  Stop,
  Text,
} from 'react-native-svg';
import {scheduleOnRN} from 'react-native-worklets';
import {usePalette} from '../../../context/paletteContext';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const FINGER_WIDTH = 44;
/** Squares of a finger's width. This many is about half of the foil on a small phone. */
const SQUARES_TO_CLEAR = 16;
const SPARKLE = 'M20 12q1 7 8 8q-7 1-8 8q-1-7-8-8q7-1 8-8z';
const WHOLE = {width: '100%', height: '100%'};

interface Props {
  enabled: boolean;
  onTouch(): void;
  onCleared(): void;
}

/** The strokes live on the UI thread, so a moving finger renders nothing in React. */
export function Foil({enabled, onTouch, onCleared}: Props): ReactNode {
  const {t} = useTranslation();
  const palette = usePalette();
  const strokes = useSharedValue('M0 0');
  const squares = useSharedValue<string[]>([]);
  const scratched = useAnimatedProps(() => ({d: strokes.get()}));

  const scratch = Gesture.Pan()
    .withTestId('scratch')
    .enabled(enabled)
    .minDistance(0)
    .onStart(({x, y}) => {
      strokes.set(`${strokes.get()}M${Math.round(x)} ${Math.round(y)}`);
      scheduleOnRN(onTouch);
    })
    .onUpdate(({x, y}) => {
      strokes.set(`${strokes.get()}L${Math.round(x)} ${Math.round(y)}`);
      const square = `${Math.floor(x / FINGER_WIDTH)},${Math.floor(y / FINGER_WIDTH)}`;
      if (!squares.get().includes(square)) {
        squares.set([...squares.get(), square]);
        if (squares.get().length === SQUARES_TO_CLEAR) {
          scheduleOnRN(onCleared);
        }
      }
    });

  return (
    <GestureDetector gesture={scratch}>
      <Animated.View
        aria-hidden
        exiting={FadeOut}
        style={StyleSheet.absoluteFill}>
        <Svg {...WHOLE}>
          <Defs>
            <LinearGradient id="sheen" x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={palette.brand} />
              <Stop offset="1" stopColor={palette.brandDeep} />
            </LinearGradient>
            <Pattern
              id="sparkles"
              width={40}
              height={40}
              patternUnits="userSpaceOnUse">
              <Path d={SPARKLE} fill={palette.onBrand} opacity={0.12} />
            </Pattern>
            <Mask id="unscratched">
              <Rect {...WHOLE} fill={palette.paper} />
              <AnimatedPath
                animatedProps={scratched}
                fill="none"
                stroke={palette.ink}
                strokeWidth={FINGER_WIDTH}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Mask>
          </Defs>
          <G mask="url(#unscratched)">
            <Rect {...WHOLE} fill="url(#sheen)" />
            <Rect {...WHOLE} fill="url(#sparkles)" />
            <Text
              x="50%"
              y="54%"
              textAnchor="middle"
              fontFamily="sans-serif"
              fontSize={24}
              fontWeight="800"
              fill={palette.onBrand}>
              {t('scratch.here')}
            </Text>
          </G>
        </Svg>
      </Animated.View>
    </GestureDetector>
  );
}
