import type { Snapshot } from '@src/domain/datasets/types';

/** Returns JSON with one record a line, so that a diff shows each revised figure. */
export function serializeSnapshot({ createdAt, records }: Snapshot): string {
  const datasets = Object.entries(records).map(([id, rows]) => {
    const lines = rows.map((row: unknown) => `      ${JSON.stringify(row)}`);
    return `    "${id}": [\n${lines.join(',\n')}\n    ]`;
  });
  return [
    '{',
    `  "createdAt": "${createdAt}",`,
    '  "records": {',
    datasets.join(',\n'),
    '  }',
    '}',
    '',
  ].join('\n');
}
