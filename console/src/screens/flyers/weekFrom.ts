import type {Flyer} from '../../../../domain/flyers';
import {addDays, type JapanDate} from '../../../../domain/time';

export function weekFrom(day: JapanDate): Pick<Flyer, 'validFrom' | 'validTo'> {
  return {validFrom: day, validTo: addDays(day, 6)};
}
