import { getPreviousMonthRange } from '../../../src/domain/periods';
import { calculatePercentOf } from '../../../src/domain/totals';
import type { InvoiceStatus } from '../../../src/types';
import { CURRENT_INSTALL_NAME } from '../jobs';
import type { Timeline } from '../Timeline';
import { getLastDay, getProject, type DemoProject } from './projects';

/** Days from an invoice to its payment. */
const PAYMENT_DELAY = 7;

/** The paid share of the milestone invoices that are not settled, by the invoice's line. */
const PAID_PERCENTS: Partial<Record<string, string>> = {
  'Handover – Aspen Grove Inn': '60',
  'Installation – Alvarez residence': '50',
};

function addPayment(
  timeline: Timeline,
  invoiceId: string,
  amount: string,
  day: number,
): void {
  timeline.editAs('lena', day, '09:15').insertRow('payments', {
    invoice_id: invoiceId,
    amount,
    ...(Number(amount) < 6000
      ? { method: 'card' }
      : { method: 'bank', reference: `ACH ${48200 + day}` }),
  });
}

/** Issues each invoice that the server drafted, on the day after its milestone was reached. */
async function billMilestones(
  timeline: Timeline,
  projects: DemoProject[],
): Promise<void> {
  const milestones = await timeline.users.lena.listRows('milestones');
  const invoices = await timeline.users.lena.listRows('invoices');
  milestones.sort((first, second) => first.sort_index - second.sort_index);
  for (const project of projects) {
    for (const { stage, invoice_id } of milestones.filter(
      row => row.quote_id === project.quoteId,
    )) {
      const invoice = invoices.find(row => row.id === invoice_id);
      if (!invoice) {
        continue;
      }
      const reachedDay = stage
        ? getLastDay(project.tasks.filter(task => task.stage === stage))
        : project.startDay;
      const issueDay = reachedDay + 1;
      timeline
        .editAs('lena', issueDay)
        .updateRow('invoices', invoice.id, { status: 'issued' });
      if (issueDay + PAYMENT_DELAY <= 0) {
        const percent = PAID_PERCENTS[invoice.lines[0].desc] ?? '100';
        addPayment(
          timeline,
          invoice.id,
          calculatePercentOf(invoice.total, percent),
          issueDay + PAYMENT_DELAY,
        );
      }
    }
  }
}

/** Adds an unpaid invoice for each older ageing bucket, a void one, and one that is credited and refunded. */
function billServices(timeline: Timeline, projects: DemoProject[]): void {
  const addInvoice = (
    projectName: string,
    day: number,
    desc: string,
    price: string,
    status: InvoiceStatus = 'issued',
  ) =>
    timeline.editAs('lena', day).insertRow('invoices', {
      customer_id: getProject(projects, projectName).customerId,
      lines: [{ desc, qty: '1', price }],
      status,
    });

  addInvoice(
    'Flatirons Brewing',
    -88,
    'Remove and refit panels for roof repair',
    '1450',
  );
  addInvoice('Holloway ranch', -62, 'Bird guard around the array', '880');
  addInvoice('Summit Auto Care', -41, 'Maintenance plan, first year', '1200');
  addInvoice(
    'Lyons Community Hall',
    -1,
    'Maintenance plan, first year',
    '1200',
    'draft',
  );

  const voidId = addInvoice('Bell orchard', -15, 'Panel cleaning', '420');
  timeline
    .editAs('lena', -14)
    .updateRow('invoices', voidId, { status: 'void' });

  const creditedId = addInvoice(
    'Niwot Montessori',
    -34,
    'Panel cleaning and inspection',
    '600',
  );
  addPayment(timeline, creditedId, '660.00', -30);
  const editor = timeline.editAs('lena', -26);
  editor.insertRow('credit_notes', {
    invoice_id: creditedId,
    subtotal: '150.00',
    reason: 'The inspection is covered by the warranty.',
  });
  editor.insertRow('refunds', {
    invoice_id: creditedId,
    amount: '165.00',
    method: 'card',
  });
}

/** Winning a variation drafts its invoice, which is left for the accountant to issue. */
function addVariation(timeline: Timeline, project: DemoProject): void {
  const editor = timeline.editAs('sam', -1, '15:10');
  const quoteId = editor.insertRow('quotes', {
    customer_id: project.customerId,
    project_id: project.id,
    status: 'sent',
    lines: [{ desc: 'Longer cable run to the garage', qty: '1', price: '380' }],
    payment_schedule: [{ label: 'Cable run', percent: '100' }],
  });
  editor.updateRow('quotes', quoteId, { status: 'won' });
}

export async function seedAccounting(
  timeline: Timeline,
  projects: DemoProject[],
): Promise<void> {
  await billMilestones(timeline, projects);
  billServices(timeline, projects);
  addVariation(timeline, getProject(projects, CURRENT_INSTALL_NAME));
  timeline.editAs('lena', 0).updateRow('companies', timeline.companyId, {
    books_locked_through: getPreviousMonthRange(timeline.getDate(-22)).end,
  });
  await timeline.flush();
}
