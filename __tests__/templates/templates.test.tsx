import {
  buildTemplateChanges,
  suggestTemplate,
} from '../../src/features/templates/utils/templatePlans';
import { createId } from '../../src/services/sync';
import { buildRow } from '../support';
import { fillField, pressButton } from '../support/controls';
import { navigateTo, renderApp } from '../support/renderApp';

const torque = {
  label: 'Torque',
  kind: 'number',
  required: true,
  unit: 'Nm',
} as const;
const residential = buildRow('project_templates', {
  name: 'Residential',
  tasks: [
    {
      title: 'Site survey',
      stage: 'survey',
      due_offset_days: 5,
      checklist: [],
    },
    {
      title: 'Mounting',
      stage: 'installation',
      due_offset_days: 38,
      checklist: [torque],
    },
  ],
});
const commercial = buildRow('project_templates', {
  name: 'Commercial',
  tasks: [
    {
      title: 'Mounting',
      stage: 'installation',
      due_offset_days: 127,
      checklist: [],
    },
  ],
});

async function openTemplateList() {
  const { server } = await renderApp({
    role: 'project_manager',
    rows: { project_templates: [residential] },
  });
  await navigateTo('TemplateList');
  return () => server.database.listRows('project_templates');
}

test("a task's due date is the start date plus its offset", () => {
  const actual = buildTemplateChanges(residential, createId(), '2027-03-01')
    .filter(change => change.table === 'tasks')
    .map(change => change.row.due_date);
  expect(actual).toEqual(['2027-03-06', '2027-04-08']);
});

test('a checklist item belongs to its new task', () => {
  const [, mounting, item] = buildTemplateChanges(
    residential,
    createId(),
    '2027-03-01',
  );
  expect(item.row).toMatchObject({ ...torque, task_id: mounting.row.id });
});

test.each([
  ['7.04', 'Residential'],
  ['96.8', 'Commercial'],
  [null, 'Residential'],
])('a size of %s kWp suggests %s', (systemKwp, expected) => {
  const templates = [commercial, buildRow('project_templates'), residential];
  expect(suggestTemplate(templates, systemKwp)?.name).toBe(expected);
});

test('a copy is saved beside its source', async () => {
  const listTemplates = await openTemplateList();
  await pressButton('More actions');
  await pressButton('Make a copy');
  await pressButton('Save');
  expect(listTemplates()).toMatchObject([
    { name: 'Residential' },
    { name: 'Residential (copy)', tasks: residential.tasks },
  ]);
});

test('an added task is saved in order of stage and day', async () => {
  const listTemplates = await openTemplateList();
  await pressButton(/^Residential/);
  await pressButton('Add task');
  await fillField('Title', 'Scaffolding');
  await fillField('Due', '36');
  await pressButton('Save');
  const actual = listTemplates()[0].tasks.map(task => task.title);
  expect(actual).toEqual(['Site survey', 'Scaffolding', 'Mounting']);
});

test('removing a task keeps the checklist of the next one', async () => {
  const listTemplates = await openTemplateList();
  await pressButton(/^Residential/);
  await pressButton(/^Site survey/);
  await pressButton('Remove task');
  await pressButton('Save');
  expect(listTemplates()[0].tasks).toEqual([residential.tasks[1]]);
});

test('a template is deleted after confirmation', async () => {
  const listTemplates = await openTemplateList();
  await pressButton('More actions');
  await pressButton('Delete');
  await pressButton('Delete');
  expect(listTemplates()).toEqual([]);
});
