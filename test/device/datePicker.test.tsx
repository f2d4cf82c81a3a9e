import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {DatePicker} from '../../src/device/datePicker.service';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'Wheel',
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const props = {
  value: '1950-05-07',
  earliest: '1900-01-01',
  latest: '2027-01-06',
  language: 'ja',
  dark: false,
  onPick: jest.fn(),
  onClose: jest.fn(),
};

function showOn(platform) {
  jest.clearAllMocks();
  Platform.OS = platform;
  render(<DatePicker {...props} />);
}

test('the wheel gives back the very day that it was given', () => {
  showOn('ios');
  const wheel = screen.root.props;
  wheel.onValueChange({}, wheel.value);
  expect(props.onPick).toHaveBeenCalledWith('1950-05-07');
});

test("a choice in Android's dialog is the day shown, and closes it", () => {
  showOn('android');
  const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
  dialog.onValueChange({}, new Date(1990, 0, 2));
  expect(props.onPick).toHaveBeenCalledWith('1990-01-02');
  expect(props.onClose).toHaveBeenCalled();
});

test("a render does not reset Android's open dialog", () => {
  showOn('android');
  screen.rerender(<DatePicker {...props} onPick={jest.fn()} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
