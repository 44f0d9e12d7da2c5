import { arc, pie } from 'd3-shape';

const FULL_TURN = 2 * Math.PI;
const PAD_ANGLE = 0.035;
const CORNER_RADIUS = 7;

/** A selected slice grows by this factor, for which the canvas leaves room. */
export const SELECTED_SCALE = 1.06;

const INNER_RADIUS_RATIO = 0.7;

/** Coordinates are relative to the centre; angles run clockwise from 12 o'clock. */
export interface SliceGeometry {
  path: string;
  endAngle: number;
  centroid: { x: number; y: number };
  /** The side of a square at `centroid` that stays inside the slice. */
  innerSquareSize: number;
}

export interface DonutGeometry {
  slices: SliceGeometry[];
  innerRadius: number;
}

export function computeDonutGeometry(
  values: number[],
  size: number,
): DonutGeometry {
  const outerRadius = size / 2 / SELECTED_SCALE;
  const innerRadius = outerRadius * INNER_RADIUS_RATIO;
  const middleRadius = (innerRadius + outerRadius) / 2;
  const createArc = arc().cornerRadius(CORNER_RADIUS);

  const slices = pie<number>()
    .sort(null)
    .sortValues(null)(values)
    .map(({ startAngle, endAngle }) => {
      // A thin slice gets a thinner gap, or the gap would erase it.
      const padAngle = Math.min(PAD_ANGLE, (endAngle - startAngle) / 3);
      const shape = {
        startAngle,
        endAngle,
        padAngle,
        innerRadius,
        outerRadius,
      };
      const [x, y] = createArc.centroid(shape);
      const arcLength = (endAngle - startAngle) * middleRadius;
      return {
        path: createArc(shape) ?? '',
        endAngle,
        centroid: { x, y },
        innerSquareSize:
          Math.min(arcLength, outerRadius - innerRadius) / Math.SQRT2,
      };
    });
  return { slices, innerRadius };
}

/** The index of the slice in the direction of (`x`, `y`), or null inside the hole. */
export function findSliceIndex(
  { slices, innerRadius }: DonutGeometry,
  x: number,
  y: number,
): number | null {
  if (Math.hypot(x, y) < innerRadius) {
    return null;
  }
  const angle = (Math.atan2(x, -y) + FULL_TURN) % FULL_TURN;
  const index = slices.findIndex(slice => angle <= slice.endAngle);
  return index === -1 ? slices.length - 1 : index;
}
