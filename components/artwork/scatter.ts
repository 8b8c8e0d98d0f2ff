const CENTER = 50;
const GOLDEN_ANGLE_RADIANS = 2.4;
const ROTATION_STEP_DEGREES = 67;

interface ScatterPoint {
  x: number;
  y: number;
  rotation: number;
}

/** Spreads `count` points evenly over a disc at the centre of a 100 by 100 drawing. */
export function createScatterPoints(count: number, radius: number): ScatterPoint[] {
  return Array.from({ length: count }, (_, index) => {
    const distance = radius * Math.sqrt((index + 0.5) / count);
    return {
      x: CENTER + distance * Math.cos(index * GOLDEN_ANGLE_RADIANS),
      y: CENTER + distance * Math.sin(index * GOLDEN_ANGLE_RADIANS),
      rotation: (index * ROTATION_STEP_DEGREES) % 180,
    };
  });
}

/** Joins an ellipse at each point into one path, since each SVG element costs a native view. */
export function createEllipsesPath(points: ScatterPoint[], rx: number, ry: number): string {
  return points
    .map(({ x, y, rotation }) => {
      const dx = rx * Math.cos((rotation * Math.PI) / 180);
      const dy = rx * Math.sin((rotation * Math.PI) / 180);
      const start = `${(x - dx).toFixed(3)} ${(y - dy).toFixed(3)}`;
      const end = `${(x + dx).toFixed(3)} ${(y + dy).toFixed(3)}`;
      const arc = `A${rx} ${ry} ${rotation} 0 0`;
      return `M${start}${arc} ${end}${arc} ${start}Z`;
    })
    .join('');
}
