import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@src/components/AppText';
import { PageFrame } from '@src/components/layout/Page';
import { MISSING_VALUE } from '@src/format/numbers';
import { createThemedStyles } from '@src/hooks/createThemedStyles';
import type { ChartTable, ChartTableRow } from '@src/hooks/routes';
import { useLayout } from '@src/hooks/useLayout';
import { SPACING } from '@src/theme/metrics';

/** An estimate for the `captionStrong` text variant at 100 %. */
const CHARACTER_WIDTH = 7.7;
const COLUMN_GAP = 6;

/** The character count of each column's longest text, without its narrow spaces. A header can wrap. */
function measureColumns(
  headerLabels: string[],
  rows: ChartTableRow[],
): number[] {
  const textRows = rows.map(row => [row.periodLabel, ...row.cells]);
  return headerLabels.map((label, index) => {
    const texts = [
      ...label.split(' '),
      ...textRows.map(row => row[index] ?? ''),
    ];
    return Math.max(...texts.map(text => text.replace(/\u00A0/g, '').length));
  });
}

export const ChartTablePage = ({
  table,
}: {
  table: ChartTable;
}): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowWidth = useWindowDimensions().width;
  const { fontScale } = useLayout();
  const headerLabels = [t('common.chart.period'), ...table.columnLabels];
  const columnWidths = measureColumns(headerLabels, table.rows).map(
    length => length * CHARACTER_WIDTH * fontScale + COLUMN_GAP,
  );
  const tableWidth = Math.max(
    columnWidths.reduce((sum, width) => sum + width) + 2 * SPACING.md,
    windowWidth,
  );

  function renderCells(
    texts: string[],
    variant: 'caption' | 'captionStrong',
  ): ReactElement[] {
    return texts.map((text, index) => (
      <AppText
        key={index}
        variant={variant}
        isTabular
        style={[
          styles.cell,
          index > 0 && styles.valueCell,
          { flexBasis: columnWidths[index] },
        ]}
      >
        {text}
      </AppText>
    ));
  }

  function describeRow({ periodLabel, cells }: ChartTableRow): string {
    const values = table.columnLabels.map((label, index) =>
      t('common.labelledValue', {
        label,
        value: cells[index] ?? t('common.chart.noValue'),
      }),
    );
    return [periodLabel, ...values].join(', ');
  }

  return (
    <PageFrame title={table.title}>
      <ScrollView horizontal bounces={false} tabIndex={0} testID="chart-table">
        <View style={{ width: tableWidth }}>
          <View aria-hidden style={[styles.row, styles.headerRow]}>
            {renderCells(headerLabels, 'captionStrong')}
          </View>
          <FlatList
            role="list"
            tabIndex={0}
            data={table.rows}
            initialNumToRender={24}
            keyExtractor={row => row.periodLabel}
            style={styles.list}
            contentContainerStyle={{ paddingBottom: insets.bottom }}
            renderItem={({ item: row }) => (
              <View
                accessible
                role="listitem"
                aria-label={describeRow(row)}
                style={styles.row}
              >
                {renderCells(
                  [
                    row.periodLabel,
                    ...row.cells.map(cell => cell ?? MISSING_VALUE),
                  ],
                  'caption',
                )}
              </View>
            )}
          />
        </View>
      </ScrollView>
    </PageFrame>
  );
};

const useStyles = createThemedStyles(palette =>
  StyleSheet.create({
    list: { flex: 1 },
    row: {
      flexDirection: 'row',
      padding: SPACING.md,
      borderBottomWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.surface,
    },
    headerRow: { alignItems: 'flex-end', backgroundColor: palette.surfaceTint },
    cell: { flexGrow: 1 },
    valueCell: { textAlign: 'right' },
  }),
);
