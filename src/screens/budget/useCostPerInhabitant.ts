import { getLastItem } from '@src/domain/getLastItem';
import { formatCostPerInhabitant } from '@src/format/amounts';
import { useDataset } from '@src/hooks/useDataset';
import { useLanguage } from '@src/hooks/useLanguage';

/** `amountEur` divided by the latest population, formatted. */
export function useCostPerInhabitant(amountEur: number): string {
  const language = useLanguage();
  const { population } = getLastItem(useDataset('population').records);
  return formatCostPerInhabitant(amountEur / population, language);
}
