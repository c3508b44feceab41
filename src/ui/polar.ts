/** The point at `distance` from the origin, `degrees` clockwise from the top. */
export function pointAt(degrees: number, distance: number): { x: number; y: number } {
  const radians = (degrees * Math.PI) / 180;
  return { x: distance * Math.sin(radians), y: -distance * Math.cos(radians) };
}

/** The first `shown` of `count` dots round the origin, from the top, as one SVG path. */
export function bulbsPath(count: number, distance: number, radius: number, shown = count): string {
  return Array.from({ length: shown }, (_, index) => {
    const { x, y } = pointAt(((index + 0.5) * 360) / count, distance);
    const half = `a${radius} ${radius} 0 1 0`;
    return `M${x - radius} ${y}${half} ${2 * radius} 0${half} ${-2 * radius} 0`;
  }).join('');
}

/** Puts the origin at the centre of a square drawing. */
export const centredViewBox = (size: number): string => `${-size / 2} ${-size / 2} ${size} ${size}`;
