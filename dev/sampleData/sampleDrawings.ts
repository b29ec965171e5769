/** Drawings that stand in for photos in sample data, scenarios and tests. */

function repeatShape(
  count: number,
  drawShape: (index: number) => string,
): string {
  return Array.from({ length: count }, (_value, index) =>
    drawShape(index),
  ).join('');
}

/** A deterministic, evenly spread value from 0 to `max`. */
function scatterValue(index: number, step: number, max: number): number {
  return Math.round((((index + 1) * step) % 1) * max);
}

function drawOnGrass(subject: string): string {
  const blades = repeatShape(260, (index) => {
    const start = `${scatterValue(index, 0.7549, 480)} ${scatterValue(index, 0.5698, 560)}`;
    const lean = scatterValue(index, 0.618, 80) - 40;
    const color = ['#2C4A1E', '#5B8436', '#41692A', '#7A9A48'][index % 4];
    return `<path d="M${start}q0 -50 ${lean} -90" stroke="${color}"/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="480" viewBox="0 0 480 480">
    <filter id="blur"><feGaussianBlur stdDeviation="2.5"/></filter>
    <rect width="480" height="480" fill="#25391B"/>
    <g fill="none" stroke-width="6" filter="url(#blur)">${blades}</g>${subject}</svg>`;
}

function defineGradient(
  id: string,
  innerColor: string,
  outerColor: string,
): string {
  return `<radialGradient id="${id}" cx="0.4" cy="0.3" r="0.8"><stop stop-color="${innerColor}"/><stop offset="1" stop-color="${outerColor}"/></radialGradient>`;
}

export const FLY_AGARIC_SVG = drawOnGrass(`
  ${defineGradient('cap', '#F4542A', '#A80F0C')}${defineGradient('stem', '#FFFCF0', '#BDB294')}
  <path d="M212 240H268Q266 360 284 420Q240 446 196 420Q216 360 212 240Z" fill="url(#stem)"/>
  <path d="M210 290H270L280 322Q240 336 200 322Z" fill="#EDE5CC"/>
  <ellipse cx="240" cy="248" rx="146" ry="24" fill="#D9CDAE"/>
  <path d="M88 244C96 70 384 70 392 244Q240 272 88 244Z" fill="url(#cap)"/>
  ${repeatShape(60, (index) => {
    const radius = Math.sqrt((index + 0.5) / 60);
    const angle = (index * 1.9416) % Math.PI;
    return `<ellipse cx="${240 + 138 * radius * Math.cos(angle)}" cy="${246 - 122 * radius * Math.sin(angle)}" rx="${4 + (index % 4)}" ry="${3 + (index % 3)}" fill="#FBF1D8"/>`;
  })}`);

export const DAISY_SVG = drawOnGrass(`
  ${defineGradient('disc', '#FFDD33', '#D98E04')}
  ${repeatShape(22, (index) => `<ellipse cx="240" cy="140" rx="16" ry="${66 + (index % 3) * 4}" fill="#FCFCFA" stroke="#C9CCC8" transform="rotate(${index * 16.4} 240 240)"/>`)}
  <circle cx="240" cy="240" r="48" fill="url(#disc)"/>`);

export const FOXGLOVE_SVG = drawOnGrass(`
  ${defineGradient('bell', '#EE9AD6', '#A83A8E')}
  <path d="M240 480V30" stroke="#8DB05A" stroke-width="9"/>
  ${repeatShape(15, (index) => {
    const transform = `translate(240 ${370 - index * 23}) rotate(${[-52, 48, -6][index % 3]}) scale(${1.15 - index * 0.05})`;
    return `<g transform="${transform}">
      <path d="M-7 0Q-26 30 -25 84H25Q26 30 7 0Z" fill="url(#bell)"/>
      <ellipse cy="84" rx="27" ry="14" fill="#F8DDF0"/>
      <path d="M-12 83h1M0 88h1M11 82h1M0 78h1" stroke="#701858" stroke-width="5" stroke-linecap="round"/></g>`;
  })}`);

export const UMBEL_SVG = drawOnGrass(`
  <path d="M240 480V340" stroke="#8DB05A" stroke-width="8"/>
  ${repeatShape(34, (index) => {
    const radius = Math.sqrt(1 - index / 34);
    const x = 240 + 150 * radius * Math.cos(index * 2.4);
    const y = 215 + 62 * radius * Math.sin(index * 2.4);
    const florets = repeatShape(
      14,
      (floretIndex) =>
        `<circle cx="${x + 5.5 * Math.sqrt(floretIndex) * Math.cos(floretIndex * 2.4)}" cy="${y + 3.5 * Math.sqrt(floretIndex) * Math.sin(floretIndex * 2.4)}" r="3.6"/>`,
    );
    return `<path d="M240 340Q${x} 310 ${x} ${y}" fill="none" stroke="#8DB05A" stroke-width="2"/><g fill="#FBFBF2">${florets}</g>`;
  })}`);

const SNAKE_PATH =
  'M30 330C110 400 130 190 210 230S270 340 330 280S360 215 400 225';

export const SNAKE_SVG = drawOnGrass(`
  <path d="${SNAKE_PATH}" fill="none" stroke="#C99A68" stroke-width="38" stroke-linecap="round"/>
  <path d="${SNAKE_PATH}" fill="none" stroke="#73401F" stroke-width="38" stroke-dasharray="18 24"/>
  <path d="M386 204Q420 192 452 232Q416 262 384 244Z" fill="#B8733C"/>
  <circle cx="424" cy="218" r="4" fill="#1D140A"/>`);

export function toDataUri(svg: string): string {
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
