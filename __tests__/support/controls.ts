import { fireEvent, screen } from '@testing-library/react-native';
import type { Role } from 'react-native';
import { runAndFlush } from './renderApp';

/** Sheets and dialogs are rendered last, so their controls take precedence. */
export function pressControl(role: Role, name: string | RegExp) {
  const controls = screen.getAllByRole(role, { name });
  return runAndFlush(() => {
    fireEvent.press(controls[controls.length - 1]);
  });
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function fillField(label: string, text: string) {
  return runAndFlush(() =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}
