import { screen } from '@testing-library/react-native';
import { buildRow } from '../support';
import { navigateTo, renderApp } from '../support/renderApp';

const system = { system_kwp: '7.04', panel_count: 16 };
const project = buildRow('projects', {
  ...system,
  name: 'Nora Whitfield · 7.04 kWp',
});
const ticket = buildRow('tickets', { project_id: project.id });

test.each([
  ['Projects', undefined],
  ['TicketDetail', { ticketId: ticket.id }],
] as const)(
  '%s does not repeat the size beside a default project name',
  async (routeName, params) => {
    await renderApp({ rows: { projects: [project], tickets: [ticket] } });

    await navigateTo(routeName, params);

    expect(screen.getByText(project.name)).toBeOnTheScreen();
    expect(screen.queryByText(/^7\.04.kWp/)).toBeNull();
  },
);

test('the size stands beside a name that lacks it', async () => {
  await renderApp({
    rows: { projects: [{ ...project, name: 'Whitfield residence' }] },
  });

  await navigateTo('Projects');

  expect(screen.getByText(/^7\.04.kWp · 16 panels$/)).toBeOnTheScreen();
});
