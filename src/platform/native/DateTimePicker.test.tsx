import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from '../adapters';
import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'RNDateTimePicker',
  DateTimePickerAndroid: { dismiss: jest.fn(), open: jest.fn() },
}));

const SELECTION = new Date('2000-01-01T09:15:00Z');
const SELECTION_EVENT = {
  nativeEvent: { timestamp: SELECTION.getTime(), utcOffset: 0 },
};
const props: DateTimePickerProps = {
  mode: 'time',
  label: 'Alert time',
  value: '08:00',
  isDark: false,
  onChange: jest.fn(),
  onClose: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('iOS', () => {
  beforeEach(() => {
    Platform.OS = 'ios';
    render(<DateTimePicker {...props} />);
  });

  test('the picker shows the value in UTC', () => {
    expect(screen.getByLabelText('Alert time').props).toMatchObject({
      timeZoneName: 'UTC',
      value: new Date('2000-01-01T08:00:00Z'),
    });
  });

  test('a selection is reported as a wall-clock value', () => {
    fireEvent(
      screen.getByLabelText('Alert time'),
      'valueChange',
      SELECTION_EVENT,
      SELECTION,
    );

    expect(props.onChange).toHaveBeenCalledWith('09:15');
  });
});

describe('Android', () => {
  function getDialogOptions() {
    return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
  }

  beforeEach(() => {
    Platform.OS = 'android';
    render(<DateTimePicker {...props} />);
  });

  test('the dialog shows the value in UTC', () => {
    expect(getDialogOptions()).toMatchObject({
      timeZoneName: 'UTC',
      value: new Date('2000-01-01T08:00:00Z'),
    });
  });

  test('a render does not reopen the dialog', () => {
    screen.rerender(<DateTimePicker {...props} onClose={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('a selection is reported to the latest callback', () => {
    const onChange = jest.fn();
    screen.rerender(<DateTimePicker {...props} onChange={onChange} />);

    getDialogOptions().onValueChange!(SELECTION_EVENT, SELECTION);

    expect(onChange).toHaveBeenCalledWith('09:15');
  });

  test('a selection closes the picker', () => {
    getDialogOptions().onValueChange!(SELECTION_EVENT, SELECTION);

    expect(props.onClose).toHaveBeenCalled();
  });

  test('a dismissal closes the picker', () => {
    getDialogOptions().onDismiss!();

    expect(props.onClose).toHaveBeenCalled();
  });

  test('unmounting dismisses the dialog', () => {
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});
