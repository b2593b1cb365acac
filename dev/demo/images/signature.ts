const POINT_COUNT = 90;

/** Returns SVG path data of a looping stroke that differs by name. */
export function drawSignature(name: string): string {
  const points = Array.from({ length: POINT_COUNT }, (_, index) => {
    const angle = index * 0.45;
    const height = 24 + 16 * Math.cos(index / (4 + (name.length % 5)));
    const x = 40 + index * 2.4 + 14 * Math.cos(angle);
    const y = 100 - index * 0.15 - height * Math.sin(angle);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${points.join('L')}`;
}
