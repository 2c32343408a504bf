import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render} from '@testing-library/react-native';
import {DateTimePicker} from './DateTimePicker.android';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

function selectValue(date) {
  const [{onValueChange}] = DateTimePickerAndroid.open.mock.lastCall;
  onValueChange({}, date);
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['date', '2027-01-08', '2027-03-01'],
  ['time', '07:00', '23:30'],
])(
  "the %s dialog reports the phone's wall-clock value",
  (mode, value, expectedValue) => {
    const onClose = jest.fn();
    render(<DateTimePicker mode={mode} value={value} onClose={onClose} />);

    selectValue(new Date(2027, 2, 1, 23, 30));

    expect(onClose).toHaveBeenCalledWith(expectedValue);
  },
);

test('a render with a new onClose does not reset the open dialog', () => {
  const {rerender} = render(
    <DateTimePicker mode="time" value="07:00" onClose={jest.fn()} />,
  );

  rerender(<DateTimePicker mode="time" value="07:00" onClose={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
