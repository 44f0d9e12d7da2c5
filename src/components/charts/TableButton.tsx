import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@src/components/Badge';
import { Touchable } from '@src/components/Touchable';
import { useLanguage } from '@src/hooks/useLanguage';
import { useModals } from '@src/hooks/useModals';
import { SPACING } from '@src/theme/metrics';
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
    <Touchable
      onPress={() =>
        openModal({
          name: 'chartTable',
          table: buildChartTable(title, columns, language),
        })
      }
      style={styles.button}
    >
      <Badge icon={Table} label={t('common.chart.table')} />
    </Touchable>
  );
};

const styles = StyleSheet.create({ button: { marginVertical: -SPACING.sm } });
