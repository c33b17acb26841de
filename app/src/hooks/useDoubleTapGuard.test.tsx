import { fireEvent, render, screen } from '@testing-library/react-native';
import { touch } from '@tikir/dev/testing/phone';
import X from 'lucide-react-native/icons/x';
import { IconButton } from '../components/common/IconButton';
import { Touchable } from '../components/common/Touchable';
import { SwitchField } from '../components/fields/SwitchField';

const FIRST = { pageX: 300, pageY: 700, timestamp: 0 };

test.each([
  ['ignores a quick second tap on what has come under the finger', 'Undo', { timestamp: 250 }, 1],
  ['takes a quick second tap on the same thing', 'Done', { timestamp: 250 }, 2],
  ['takes a quick tap somewhere else', 'Undo', { timestamp: 250, pageY: 640 }, 2],
  ['takes a later tap on the same spot', 'Undo', { timestamp: 600 }, 2],
])('a button %s', (_name, nextLabel, second, presses) => {
  const onPress = jest.fn();
  const button = (label) => <Touchable aria-label={label} onPress={onPress} />;
  render(button('Done'));
  touch(screen.getByRole('button'), { ...FIRST, pageX: 0 });
  onPress.mockClear();

  touch(screen.getByRole('button'), FIRST);
  screen.rerender(button(nextLabel));
  touch(screen.getByRole('button'), { ...FIRST, ...second });

  expect(onPress).toHaveBeenCalledTimes(presses);
});

test('an icon button that has come under the finger ignores the second tap too', () => {
  const onPress = jest.fn();
  render(<Touchable onPress={() => {}} />);
  touch(screen.getByRole('button'), { ...FIRST, timestamp: 5000 });
  render(<IconButton icon={X} label="Close" onPress={onPress} />);

  touch(screen.getByRole('button', { name: 'Close' }), { ...FIRST, timestamp: 5250 });

  expect(onPress).not.toHaveBeenCalled();
});

test.each([
  ['ignores the second tap', 250, 0],
  ['takes a later tap', 600, 1],
])('a switch that has come under the finger %s', (_name, delay, flips) => {
  const onChange = jest.fn();
  const timestamp = 100 * delay;
  render(<Touchable onPress={() => {}} />);
  touch(screen.getByRole('button'), { ...FIRST, timestamp });
  render(<SwitchField label="Alerts" value onChange={onChange} />);
  const around = screen.UNSAFE_root.find(({ props }) => props.onStartShouldSetResponderCapture);

  around.props.onStartShouldSetResponderCapture({
    nativeEvent: { ...FIRST, timestamp: timestamp + delay },
  });
  fireEvent(screen.getByLabelText('Alerts'), 'valueChange', false);

  expect(onChange).toHaveBeenCalledTimes(flips);
});
