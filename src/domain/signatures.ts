export interface Point {
  x: number;
  y: number;
}

function formatPoint({ x, y }: Point): string {
  return `${Number(x.toFixed(1))} ${Number(y.toFixed(1))}`;
}

/** Returns the path data that starts a stroke at point. Its zero-length line makes a tap show as a dot. */
export function startStroke(point: Point): string {
  return extendStroke(`M${formatPoint(point)}`, point);
}

export function extendStroke(path: string, point: Point): string {
  return `${path}L${formatPoint(point)}`;
}

/** Returns the smallest rectangle that holds every point of path. */
export function measurePath(
  path: string,
): Point & { width: number; height: number } {
  const coordinates = (path.match(/-?\d*\.?\d+/g) ?? []).map(Number);
  const [xs, ys] = [0, 1].map(axis =>
    coordinates.filter((_, index) => index % 2 === axis),
  );
  if (ys.length === 0) {
    return { x: 0, y: 0, width: 0, height: 0 };
  }
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}
