import { screen } from '@testing-library/react-native';
import { advanceTime, buildRow } from '../support';
import { fillField, pressButton } from '../support/controls';
import { navigateTo, runAndFlush } from '../support/renderApp';
import { BARCODES, renderFrame } from './barcodeFrames';
import {
  buildUnit,
  inverter,
  panel,
  project,
  renderSite,
  task,
  taskParams,
} from './site';

const [barcode] = BARCODES;
const labelFrame = renderFrame(barcode);

const runScanner = (durationMs = 500) =>
  runAndFlush(() => advanceTime(durationMs));

async function typeSerial(text: string) {
  await fillField('Serial number', text);
  await pressButton('Add serial number');
}

describe('serial capture', () => {
  test('counts a typed serial number against the allocation', async () => {
    await renderSite();
    await navigateTo('SerialCapture', taskParams);

    await typeSerial('P-001');

    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });

  test('shows the warranty end while offline', async () => {
    const { device } = await renderSite();
    await navigateTo('SerialCapture', taskParams);
    await runAndFlush(() => device.setOnline(false));

    await typeSerial('P-001');

    expect(screen.getByText('Warranty until Mar 10, 2052')).toBeOnTheScreen();
  });

  test("queues a task's serial numbers as one change", async () => {
    const { device } = await renderSite();
    await navigateTo('SerialCapture', taskParams);
    await runAndFlush(() => device.setOnline(false));

    await typeSerial('P-001');
    await typeSerial('P-002');

    expect(screen.getByText('Offline – 1 change waiting')).toBeOnTheScreen();
  });

  test('offers the next item once the allocation is met', async () => {
    const { server } = await renderSite({
      equipment: [buildUnit({ serial_number: 'P-001' })],
    });
    await navigateTo('SerialCapture', taskParams);
    await typeSerial('P-002');

    await pressButton('Next: 6 kW inverter');
    await typeSerial('I-001');

    expect(server.appliedChanges.at(-1)?.row).toMatchObject({
      item_id: inverter.id,
      serial_number: 'I-001',
    });
  });

  test('refuses a duplicate, and names the project that holds it', async () => {
    const otherProject = buildRow('projects', { name: 'Lindqvist farm' });
    const { server } = await renderSite({
      projects: [project, otherProject],
      equipment: [
        buildUnit({ project_id: otherProject.id, serial_number: 'P-001' }),
      ],
    });
    await navigateTo('SerialCapture', taskParams);

    await typeSerial('p-001');

    expect(
      screen.getByText('P-001 is already recorded at Lindqvist farm'),
    ).toBeOnTheScreen();
    expect(server.appliedChanges).toEqual([]);
  });

  test('is not allowed to a technician with no open task', async () => {
    await renderSite({ tasks: [{ ...task, status: 'done' }] });

    await navigateTo('SerialCapture', taskParams);

    expect(screen.getByText('Not allowed')).toBeOnTheScreen();
  });
});

describe('scanning', () => {
  async function scanLabel() {
    const app = await renderSite();
    app.device.capturedImage = labelFrame;
    await navigateTo('SerialCapture', taskParams);
    await pressButton('Scan labels');
    await runScanner();
    return app;
  }

  test('adds a label that stays in view once, with no warning', async () => {
    const { server } = await scanLabel();

    expect(screen.getByText(`Added ${barcode.text}`)).toBeOnTheScreen();
    expect(server.appliedChanges).toHaveLength(1);
  });

  test('warns when a recorded label comes back into view', async () => {
    const { device } = await scanLabel();
    device.capturedImage = {
      width: 1,
      height: 1,
      pixels: new Uint8ClampedArray(1),
    };
    await runScanner(2000);

    device.capturedImage = labelFrame;
    await runScanner();

    expect(
      screen.getByText(`${barcode.text} is already recorded`),
    ).toBeOnTheScreen();
  });

  test('stops reading frames when the scanner closes', async () => {
    const { device } = await scanLabel();
    await pressButton('Close');
    const readImage = jest.spyOn(device.images, 'consumeAsGrayscale');

    await runScanner();

    expect(readImage).not.toHaveBeenCalled();
  });

  test('reports frames that keep failing', async () => {
    const { device } = await scanLabel();
    jest
      .spyOn(device.images, 'consumeAsGrayscale')
      .mockRejectedValue(new Error('Unreadable file'));

    await runScanner(1000);

    expect(
      screen.getByText(/^The camera isn’t delivering pictures/),
    ).toBeOnTheScreen();
  });

  test('offers Settings when the camera is denied', async () => {
    const { device } = await renderSite();
    device.cameraPermission = 'blocked';
    await navigateTo('SerialCapture', taskParams);
    await pressButton('Scan labels');

    await pressButton('Open Settings');

    expect(device.openSettingsCount).toBe(1);
  });

  test.each([
    { sku: barcode.text.toLowerCase(), expected: panel.name },
    { sku: 'OTHER', expected: `No item has the SKU ${barcode.text}` },
  ])(
    'with an item whose SKU is $sku shows "$expected"',
    async ({ sku, expected }) => {
      const { device } = await renderSite(
        { items: [{ ...panel, sku }] },
        'store',
      );
      device.capturedImage = labelFrame;

      await navigateTo('ItemScanner');
      await runScanner();

      expect(screen.getByText(expected)).toBeOnTheScreen();
    },
  );
});

describe('an installed unit', () => {
  const unit = buildUnit({
    serial_number: 'P-001',
    installed_on: '2024-05-01',
    warranty_end: '2049-05-01',
  });

  async function submitForm(buttonName: string) {
    const { device } = await renderSite({ equipment: [unit] });
    await navigateTo('EquipmentDetail', {
      projectId: project.id,
      equipmentId: unit.id,
    });
    await runAndFlush(() => device.setOnline(false));
    await pressButton(buttonName);
    await fillField('Serial number', 'P-777');
    await pressButton('Save');
  }

  test('loses its old serial number when it is edited', async () => {
    await submitForm('Edit');

    expect(screen.getByText('P-777')).toBeOnTheScreen();
    expect(screen.queryByText('P-001')).toBeNull();
  });

  test('stays in the history when it is replaced', async () => {
    await submitForm('Replace unit');

    expect(screen.getByText('P-001')).toBeOnTheScreen();
    expect(screen.getByText('Replaced')).toBeOnTheScreen();
  });

  test('passes its warranty end to its replacement', async () => {
    await submitForm('Replace unit');

    expect(
      screen.getByLabelText('Installed on: Mar 10, 2027'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Warranty until May 1, 2049')).toBeOnTheScreen();
  });
});
