import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, CHIP_PADDING } from '@src/components/Chip';
import { useLanguage } from '@src/hooks/useLanguage';
import { useModals } from '@src/hooks/useModals';
import { buildChartTable, type TableColumn } from './buildChartTable';

interface TableButtonProps {
  title: string;
  columns: TableColumn[];
}

/** Opens a chart's values as a table. */
export const TableButton = ({
  title,
  columns,
}: TableButtonProps): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { openModal } = useModals();
  return (
    <Chip
      icon={Table}
      label={t('common.chart.table')}
      onPress={() =>
        openModal({
          name: 'chartTable',
          table: buildChartTable(title, columns, language),
        })
      }
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({ button: { marginVertical: -CHIP_PADDING } });
