import { getLocalDate } from '../../src/domain/dates';
import { isInvoiceOverdue } from '../../src/domain/invoices';
import { isOverdueTask } from '../../src/domain/tasks';
import { buildRow } from '../support';

const DUE_DATE = '2027-11-20';

describe.each([
  ['2027-11-20T22:00:00-03:00', false],
  ['2027-11-21T00:00:00-03:00', true],
])('at %s in America/Sao_Paulo', (instant, expected) => {
  const today = getLocalDate(instant, 'America/Sao_Paulo');

  test(`an invoice due on ${DUE_DATE} is overdue: ${expected}`, () => {
    const invoice = buildRow('invoices', {
      status: 'issued',
      due_date: DUE_DATE,
    });
    expect(isInvoiceOverdue(invoice, today)).toBe(expected);
  });

  test(`a task due on ${DUE_DATE} is overdue: ${expected}`, () => {
    const task = buildRow('tasks', { due_date: DUE_DATE });
    expect(isOverdueTask(task, buildRow('projects'), today)).toBe(expected);
  });
});
