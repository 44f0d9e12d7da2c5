import type { Observations } from '@src/sources/observations';

/** The part of a JSON-stat 2.0 dataset that the app reads. */
export interface JsonStatDataset {
  /** Dimension names. The last one varies fastest in a flat index. */
  id: string[];
  size: number[];
  dimension: Record<
    string,
    { category?: { index?: Record<string, number> } } | undefined
  >;
  /** Keyed by flat index. A missing observation has no key. */
  value: Record<number, unknown>;
}

const TIME_DIMENSION = 'time';

export function parseJsonStat(body: string): JsonStatDataset {
  // `trim` also removes a BOM, which JSON.parse rejects.
  const dataset: Partial<JsonStatDataset> | null = JSON.parse(body.trim());
  if (
    !Array.isArray(dataset?.id) ||
    !Array.isArray(dataset.size) ||
    !dataset.dimension ||
    !dataset.value
  ) {
    throw new Error(
      'JSON-stat dataset must have id, size, dimension and value',
    );
  }
  return dataset as JsonStatDataset;
}

function getCategoryIndexes(
  dataset: JsonStatDataset,
  name: string,
): Record<string, number> {
  const indexes = dataset.dimension[name]?.category?.index;
  if (!indexes) {
    throw new Error(`JSON-stat dataset has no dimension ${name}`);
  }
  return indexes;
}

function computeFlatIndex(
  dataset: JsonStatDataset,
  codes: Record<string, string>,
): number {
  return dataset.id.reduce((flatIndex, name, dimensionIndex) => {
    const categoryIndex = getCategoryIndexes(dataset, name)[codes[name]];
    if (categoryIndex === undefined) {
      throw new Error(`JSON-stat dimension ${name} has no code ${codes[name]}`);
    }
    return flatIndex * dataset.size[dimensionIndex] + categoryIndex;
  }, 0);
}

/** Returns the time series at `codes`, which has a code for each dimension other than time. */
export function selectSeries(
  dataset: JsonStatDataset,
  codes: Record<string, string>,
): Observations {
  const observations: Observations = new Map();
  for (const period of Object.keys(
    getCategoryIndexes(dataset, TIME_DIMENSION),
  )) {
    const value =
      dataset.value[
        computeFlatIndex(dataset, { ...codes, [TIME_DIMENSION]: period })
      ];
    if (typeof value === 'number') {
      observations.set(period, value);
    }
  }
  return observations;
}
