import type { AppPage } from '../../dev/browser/AppPage';

const STEP_COUNT = 36;

/** Draws a looping stroke on the signature pad. */
export async function drawSignature(app: AppPage): Promise<void> {
  const pad = app.getControl('img', 'Signature pad');
  await pad.hover({ position: { x: 60, y: 100 } });
  const { x, y } = (await pad.boundingBox())!;
  await app.page.mouse.down();
  for (let step = 1; step <= STEP_COUNT; step++) {
    const angle = step * 0.6;
    await app.page.mouse.move(
      x + 40 + step * 5 + 20 * Math.cos(angle),
      y + 100 - (45 - step) * Math.sin(angle),
    );
  }
  await app.page.mouse.up();
}
