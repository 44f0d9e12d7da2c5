export interface ChartPoint {
  /** `2025`, `2026-Q3`, `2026-11` or `2026-12-30`. */
  period: string;
  value: number;
}

export interface ChartSeries {
  id: string;
  label: string;
  color: string;
  /** Oldest first. A missing period leaves a gap in the line. */
  points: ChartPoint[];
  /** `primary` is thicker, `area` is thicker and filled, `dashed` is for an aggregate. */
  appearance?: 'primary' | 'area' | 'dashed';
}

export interface ReferenceLine {
  value: number;
  label: string;
  labelPosition: 'topLeft' | 'bottomRight';
}

export type ValueFormatter = (value: number) => string;
