interface PerforationOptions {
  width: number;
  height: number;
  holeRadius: number;
  /** Approximate distance between hole centers; each edge gets a whole number of holes. */
  pitch: number;
  /** Margin on every side, which keeps a stroke inside the bounds. */
  inset?: number;
}

/** Returns the SVG path of a rectangle with semicircular holes along its edges. */
export function buildPerforatedPath({
  width,
  height,
  holeRadius,
  pitch,
  inset = 0,
}: PerforationOptions): string {
  function buildEdge(outerLength: number, directionX: number, directionY: number): string {
    const length = outerLength - 2 * inset;
    const holeCount = Math.max(1, Math.round(length / pitch));
    const formatOffset = (distance: number): string =>
      `${(distance * directionX).toFixed(3)} ${(distance * directionY).toFixed(3)}`;
    const line = `l${formatOffset(length / holeCount / 2 - holeRadius)}`;
    const hole = `a${holeRadius} ${holeRadius} 0 0 0 ${formatOffset(2 * holeRadius)}`;
    return (line + hole + line).repeat(holeCount);
  }

  const edges = [
    buildEdge(width, 1, 0),
    buildEdge(height, 0, 1),
    buildEdge(width, -1, 0),
    buildEdge(height, 0, -1),
  ];
  return `M${inset} ${inset}${edges.join('')}Z`;
}

const ROSETTE_INNER_RATIO = 0.66;
const WAVES_PER_CURVE = 11;
const SAMPLES_PER_CURVE = 24 * WAVES_PER_CURVE;

/** Returns the SVG path of a guilloche ring, `size` wide, made of phase-shifted sine curves. */
export function buildRosettePath(size: number, curveCount: number): string {
  const center = size / 2;
  const outerRadius = center - 1;
  const amplitude = (outerRadius * (1 - ROSETTE_INNER_RATIO)) / 2;

  function buildCurve(phase: number): string {
    const coordinates = Array.from({ length: SAMPLES_PER_CURVE }, (_, index) => {
      const angle = (2 * Math.PI * index) / SAMPLES_PER_CURVE;
      const radius = outerRadius - amplitude * (1 + Math.sin(WAVES_PER_CURVE * angle + phase));
      const [x, y] = [center + radius * Math.cos(angle), center + radius * Math.sin(angle)];
      return `${x.toFixed(2)} ${y.toFixed(2)}`;
    });
    return `M${coordinates.join('L')}Z`;
  }

  return Array.from({ length: curveCount }, (_, index) =>
    buildCurve((2 * Math.PI * index) / curveCount),
  ).join('');
}

/** The geometry of the "P" stamp, shared by the in-app mark and the app icon. */
export const BRAND_MARK = {
  width: 40,
  height: 48,
  outlinePath: buildPerforatedPath({ width: 40, height: 48, holeRadius: 1.6, pitch: 5.9 }),
  frame: { x: 6, y: 6, width: 28, height: 36 },
  /** The capital P of Source Serif 4 Medium. */
  letterPath:
    'M12.72 33V31.52L16.36 31.3H17.49L21.33 31.52V33ZM15.25 33Q15.28 31.62 15.28 30.25Q15.28 28.87 15.28 27.47Q15.28 26.06 15.28 24.66V23.31Q15.28 21.94 15.28 20.55Q15.28 19.16 15.28 17.77Q15.28 16.38 15.25 15H18.52Q18.52 16.38 18.51 17.75Q18.49 19.13 18.49 20.52Q18.49 21.91 18.49 23.31V25.09Q18.49 26.31 18.49 27.62Q18.49 28.93 18.51 30.26Q18.52 31.6 18.52 33ZM17.03 26.01V24.53H19.9Q21.62 24.53 22.66 24.03Q23.7 23.53 24.17 22.61Q24.64 21.69 24.64 20.42Q24.64 18.48 23.55 17.5Q22.46 16.51 20.03 16.51H17.25V15H20.33Q22.86 15 24.54 15.66Q26.21 16.32 27.05 17.52Q27.88 18.72 27.88 20.37Q27.88 21.96 27.06 23.24Q26.24 24.53 24.47 25.27Q22.7 26.01 19.87 26.01ZM12.72 16.48V15H16.49V16.7H16.14Z',
} as const;
