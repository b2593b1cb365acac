import { listDays, type Timeline } from '../Timeline';
import { getTask, type DemoProject } from './projects';

const FIRST_EXPENSE_DAY = -152;
const PAY_PERIOD_DAY_COUNT = 5;

const MONTHLY_EXPENSES = [
  { category: 'Rent', amount: '3400.00', note: 'Warehouse and office' },
  { category: 'Insurance', amount: '1280.00', note: 'Liability and vehicles' },
  {
    category: 'Vehicles',
    amount: '1150.00',
    tax_amount: '115.00',
    note: 'Van leases and fuel',
  },
  {
    category: 'Marketing',
    amount: '900.00',
    tax_amount: '90.00',
    note: 'Local ads',
  },
];

/** Each is paid on the day of its task. */
const PROJECT_EXPENSES = [
  { taskTitle: 'Submit permit', category: 'Permits', amount: '485.00' },
  {
    taskTitle: 'Mounting',
    category: 'Equipment hire',
    amount: '640.00',
    tax_amount: '64.00',
    note: 'Scaffolding',
  },
];

export async function seedExpenses(
  timeline: Timeline,
  projects: DemoProject[],
): Promise<void> {
  const getMonth = (day: number) => timeline.getDate(day).slice(0, 7);
  listDays(FIRST_EXPENSE_DAY, 0).forEach((day, index) => {
    const editor = timeline.editAs('lena', day);
    if (index % PAY_PERIOD_DAY_COUNT === 0) {
      editor.insertRow('expenses', {
        category: 'Wages',
        amount: (8200 + index * 6).toFixed(2),
        note: 'Weekly payroll',
      });
    }
    if (getMonth(day) !== getMonth(day - 1)) {
      MONTHLY_EXPENSES.forEach(expense =>
        editor.insertRow('expenses', expense),
      );
    }
  });
  for (const project of projects) {
    for (const { taskTitle, ...expense } of PROJECT_EXPENSES) {
      const { isDone, day } = getTask(project, taskTitle);
      if (isDone) {
        timeline
          .editAs('lena', day)
          .insertRow('expenses', { ...expense, project_id: project.id });
      }
    }
  }
  await timeline.flush();
}
