import axios from 'axios';

export const BUDGET_EXPORT_URL =
  'https://data.economie.gouv.fr/api/explore/v2.1/catalog/datasets/plf25-depenses-2025-selon-destination/exports/csv';

const DOWNLOAD_TIMEOUT_MS = 60_000;

export async function downloadBudgetExport(url: string): Promise<Uint8Array> {
  const response = await axios.get<Uint8Array>(url, {
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  return response.data;
}
