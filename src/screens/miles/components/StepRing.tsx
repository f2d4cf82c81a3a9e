import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {goalProgress} from '../../../../domain/steps';
import {AppText} from '../../../components/AppText';
import {usePalette} from '../../../context/paletteContext';
import {figure} from '../../../utils/format';

const SIZE = 128;
const THICKNESS = 14;
const CENTRE = SIZE / 2;
const RADIUS = (SIZE - THICKNESS) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = {
  cx: CENTRE,
  cy: CENTRE,
  r: RADIUS,
  strokeWidth: THICKNESS,
  fill: 'none',
};

export function StepRing({steps}: {steps: number}): ReactNode {
  const {t} = useTranslation();
  const {raised, accent, good} = usePalette();
  const progress = goalProgress(steps);
  return (
    <View accessible role="img" aria-label={t('steps.count', {count: steps})}>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...RING} stroke={raised} />
        <Circle
          {...RING}
          stroke={progress === 1 ? good : accent}
          strokeLinecap="round"
          strokeDasharray={[progress * CIRCUMFERENCE, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTRE} ${CENTRE})`}
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <AppText kind="title" maxFontSizeMultiplier={1.2}>
          {figure(steps)}
        </AppText>
        <AppText kind="capitals" tone="muted" maxFontSizeMultiplier={1.2}>
          {t('steps.unit')}
        </AppText>
      </View>
    </View>
  );
}
