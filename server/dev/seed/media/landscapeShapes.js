export const SCENE_WIDTH = 1200;
export const SCENE_HEIGHT = 800;

/** Returns a generator of numbers in [0, 1) that repeats for the same `seed`. */
export function createRandom(seed) {
  let state = seed * 7919;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

export function drawSky(colors) {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="sky" x2="0" y2="0.72">${stops.join('')}</linearGradient>
    <rect width="${SCENE_WIDTH}" height="${SCENE_HEIGHT}" fill="url(#sky)"/>`;
}

/** Draws a disc that fades to transparent at its edge. */
export function drawGlow({ x, y, radius, color, opacity }) {
  const id = `glow${color.slice(1)}`;
  return `<radialGradient id="${id}"><stop stop-color="${color}"/>
      <stop offset="1" stop-color="${color}" stop-opacity="0"/></radialGradient>
    <circle cx="${x}" cy="${y}" r="${radius}" fill="url(#${id})" opacity="${opacity}"/>`;
}

export function drawSun({ x, y, radius, color }) {
  return `${drawGlow({ x, y, radius: radius * 6, color, opacity: 0.5 })}
    <circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
}

export function drawStars(random) {
  return Array.from(
    { length: 110 },
    () => `<circle cx="${random() * SCENE_WIDTH}" cy="${random() * 340}" r="${0.7 + random() * 1.3}"
      fill="#fff" opacity="${0.25 + random() * 0.6}"/>`,
  ).join('');
}

/** Returns the points of a ridgeline around `baseY`, by midpoint displacement. */
export function createRidgeline(random, baseY, amplitude) {
  let heights = Array.from({ length: 5 }, () => baseY + (random() - 0.5) * amplitude);
  for (let depth = 1; depth <= 5; depth += 1) {
    const displacement = amplitude * 0.52 ** depth * 1.5;
    heights = heights.flatMap((y, index, previous) =>
      index === 0 ? [y] : [(previous[index - 1] + y) / 2 + (random() - 0.5) * displacement, y],
    );
  }
  return heights.map((y, index) => ({ x: (index * SCENE_WIDTH) / (heights.length - 1), y }));
}

export function drawRidge(ridgeline, color) {
  const points = ridgeline.map(({ x, y }) => `${x},${y}`).join(' ');
  return `<polygon points="0,${SCENE_HEIGHT} ${points} ${SCENE_WIDTH},${SCENE_HEIGHT}" fill="${color}"/>`;
}

export function drawPine({ x, y, height, color }) {
  return `<path transform="translate(${x} ${y}) scale(${height / 100})" fill="${color}"
    d="M0-100l6 20-3-1 9 19-5-2 11 20-6-2 12 21-8-2 11 18-25-3V6h-4v-18l-25 3 11-18-8 2 12-21-6 2 11-20-5 2 9-19-3 1z"/>`;
}

export function drawForest(random, ridgeline, { height, color }) {
  return ridgeline
    .filter(() => random() < 0.7)
    .map(({ x, y }) => drawPine({ x, y: y + 6, height: height * (0.5 + random()), color }))
    .join('');
}

/** Draws a column that widens and drifts to the right as it rises from (`x`, `y`). */
export function drawSmoke(random, { x, y, colors }) {
  return Array.from({ length: 90 }, (_, index) => {
    const rise = 1 - index / 90;
    const radius = 26 + rise * 150;
    return drawGlow({
      x: x + rise ** 2 * 380 + (random() - 0.5) * radius * 1.3,
      y: y - rise * 520 + (random() - 0.5) * radius * 0.6,
      radius,
      color: colors[index % colors.length],
      opacity: 0.75 - rise * 0.35,
    });
  }).join('');
}

/** Draws flames that rise from behind a stretch of a ridgeline. */
export function drawFlames(random, ridgeline) {
  const drawFlame = ({ x, y }, scale, color) =>
    `<path transform="translate(${x} ${y + 6}) scale(${scale})" fill="${color}"
      d="M-9 0c-3-12 6-16 5-26 5 3 6 8 6 11 3-3 3-6 3-9C12-15 12-6 9 0z"/>`;
  return ridgeline
    .map((point) => {
      const scale = 0.7 + random() ** 2 * 1.7;
      return (
        drawGlow({ ...point, radius: 90, color: '#ff7a1a', opacity: 0.16 }) +
        drawFlame(point, scale, '#ff7a1a') +
        drawFlame(point, scale * 0.6, '#ffd166')
      );
    })
    .join('');
}
