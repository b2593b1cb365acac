import { fireEvent, screen } from '@testing-library/react-native';
import { runAndFlush } from '../support/renderApp';

/** A dialog or a sheet comes last in the tree, so its button takes precedence. */
export const pressButton = (name: string | RegExp) =>
  runAndFlush(() => {
    fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
  });

export const typeText = (label: string, text: string) =>
  runAndFlush(() =>
    fireEvent.changeText(screen.getAllByLabelText(label).at(-1)!, text),
  );
