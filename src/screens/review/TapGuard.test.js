import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Button} from 'react-native';
import {TapGuard} from './TapGuard';

jest.useFakeTimers();

test.each([
  [499, 0],
  [500, 1],
])(
  'a tap %i ms after the content changes is handled %i times',
  (delayMs, expectedCount) => {
    const onPress = jest.fn();
    const button = <Button title="Approve" onPress={onPress} />;
    render(<TapGuard contentKey={0}>{button}</TapGuard>);
    screen.rerender(<TapGuard contentKey={1}>{button}</TapGuard>);

    act(() => jest.advanceTimersByTime(delayMs));
    fireEvent.press(screen.getByRole('button'));

    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  },
);
