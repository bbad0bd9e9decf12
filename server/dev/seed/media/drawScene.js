import {
  createRandom,
  createRidgeline,
  drawFlames,
  drawForest,
  drawGlow,
  drawPine,
  drawRidge,
  drawSky,
  drawSmoke,
  drawStars,
  drawSun,
  SCENE_HEIGHT,
  SCENE_WIDTH,
} from './landscapeShapes.js';
import { drawEngine, drawFirefighter, drawHelicopter, drawTent } from './subjectShapes.js';

const GROUND_Y = 690;

/** `ridges` are ordered from the farthest to the ground. */
const PALETTES = {
  sunset: {
    sky: ['#7a3b5e', '#e8683a', '#ffc873'],
    ridges: ['#e07a4a', '#b9502f', '#7d2f24', '#2e1210'],
  },
  dawn: {
    sky: ['#41568c', '#c98fa6', '#ffd9a8'],
    ridges: ['#b48aa6', '#7d6890', '#4a466e', '#1c1d36'],
  },
  day: {
    sky: ['#4f93c9', '#a5cde6', '#f4ecd2'],
    ridges: ['#9dbccb', '#6c9aa3', '#3f7367', '#1b3a2e'],
  },
  haze: {
    sky: ['#9c6b4a', '#dda15e', '#f6dca4'],
    ridges: ['#cf9d66', '#a87848', '#73502f', '#2f2114'],
  },
  night: {
    sky: ['#0a1026', '#1d2450', '#6b3350'],
    ridges: ['#3a2c52', '#261f3f', '#17152c', '#090914'],
  },
};

function drawCrew(color) {
  return Array.from({ length: 6 }, (_, index) =>
    drawFirefighter({
      x: 290 + index * 122,
      y: GROUND_Y,
      scale: 1.75 + (index % 3) * 0.07,
      color,
      isLongStride: index % 2 === 0,
    }),
  ).join('');
}

function drawCamp() {
  return [
    drawGlow({ x: 590, y: GROUND_Y - 30, radius: 330, color: '#ffb347', opacity: 0.35 }),
    drawTent({ x: 380, y: GROUND_Y + 12, scale: 1.3, color: '#d9a521' }),
    drawTent({ x: 820, y: GROUND_Y + 10, scale: 1.2, color: '#3f8f6b' }),
    drawTent({ x: 600, y: GROUND_Y + 34, scale: 1.9, color: '#e85d27' }),
  ].join('');
}

const SCENES = {
  sunset: { palette: 'sunset', sun: { x: 760, y: 330, radius: 70, color: '#fff0c9' } },
  crew: {
    palette: 'sunset',
    sun: { x: 420, y: 350, radius: 84, color: '#fff0c9' },
    drawSubject: drawCrew,
  },
  engine: {
    palette: 'day',
    smoke: { x: 920, colors: ['#ffffff', '#e6e2dc', '#b9b4ad'] },
    drawSubject: () => drawEngine({ x: 560, y: GROUND_Y + 22, scale: 1.45, color: '#c9301c' }),
  },
  smoke: {
    palette: 'haze',
    sun: { x: 300, y: 210, radius: 44, color: '#ff6b35' },
    smoke: { x: 640, colors: ['#fbeed5', '#8a6a52', '#5a4335'] },
    hasFlames: true,
  },
  nightFire: {
    palette: 'night',
    hasStars: true,
    smoke: { x: 640, colors: ['#c2502c', '#5a2c3a', '#33223c'] },
    hasFlames: true,
  },
  helicopter: {
    palette: 'haze',
    smoke: { x: 640, colors: ['#fbeed5', '#c9ae8c', '#8a6a52'] },
    hasFlames: true,
    drawSubject: (color) => drawHelicopter({ x: 480, y: 170, scale: 1.25, color }),
  },
  forest: { palette: 'day', sun: { x: 860, y: 190, radius: 48, color: '#fffbe8' } },
  camp: { palette: 'night', hasStars: true, drawSubject: drawCamp },
  dawn: { palette: 'dawn', sun: { x: 480, y: 380, radius: 60, color: '#fff3d6' } },
  training: {
    palette: 'dawn',
    sun: { x: 800, y: 360, radius: 56, color: '#fff3d6' },
    drawSubject: drawCrew,
  },
};

export const SCENE_NAMES = Object.keys(SCENES);

/** Returns an SVG illustration of the scene named `sceneName`. */
export function drawScene(sceneName) {
  const { palette, sun, hasStars, smoke, hasFlames, drawSubject } = SCENES[sceneName];
  const { sky, ridges } = PALETTES[palette];
  const [farColor, middleColor, nearColor, groundColor] = ridges;
  const random = createRandom(SCENE_NAMES.indexOf(sceneName) + 11);
  const far = createRidgeline(random, 410, 170);
  const middle = createRidgeline(random, 510, 130);
  const near = createRidgeline(random, 630, 70);
  const drawFramingPine = (x, height) => drawPine({ x, y: 740, height, color: groundColor });

  const layers = [
    drawSky(sky),
    hasStars && drawStars(random),
    sun && drawSun(sun),
    drawRidge(far, farColor),
    smoke && drawSmoke(random, { ...smoke, y: middle.find(({ x }) => x >= smoke.x).y }),
    hasFlames && drawFlames(random, middle.slice(50, 88)),
    drawRidge(middle, middleColor),
    drawForest(random, near, { height: 46, color: nearColor }),
    drawRidge(near, nearColor),
    drawRidge(createRidgeline(random, GROUND_Y - 4, 10), groundColor),
    drawFramingPine(40, 470),
    drawFramingPine(150, 300),
    drawFramingPine(1070, 260),
    drawFramingPine(1170, 420),
    drawSubject?.(groundColor),
  ];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SCENE_WIDTH}" height="${SCENE_HEIGHT}">
    ${layers.filter(Boolean).join('')}</svg>`;
}
