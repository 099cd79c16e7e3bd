import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { TapGuard, useGuardedPress } from '@/components/ui/TapGuard';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function Control({ onPress }) {
  return <Text onPress={useGuardedPress(onPress)}>Control</Text>;
}

const tapAt = (pageY) => fireEvent.press(screen.getByText('Control'), { nativeEvent: { pageX: 200, pageY } });

test('a double tap acts once, even if it starts just as the patch of an earlier press runs out', () => {
  const onPress = jest.fn();
  render(
    <TapGuard>
      <Control onPress={onPress} />
    </TapGuard>,
  );
  tapAt(100);
  act(() => jest.advanceTimersByTime(449));

  // Inside one `act` React draws nothing, as on a busy phone.
  act(() => {
    tapAt(700);
    jest.advanceTimersByTime(1);
  });
  act(() => jest.advanceTimersByTime(200));
  tapAt(700);
  expect(onPress).toHaveBeenCalledTimes(2);

  act(() => jest.advanceTimersByTime(450));
  tapAt(700);
  expect(onPress).toHaveBeenCalledTimes(3);
});
