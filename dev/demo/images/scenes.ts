import { Bitmap, IMAGE_HEIGHT, IMAGE_WIDTH, type Box } from './Bitmap';

const FULL_IMAGE: Box = [0, 0, IMAGE_WIDTH, IMAGE_HEIGHT];
const COLORS = {
  sky: '#bfe0f7',
  sun: '#f7b32b',
  grass: '#7fb069',
  tree: '#4d8552',
  wall: '#f1e7d6',
  tile: '#b9654a',
  tileGap: '#96503a',
  metal: '#d5dae1',
  conduit: '#8f99a6',
  cell: '#1d3f7a',
  dark: '#232b38',
  white: '#ffffff',
  green: '#3fbf76',
  red: '#d2402f',
};

/** Repeats the box across columnCount columns and rowCount rows. */
function drawGrid(
  bitmap: Bitmap,
  color: string,
  [left, top, width, height]: Box,
  [columnCount, rowCount]: [number, number],
  gap: number,
): void {
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      bitmap.fillBox(color, [
        left + column * (width + gap),
        top + row * (height + gap),
        width,
        height,
      ]);
    }
  }
}

function drawHouse(bitmap: Bitmap): void {
  bitmap.fillBox(COLORS.sky, FULL_IMAGE);
  bitmap.fillCircle(COLORS.sun, 630, 85, 48);
  bitmap.fillBox(COLORS.grass, [0, 500, 800, 100]);
  bitmap.fillBox(COLORS.tree, [0, 270, 140, 240], 70);
  bitmap.fillBox(COLORS.tree, [680, 320, 120, 190], 60);
  bitmap.fillBox(COLORS.wall, [160, 350, 480, 180]);
  bitmap.fillBox(COLORS.tile, [120, 170, 560, 180], 80);
  drawGrid(bitmap, COLORS.sky, [205, 395, 100, 70], [2, 1], 190);
  bitmap.fillBox(COLORS.cell, [365, 400, 70, 130]);
}

function drawSolarHouse(bitmap: Bitmap): void {
  drawHouse(bitmap);
  bitmap.fillBox(COLORS.metal, [218, 192, 363, 135]);
  drawGrid(bitmap, COLORS.cell, [221, 195, 37, 63], [9, 2], 3);
}

function drawRoof(bitmap: Bitmap): void {
  bitmap.fillBox(COLORS.sky, FULL_IMAGE);
  bitmap.fillBox(COLORS.tileGap, [0, 96, 800, 504]);
  drawGrid(bitmap, COLORS.tile, [2, 102, 46, 46], [16, 10], 4);
}

function drawRails(bitmap: Bitmap): void {
  drawRoof(bitmap);
  drawGrid(bitmap, COLORS.dark, [105, 160, 40, 40], [6, 4], 70);
  drawGrid(bitmap, COLORS.metal, [50, 172, 700, 16], [1, 4], 94);
}

function drawPanels(bitmap: Bitmap): void {
  drawRails(bitmap);
  for (const top of [140, 356]) {
    for (const left of [80, 210, 340, 470]) {
      bitmap.fillBox(COLORS.metal, [left, top, 126, 206]);
      drawGrid(bitmap, COLORS.cell, [left + 3, top + 3, 19, 19], [6, 10], 1);
    }
  }
}

function drawInverter(bitmap: Bitmap): void {
  bitmap.fillBox(COLORS.wall, FULL_IMAGE);
  drawGrid(bitmap, COLORS.conduit, [230, 420, 16, 180], [3, 1], 50);
  bitmap.fillBox(COLORS.conduit, [440, 310, 100, 16]);
  bitmap.fillBox(COLORS.metal, [164, 94, 282, 342]);
  bitmap.fillBox(COLORS.white, [170, 100, 270, 330]);
  bitmap.fillBox(COLORS.dark, [225, 160, 160, 80]);
  bitmap.fillCircle(COLORS.green, 305, 290, 12);
  bitmap.fillBox(COLORS.metal, [530, 240, 120, 160]);
  bitmap.fillCircle(COLORS.sun, 590, 320, 40);
  bitmap.fillBox(COLORS.red, [580, 286, 20, 68]);
}

function drawLabel(bitmap: Bitmap): void {
  bitmap.fillBox(COLORS.metal, FULL_IMAGE);
  bitmap.fillBox(COLORS.white, [150, 110, 500, 380]);
  bitmap.fillBox(COLORS.cell, [150, 110, 500, 60]);
  drawGrid(bitmap, COLORS.conduit, [190, 205, 130, 10], [2, 4], 20);
  bitmap.fillBox(COLORS.sun, [510, 205, 100, 95], 50);
  for (let index = 0; index < 35; index++) {
    bitmap.fillBox(COLORS.dark, [
      190 + index * 12,
      345,
      3 + (index ** 2 % 7),
      110,
    ]);
  }
}

function drawMonitoring(bitmap: Bitmap): void {
  bitmap.fillBox(COLORS.dark, FULL_IMAGE);
  bitmap.fillBox(COLORS.white, [110, 70, 580, 460]);
  bitmap.fillCircle(COLORS.green, 165, 125, 14);
  bitmap.fillBox(COLORS.conduit, [195, 117, 180, 16]);
  for (let hour = 1; hour <= 14; hour++) {
    const height = Math.round(300 * Math.sin((hour * Math.PI) / 15) ** 2);
    bitmap.fillBox(COLORS.sun, [116 + hour * 36, 490 - height, 28, height]);
  }
}

const SCENES = {
  house: drawHouse,
  solarHouse: drawSolarHouse,
  roof: drawRoof,
  rails: drawRails,
  panels: drawPanels,
  inverter: drawInverter,
  label: drawLabel,
  monitoring: drawMonitoring,
};

export type SceneName = keyof typeof SCENES;

/** Returns a PNG that stands in for a site photo. */
export function drawScene(name: SceneName): Buffer {
  const bitmap = new Bitmap();
  SCENES[name](bitmap);
  return bitmap.encodePng();
}
