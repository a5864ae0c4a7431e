import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import { IconButton } from '../../../ui/button';
import { Panel } from '../../../ui/panel';
import { SecondaryText } from '../../../ui/text';
import { layout, type Tone, TOUCH_TARGET_SIZE, useAppTheme } from '../../../ui/theme';
import type { FigureLink } from '../figures';
import { FigureButton } from './figure-button';
import { useRowLimit } from './row-limit';

const MIN_ROW_HEADER_WIDTH = 2 * TOUCH_TARGET_SIZE;
const MAX_ROW_HEADER_WIDTH = 240;
/** A wider label column would put the figures too far from their label. */
const MAX_STRETCHED_ROW_HEADER_WIDTH = 360;
const ACTION_COLUMN_WIDTH = 56;

export interface TableCell extends FigureLink {
  tone?: Tone;
}

export interface TableColumn<Row> {
  label: string;
  getCell: (row: Row) => TableCell;
}

export interface TableRow {
  key: string;
  label: string;
  isTotal?: boolean;
}

interface FigureTableProps<Row> {
  label: string;
  /** The heading of the rows' labels. */
  rowHeading: string;
  rows: readonly Row[];
  columns: readonly TableColumn<Row>[];
  minColumnWidth: number;
  /** Set when the columns are weeks: the table then opens at the last ones. */
  hasWeekColumns?: boolean;
  initialRowCount?: number;
  /** A last column with an icon button for each row. */
  action?: { label: string; renderButton: (row: Row) => ReactNode };
}

function ColumnHeader({ label, width }: { label: string; width: number }): ReactNode {
  return (
    <View role="columnheader" style={{ width }}>
      <SecondaryText variant="labelMedium" style={[styles.centredText, styles.columnLabel]}>
        {label}
      </SecondaryText>
    </View>
  );
}

function Cell({ cell, row }: { cell: TableCell; row: TableRow }): ReactNode {
  const { colors, tones } = useAppTheme();
  const { color, backgroundColor } = cell.tone
    ? tones[cell.tone]
    : { color: cell.classFilter ? colors.primary : colors.onSurfaceVariant, backgroundColor: undefined };
  return (
    <FigureButton link={cell} labelPrefix={row.label} style={[styles.cellContent, { backgroundColor }]}>
      <Text
        variant={cell.classFilter ? 'titleSmall' : 'bodyMedium'}
        style={[layout.tabularFigures, styles.centredText, { color }]}
      >
        {cell.text}
      </Text>
    </FigureButton>
  );
}

/**
 * A table of numbers that open their classes. It shows as many columns as fit and pages through the others,
 * which keeps each row's label in view.
 */
export function FigureTable<Row extends TableRow>({
  label,
  rowHeading,
  rows,
  columns,
  minColumnWidth,
  hasWeekColumns,
  initialRowCount = 10,
  action,
}: FigureTableProps<Row>): ReactNode {
  const { colors } = useAppTheme();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [tableWidth, setTableWidth] = useState(windowWidth);
  const [requestedIndex, setRequestedIndex] = useState(hasWeekColumns ? Infinity : 0);
  const { visibleRows, footer } = useRowLimit(rows, initialRowCount);

  const width = tableWidth - (action ? ACTION_COLUMN_WIDTH : 0);
  const availableWidth = width - Math.min(Math.max(width / 5, MIN_ROW_HEADER_WIDTH), MAX_ROW_HEADER_WIDTH);
  const fittingCount = Math.max(1, Math.floor(availableWidth / (minColumnWidth * fontScale)));
  const pageSize = Math.min(fittingCount, columns.length);
  const lastPageIndex = columns.length - pageSize;
  const firstIndex = Math.min(Math.max(requestedIndex, 0), lastPageIndex);
  const visibleColumns = columns.slice(firstIndex, firstIndex + pageSize);
  // Row labels get the width of three columns where there is room to spare.
  const preferredWidth = Math.max(
    width / (pageSize + 3),
    (width - MAX_STRETCHED_ROW_HEADER_WIDTH) / pageSize,
  );
  const columnWidth = Math.min(
    Math.max(preferredWidth, minColumnWidth * fontScale),
    availableWidth / pageSize,
  );
  const columnsName = hasWeekColumns ? 'weeks' : 'columns';

  return (
    <Panel>
      <View
        role="table"
        aria-label={label}
        onLayout={({ nativeEvent }) => setTableWidth(nativeEvent.layout.width || tableWidth)}
      >
        <View role="row" style={[styles.row, styles.headerRow]}>
          <View role="columnheader" aria-label={rowHeading} style={[layout.fill, styles.row]}>
            {lastPageIndex > 0 ? (
              <>
                <IconButton
                  icon="chevron-left"
                  label={`Previous ${columnsName}`}
                  disabled={firstIndex === 0}
                  onPress={() => setRequestedIndex(firstIndex - pageSize)}
                />
                <IconButton
                  icon="chevron-right"
                  label={`Next ${columnsName}`}
                  disabled={firstIndex === lastPageIndex}
                  onPress={() => setRequestedIndex(firstIndex + pageSize)}
                />
              </>
            ) : (
              <SecondaryText variant="labelMedium" style={styles.rowHeader}>
                {rowHeading}
              </SecondaryText>
            )}
          </View>
          {visibleColumns.map((column, index) => (
            <ColumnHeader key={index} label={column.label} width={columnWidth} />
          ))}
          {action && <ColumnHeader label={action.label} width={ACTION_COLUMN_WIDTH} />}
        </View>
        {visibleRows.map((row) => (
          <View
            key={row.key}
            role="row"
            style={[styles.row, styles.bodyRow, { borderColor: colors.outlineVariant }]}
          >
            <View role="rowheader" style={[layout.fill, styles.rowHeader]}>
              <Text variant={row.isTotal ? 'titleSmall' : 'bodyMedium'} numberOfLines={3}>
                {row.label}
              </Text>
            </View>
            {visibleColumns.map((column, index) => (
              <View key={index} role="cell" style={[styles.cell, { width: columnWidth }]}>
                <Cell cell={column.getCell(row)} row={row} />
              </View>
            ))}
            {action && (
              <View role="cell" style={styles.action}>
                {action.renderButton(row)}
              </View>
            )}
          </View>
        ))}
      </View>
      {footer}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  headerRow: { alignItems: 'center', minHeight: TOUCH_TARGET_SIZE },
  bodyRow: { borderTopWidth: StyleSheet.hairlineWidth },
  rowHeader: { justifyContent: 'center', paddingLeft: 16, paddingRight: 4, paddingVertical: 4 },
  columnLabel: { letterSpacing: 0 },
  cell: { padding: 2 },
  action: { width: ACTION_COLUMN_WIDTH, alignItems: 'center', justifyContent: 'center' },
  cellContent: { flexGrow: 1, minHeight: TOUCH_TARGET_SIZE - 4, justifyContent: 'center', borderRadius: 4 },
  centredText: { textAlign: 'center' },
});
