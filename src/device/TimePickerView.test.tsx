import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { uses24HourClock } from 'react-native-localize';

import { describeOn } from '../../dev/testing/platformTests';
import { TimePickerView } from './TimePickerView';

jest.mock('react-native-localize', () => ({ uses24HourClock: jest.fn(() => true) }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_DATE = new Date('2000-01-01T21:05:00Z');

function renderPicker(value = '07:30') {
  const onChange = jest.fn();
  render(<TimePickerView label="Reminder" value={value} onChange={onChange} />);
  return onChange;
}

describeOn('ios', () => {
  function getPickerProps() {
    return (DateTimePicker as jest.Mock).mock.lastCall[0];
  }

  test("the control shows the time, whatever the phone's time zone", () => {
    renderPicker();
    expect(getPickerProps()).toMatchObject({
      value: new Date('2000-01-01T07:30:00Z'),
      timeZoneName: 'UTC',
    });
  });

  test('a picked time is reported as HH:MM', () => {
    const onChange = renderPicker();
    getPickerProps().onValueChange({}, PICKED_DATE);
    expect(onChange).toHaveBeenCalledWith('21:05');
  });
});

describeOn('android', () => {
  test('a time picked in the dialog is reported as HH:MM', () => {
    const onChange = renderPicker();
    fireEvent.press(screen.getByRole('button'));
    (DateTimePickerAndroid.open as jest.Mock).mock.lastCall[0].onValueChange({}, PICKED_DATE);
    expect(onChange).toHaveBeenCalledWith('21:05');
  });

  test.each([
    ['00:15', '12:15 am'],
    ['12:00', '12:00 pm'],
    ['21:05', '9:05 pm'],
  ])('a phone on the 12-hour clock shows %s as %s', (value, expected) => {
    jest.mocked(uses24HourClock).mockReturnValueOnce(false);
    renderPicker(value);
    expect(screen.getByRole('button', { name: `Reminder, ${expected}` })).toBeOnTheScreen();
  });
});
