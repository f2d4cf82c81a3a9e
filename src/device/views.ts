import type {ComponentType} from 'react';
import type {JapanDate} from '../../domain/time';

/** Fills its parent from the top left to the bottom right, behind its siblings. */
export interface GradientProps {
  colors: string[];
}

/** Fills its parent and scrolls. It runs no script and follows no link itself. */
export interface HtmlViewProps {
  /** A whole document. */
  html: string;
  label: string;
  backgroundColor: string;
  onLinkPress(url: string): void;
}

/** Open while mounted: a dialog on Android, a wheel in the page on iOS. */
export interface DatePickerProps {
  value: JapanDate;
  earliest: JapanDate;
  latest: JapanDate;
  language: 'en' | 'ja';
  dark: boolean;
  onPick(date: JapanDate): void;
  onClose(): void;
}

export interface NativeViews {
  Gradient: ComponentType<GradientProps>;
  HtmlView: ComponentType<HtmlViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
