const WIDTH = 1600;
const HEIGHT = 1200;

const SHAPES = [
  [
    '#7C93A8',
    'M0 620 260 380 470 540 760 300 1080 560 1320 420 1600 600V1200H0Z',
  ],
  ['#4F6B55', 'M0 700Q400 560 800 670T1600 640V1200H0Z'],
  ['#8A7257', 'M0 790H1600V1200H0Z'],
  ['#54422F', 'M120 1200 520 850H700L620 1200Z'],
];

const EXCAVATOR_SHAPES = [
  ['#24282E', 'M860 880H1280a50 50 0 0 1 0 100H860a50 50 0 0 1 0-100Z'],
  [
    '#F5B81F',
    'M880 870V640H1060V740H1300V870ZM900 760 660 500 500 760 460 740 640 420 930 690Z',
  ],
  ['#BFE0F5', 'M905 665H1035V770H905Z'],
  ['#24282E', 'M440 730H540L560 850 420 820Z'],
];

/** Returns a canvas with a building site that differs a little from call to call. */
export function drawSitePhoto() {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d');
  const fillShape = ([color, path]) => {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  };
  context.fillStyle = `hsl(${195 + Math.random() * 30} 55% 78%)`;
  context.fillRect(0, 0, WIDTH, HEIGHT);
  SHAPES.forEach(fillShape);
  context.translate(Math.random() * 400 - 200, 0);
  EXCAVATOR_SHAPES.forEach(fillShape);
  return canvas;
}
