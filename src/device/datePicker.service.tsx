import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {Platform} from 'react-native';
import {dashedDate} from '../../domain/text';
import type {JapanDate} from '../../domain/time';
import type {DatePickerProps} from './views';

// The picker works in the phone's own zone. Noon stays on the same day even
// where JavaScript and the system disagree about an old clock change.
function toPickerDate(date: JapanDate): Date {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

function fromPickerDate(date: Date): JapanDate {
  return dashedDate(
    `${date.getFullYear()}-${date.getMonth() + 1}-${date.getDate()}`,
  );
}

/** The system's dialog follows the phone's language and theme, not the app's. */
function AndroidDialog(props: DatePickerProps): null {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      startOnYearSelection: true,
      value: toPickerDate(props.value),
      minimumDate: toPickerDate(props.earliest),
      maximumDate: toPickerDate(props.latest),
      onValueChange: (_event, date) => {
        props.onPick(fromPickerDate(date));
        props.onClose();
      },
      onDismiss: props.onClose,
      onError: props.onClose,
    }),
  );

  // Opened once: opening it again on a render would undo a half-made choice.
  useEffect(() => {
    open();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

export function DatePicker(props: DatePickerProps): ReactElement {
  if (Platform.OS === 'android') {
    return <AndroidDialog {...props} />;
  }
  return (
    <DateTimePicker
      mode="date"
      display="spinner"
      locale={props.language}
      themeVariant={props.dark ? 'dark' : 'light'}
      value={toPickerDate(props.value)}
      minimumDate={toPickerDate(props.earliest)}
      maximumDate={toPickerDate(props.latest)}
      onValueChange={(_event, date) => props.onPick(fromPickerDate(date))}
    />
  );
}
