/** Each shape stands on (`x`, `y`). */
function positionShape({ x, y, scale }, markup) {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${markup}</g>`;
}

export function drawFirefighter({ color, isLongStride, ...position }) {
  const legs = isLongStride
    ? 'M0-44l13 20 5 24M0-44l-5 22-14 20'
    : 'M0-44l9 20-2 24M0-44l-2 22-8 22';
  return positionShape(
    position,
    `<g fill="none" stroke="${color}" stroke-linecap="round" stroke-linejoin="round">
      <path d="${legs}" stroke-width="10"/><path d="M0-46l5-28" stroke-width="17"/>
      <path d="M6-73l5 17 13 3" stroke-width="7"/><path d="M2-47l48-14m-3-9l6 18" stroke-width="3"/>
    </g>
    <rect x="-20" y="-76" width="18" height="31" rx="6" fill="${color}" transform="rotate(8 -10 -60)"/>
    <circle cx="9" cy="-89" r="7.5" fill="${color}"/>
    <path d="M0-91a9 9 0 0118 0l5 2h-27z" fill="#f5b700"/>`,
  );
}

export function drawEngine({ color, ...position }) {
  const drawWheel = (x) =>
    `<circle cx="${x}" cy="-25" r="33" fill="#191412"/><circle cx="${x}" cy="-25" r="14" fill="#b9b4ad"/>
     <circle cx="${x}" cy="-25" r="5" fill="#191412"/>`;
  const drawCompartment = (x) =>
    `<rect x="${x}" y="-116" width="48" height="42" rx="3" fill="#000" opacity="0.16"/>`;
  return positionShape(
    position,
    `<rect x="-184" y="-46" width="384" height="16" rx="4" fill="#191412"/>
    <circle cx="-146" cy="-136" r="19" fill="#2b2320"/><circle cx="-146" cy="-136" r="8" fill="#e8b23a"/>
    <rect x="-116" y="-141" width="100" height="22" rx="6" fill="#2b2320"/>
    <rect x="-178" y="-124" width="176" height="84" rx="5" fill="${color}"/>
    ${[-169, -114, -59].map(drawCompartment).join('')}
    <path d="M4-40v-92q0-8 8-8h84q8 0 12 7l22 38 52 7q10 2 10 12v36z" fill="${color}"/>
    <path d="M15-130h34v33H15zM56-130h40l19 33H56z" fill="#26323d"/>
    <path d="M-178-69H-2v8h-176zM4-69h188v8H4z" fill="#fff" opacity="0.9"/>
    <rect x="48" y="-149" width="40" height="9" rx="3" fill="#ff4d2e"/>
    <rect x="181" y="-85" width="11" height="12" rx="2" fill="#ffe9a8"/>
    ${drawWheel(-100)}${drawWheel(136)}`,
  );
}

export function drawHelicopter({ color, ...position }) {
  return positionShape(
    position,
    `<g fill="${color}" stroke="${color}" stroke-width="3" stroke-linecap="round">
      <path d="M-30-20h50q32 4 38 26 0 14-26 14h-52l-22-18-78-8-10-24h7l13 16z"/>
      <path d="M-92-38l190 6M2-35v16M-24 31h70l7-5M-10 20v11M28 20v11" fill="none"/>
      <path d="M6 20l-16 120" stroke-width="1.5"/>
    </g>
    <path d="M24-13q20 4 26 17H24z" fill="#dcecf7"/>
    <path d="M-24 140h28l-4 26h-20z" fill="#e85d27"/>
    <path d="M-19 168h18q-8 70-44 130h-70q70-50 96-130z" fill="#fff" opacity="0.45"/>`,
  );
}

export function drawTent({ color, ...position }) {
  return positionShape(
    position,
    `<path d="M-60 0q14-62 60-62T60 0z" fill="${color}"/>
    <path d="M0-62Q46-62 60 0H26Q22-44 0-62z" fill="#000" opacity="0.2"/>
    <path d="M-30 0q6-38 20-42Q4-36 8 0z" fill="#ffe9a8"/>`,
  );
}
