import {
  calculateBalance,
  isInvoicePosted,
  isInvoiceUnpaid,
} from '../../../src/domain/invoices';
import { buildInsert, buildUpdate } from '../../../src/services/sync';
import { createUniqueText, type EditContext } from './EditContext';
import { createRowDeleter, defineEdit, isDraft } from './editTypes';
import { buildSalesLines } from './sales';

async function insertInvoice(context: EditContext) {
  const project = await context.pickRow('projects');
  return buildInsert('invoices', {
    customer_id: project.customer_id,
    project_id: context.random.drawBoolean(0.5) ? project.id : null,
    lines: await buildSalesLines(context),
    tax_rate: '8.25',
  });
}

async function updateInvoiceLines(context: EditContext) {
  return buildUpdate('invoices', await context.pickRow('invoices', isDraft), {
    lines: await buildSalesLines(context),
  });
}

async function issueInvoice(context: EditContext) {
  return buildUpdate(
    'invoices',
    await context.pickRow('invoices', isDraft),
    { status: 'issued' },
    { preconditions: ['total'] },
  );
}

async function voidInvoice(context: EditContext) {
  const invoice = await context.pickRow(
    'invoices',
    row => row.status === 'issued',
  );
  return buildUpdate('invoices', invoice, { status: 'void' });
}

async function insertPayment(context: EditContext) {
  const invoice = await context.pickRow('invoices', isInvoiceUnpaid);
  return buildInsert('payments', {
    invoice_id: invoice.id,
    amount: calculateBalance(invoice)
      .div(context.random.drawInteger(1, 3))
      .toFixed(2),
    date: context.drawDate(-5, 0),
  });
}

async function insertCreditNote(context: EditContext) {
  const invoice = await context.pickRow('invoices', isInvoicePosted);
  return buildInsert('credit_notes', {
    invoice_id: invoice.id,
    subtotal: context.random.drawDecimal(1, 50),
    reason: createUniqueText(),
  });
}

async function refundOverpayment(context: EditContext) {
  const invoice = await context.pickRow('invoices', row =>
    calculateBalance(row).lt(0),
  );
  return buildInsert('refunds', {
    invoice_id: invoice.id,
    amount: calculateBalance(invoice).abs().toFixed(2),
  });
}

async function reversePayment(context: EditContext) {
  const { id, invoice_id, amount } = await context.pickRow('payments');
  return buildInsert('refunds', { payment_id: id, invoice_id, amount });
}

async function insertExpense(context: EditContext) {
  return buildInsert('expenses', {
    category: createUniqueText(),
    amount: context.random.drawDecimal(5, 500),
    date: context.drawDate(-10, 0),
  });
}

/** A project manager reads an expense only while it has a project. */
async function toggleExpenseProject(context: EditContext) {
  const expense = await context.pickRow('expenses');
  const project = await context.pickRow('projects');
  return buildUpdate('expenses', expense, {
    project_id: expense.project_id ? null : project.id,
  });
}

async function lockBooks(context: EditContext) {
  return buildUpdate('companies', await context.pickRow('companies'), {
    books_locked_through: context.drawDate(-20, -4),
  });
}

export const ACCOUNTING_EDITS = [
  defineEdit(['accountant'], 5, insertInvoice),
  defineEdit(['accountant'], 2, updateInvoiceLines),
  defineEdit(['accountant'], 6, issueInvoice),
  defineEdit(['accountant'], 0.5, voidInvoice),
  defineEdit(['accountant'], 0.5, createRowDeleter('invoices', isDraft)),
  defineEdit(['accountant'], 7, insertPayment),
  defineEdit(['accountant'], 1, createRowDeleter('payments')),
  defineEdit(['accountant'], 2, insertCreditNote),
  defineEdit(['accountant'], 1, refundOverpayment),
  defineEdit(['accountant'], 1, reversePayment),
  defineEdit(['accountant'], 0.5, createRowDeleter('refunds')),
  defineEdit(['accountant'], 2, insertExpense),
  defineEdit(['accountant'], 3, toggleExpenseProject),
  defineEdit(['accountant'], 0.5, createRowDeleter('expenses')),
  defineEdit(['accountant'], 0.5, lockBooks),
];
