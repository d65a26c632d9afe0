// Each runs in an asynchronous `act`, which also flushes Formik's validation and the write.
import { act, fireEvent, screen } from '@testing-library/react-native';

export async function typeText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(input, text));
}

export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}
