import type {ReactNode} from 'react';
import {signedFigure} from '../utils/format';
import {AppText} from './AppText';
import {RowCard, type RowProps} from './RowCard';

/** One line of a history of points or miles. */
export function EntryRow({
  delta,
  ...row
}: RowProps & {delta: number}): ReactNode {
  return (
    <RowCard
      {...row}
      end={
        <AppText
          kind="section"
          tone={delta < 0 ? 'bad' : 'good'}
          maxFontSizeMultiplier={1.4}>
          {signedFigure(delta)}
        </AppText>
      }
    />
  );
}
