import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import type {MilesSummary, StepDay} from '../../../../domain/miles';
import {goalProgress, stepWindow} from '../../../../domain/steps';
import {AppText} from '../../../components/AppText';
import {useDateFormats} from '../../../context/languageContext';
import {usePalette} from '../../../context/paletteContext';
import {signedFigure} from '../../../utils/format';

const BAR = {width: 22, tallest: 72, shortest: 3, radius: 8};

export function WeekBars({summary}: {summary: MilesSummary}): ReactNode {
  return (
    <View className="flex-row items-end">
      {stepWindow(summary.today).map(date => (
        <DayBar
          key={date}
          date={date}
          steps={0}
          milesAwarded={0}
          {...summary.stepDays.find(day => day.date === date)}
        />
      ))}
    </View>
  );
}

function DayBar({date, steps, milesAwarded}: StepDay): ReactNode {
  const {t} = useTranslation();
  const palette = usePalette();
  const {shortDay, weekday} = useDateFormats();
  const height = Math.max(
    BAR.shortest,
    Math.round(goalProgress(steps) * BAR.tallest),
  );
  const tone = milesAwarded > 0 ? 'accent' : 'muted';
  const label = `${shortDay(date)}: ${t('steps.count', {count: steps})}, ${t('miles.count', {count: milesAwarded})}`;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="flex-1 items-center gap-1">
      <AppText kind="small" tone={tone} maxFontSizeMultiplier={1.3}>
        {milesAwarded > 0 ? signedFigure(milesAwarded) : '0'}
      </AppText>
      <Svg width={BAR.width} height={height}>
        {/* The lower corners fall outside the picture, so only the top is round. */}
        <Rect
          width={BAR.width}
          height={height + BAR.radius}
          rx={BAR.radius}
          fill={palette[tone]}
        />
      </Svg>
      <AppText kind="small" tone="muted" maxFontSizeMultiplier={1.2}>
        {weekday(date)}
      </AppText>
    </View>
  );
}
