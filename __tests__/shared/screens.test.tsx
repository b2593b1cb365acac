import { screen } from '@testing-library/react-native';
import { navigationRef } from '../../src/app/navigation/NavigationRoot';
import { fillField, pressButton } from '../support/controls';
import { navigateTo, renderApp, runAndFlush } from '../support/renderApp';

test('a save that ends after the user has gone back closes no other screen', async () => {
  const { client } = await renderApp({ role: 'hr' });
  let finishSave = () => {};
  jest.spyOn(client, 'saveEdits').mockReturnValue(
    new Promise<void>(resolve => {
      finishSave = resolve;
    }),
  );
  await navigateTo('Hr');
  await navigateTo('EmployeeForm');
  await fillField('Name', 'Ada Okafor');
  await pressButton('Save');
  await pressButton('Back');

  await runAndFlush(finishSave);

  expect(navigationRef.getCurrentRoute()?.name).toBe('Hr');
});

test('screen readers skip the screen behind a sheet', async () => {
  await renderApp({ role: 'hr' });
  await navigateTo('LeaveForm');

  await pressButton(/^Employee: /);

  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});
