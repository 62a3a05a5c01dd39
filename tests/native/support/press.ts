import { fireEvent, screen } from '@testing-library/react-native';
import { until } from './phone';

/** A control takes touches only an effect after it is drawn as enabled. */
export async function press(label) {
  await until(() => screen.getByLabelText(label).props.onStartShouldSetResponder());
  fireEvent.press(screen.getByLabelText(label));
}
