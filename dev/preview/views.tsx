import type {ReactNode, SyntheticEvent} from 'react';
import type {
  DatePickerProps,
  GradientProps,
  HtmlViewProps,
  NativeViews,
} from '../../src/device/views';

function Gradient({colors}: GradientProps): ReactNode {
  return (
    <div
      className="gradient"
      style={{background: `linear-gradient(to bottom right, ${colors.join()})`}}
    />
  );
}

function HtmlView({
  html,
  label,
  backgroundColor,
  onLinkPress,
}: HtmlViewProps): ReactNode {
  function catchLinks({
    currentTarget,
  }: SyntheticEvent<HTMLIFrameElement>): void {
    currentTarget.contentDocument?.addEventListener('click', click => {
      click.preventDefault();
      const link = (click.target as Element).closest('a');
      if (link) {
        onLinkPress(link.href);
      }
    });
  }
  return (
    <iframe
      className="article"
      title={label}
      sandbox="allow-same-origin"
      srcDoc={html}
      onLoad={catchLinks}
      style={{backgroundColor}}
    />
  );
}

function DatePicker({
  value,
  earliest,
  latest,
  onPick,
}: DatePickerProps): ReactNode {
  return (
    <input
      type="date"
      value={value}
      min={earliest}
      max={latest}
      onChange={event => onPick(event.target.value)}
    />
  );
}

export const browserViews: NativeViews = {Gradient, HtmlView, DatePicker};
