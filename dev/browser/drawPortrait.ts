import { encodeJpeg } from './browserPhotos';

const SIZE = 640;

const PORTRAITS = {
  'portrait-1.jpg': {
    backdrop: '#F2C879',
    skin: '#8D5A3B',
    hair: '#20150F',
    shirt: '#1F5F47',
    hairLength: 40,
  },
  'portrait-2.jpg': {
    backdrop: '#A9CBD6',
    skin: '#F1C6A5',
    hair: '#8A3F1D',
    shirt: '#FAF7F2',
    hairLength: 50,
  },
  'portrait-3.jpg': {
    backdrop: '#E9B8A4',
    skin: '#D9A273',
    hair: '#2B2320',
    shirt: '#2F4B94',
    hairLength: 24,
  },
  'portrait-4.jpg': {
    backdrop: '#BFD8C2',
    skin: '#EDC3A2',
    hair: '#DAD5CE',
    shirt: '#70388A',
    hairLength: 33,
  },
};

type PortraitFileName = keyof typeof PORTRAITS;

export const PORTRAIT_FILE_NAMES = Object.keys(PORTRAITS) as PortraitFileName[];

/** Returns a flat illustration of a face as a JPEG, standing in for a photo. */
export function drawPortrait(fileName: PortraitFileName): Promise<Uint8Array> {
  const { backdrop, skin, hair, shirt, hairLength } = PORTRAITS[fileName];
  // Ellipses on a 100-unit canvas, back to front: color, center and radii.
  const shapes: [string, number, number, number, number][] = [
    [backdrop, 50, 50, 80, 80],
    [hair, 50, 16 + hairLength * 0.7, 17 + hairLength * 0.2, hairLength * 0.7 + 2],
    [shirt, 50, 106, 38, 30],
    [skin, 50, 70, 8, 13],
    [skin, 50, 46, 18, 22],
    [hair, 47, 27, 19, 9],
    ['#2B1D16', 43, 46, 1.5, 1.8],
    ['#2B1D16', 57, 46, 1.5, 1.8],
    ['#A4483A', 50, 56, 6, 3.6],
    [skin, 50, 54, 7, 3.4],
  ];
  const canvas = new OffscreenCanvas(SIZE, SIZE);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.scale(SIZE / 100, SIZE / 100);
  for (const [color, x, y, radiusX, radiusY] of shapes) {
    context.fillStyle = color;
    context.beginPath();
    context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
    context.fill();
  }
  return encodeJpeg(canvas);
}
