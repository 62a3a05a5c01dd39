import { fireEvent, screen } from '@testing-library/react-native';
import { until } from './phone';

/** A control takes touches only an effect after it is drawn as enabled. */
export async function press(name) {
  const control = () => screen.queryByRole('button', { name }) ?? screen.getByLabelText(name);
  await until(() => control().props.onStartShouldSetResponder());
  fireEvent.press(control());
}
