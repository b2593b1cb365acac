import { screen } from '@testing-library/react-native';
import type { StringTest } from '../../src/types';
import { buildRow } from '../support';
import { fillField, pressButton } from '../support/controls';
import { navigateTo } from '../support/renderApp';
import { project, renderSite, taskParams } from './site';

async function openNextTest(previousValues: Partial<StringTest> = {}) {
  const previousTest = buildRow('string_tests', {
    project_id: project.id,
    label: 'String 1',
    module_count: 8,
    module_voc: '39.5',
    temperature_coefficient: '-0.25',
    cell_temperature: '45',
    measured_voc: '299',
    insulation_megohms: '200',
    ...previousValues,
  });
  const app = await renderSite({ string_tests: [previousTest] });
  await navigateTo('StringTestForm', taskParams);
  return app;
}

test('a new test shows the expected Voc from the previous inputs', async () => {
  await openNextTest();

  expect(screen.getByText('Expected 300.2 V')).toBeOnTheScreen();
});

test('a new test takes the next label and no previous reading', async () => {
  const { server } = await openNextTest();

  await fillField('Measured Voc', '301');
  await pressButton('Save');

  const expected = {
    label: 'String 2',
    module_voc: '39.5',
    measured_voc: '301',
    insulation_megohms: null,
  };
  expect(server.appliedChanges).toMatchObject([
    { op: 'insert', row: expected },
  ]);
});

test.each([
  ['Measured Voc', '301', 'Pass · Readings are within limits'],
  ['Measured Voc', '262', 'Warn · Voc is more than 5% off'],
  ['Insulation resistance', '0,4', 'Fail · Insulation is too low'],
])('typing a %s of %s shows "%s"', async (label, text, expected) => {
  await openNextTest();

  await fillField(label, text);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a half-typed number withdraws the expected value', async () => {
  await openNextTest();

  await fillField('Cell temperature', '-');

  expect(screen.queryByText(/^Expected/)).toBeNull();
});

test('a positive temperature coefficient is refused', async () => {
  await openNextTest({ temperature_coefficient: '0.25' });

  await pressButton('Save');

  expect(screen.getByText(/with its minus sign$/)).toBeOnTheScreen();
});

test('a plain string needs its measured Voc', async () => {
  await openNextTest();

  await pressButton('Save');

  expect(screen.getByText('Required')).toBeOnTheScreen();
});

test('microinverters are saved without Voc', async () => {
  const { server } = await openNextTest({ topology: 'microinverter' });

  await pressButton('Save');

  expect(server.appliedChanges[0].row).toMatchObject({
    module_voc: null,
    measured_voc: null,
  });
});
