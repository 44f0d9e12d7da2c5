// Usage: npm run data:snapshot [-- OUTPUT_FILE]

import { getRefPeriod } from '@src/domain/datasets/getRefPeriod';
import { createSources } from '@src/sources/createSources';
import { PROVIDER_ORIGINS } from '@src/sources/providers';
import { DATASET_IDS } from '@src/store/datasetDeclarations';
import { updateSnapshotFile } from './updateSnapshotFile';

const outputPath = process.argv[2] ?? 'src/data/snapshot.json';

const sources = createSources(
  providerId =>
    process.env.PROVIDER_PROXY_TARGET || PROVIDER_ORIGINS[providerId],
);

updateSnapshotFile(outputPath, sources).then(
  ({ records }) => {
    console.log(`Wrote ${outputPath}`);
    for (const id of DATASET_IDS) {
      console.log(
        `${id}: ${records[id].length} records to ${getRefPeriod(
          id,
          records[id],
        )}`,
      );
    }
  },
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
