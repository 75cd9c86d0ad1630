import {StyleSheet, View} from 'react-native';
import {spacing, useTheme} from '~theme';
import {DocumentText} from './DocumentPage';

const FONT_SIZE = 11;
const CHARACTER_WIDTH = 7.2;

/** Sizes a column to its longest cell, so that an amount never wraps. */
const measureColumn = (column, index, rows) =>
  Math.max(
    column.label.length,
    ...rows.map(row => (row.cells[index] ?? '').length),
  ) *
    CHARACTER_WIDTH +
  spacing.sm;

/** `columns` is [{label, align?, isFlexible?}], and `rows` is [{cells, isEmphasized?}]. */
const DocumentTable = ({columns, rows}) => {
  const {colors} = useTheme();
  const columnStyles = columns.map((column, index) =>
    column.isFlexible
      ? styles.flexible
      : {width: measureColumn(column, index, rows)},
  );

  const renderCells = (cells, textProps) =>
    columns.map((column, index) => (
      <DocumentText
        key={column.label}
        size={FONT_SIZE}
        align={column.align}
        style={columnStyles[index]}
        {...textProps}>
        {cells[index]}
      </DocumentText>
    ));

  return (
    <View>
      <View
        style={[
          styles.row,
          {backgroundColor: colors.header, borderColor: colors.header},
        ]}>
        {renderCells(
          columns.map(column => column.label),
          {weight: 'semiBold', color: 'onHeader'},
        )}
      </View>
      {rows.map(({cells, isEmphasized}, index) => (
        <View
          key={index}
          style={[
            styles.row,
            {borderColor: colors.border},
            isEmphasized && {backgroundColor: colors.well},
          ]}>
          {renderCells(cells, {weight: isEmphasized ? 'semiBold' : 'regular'})}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
  },
  flexible: {flex: 1},
});

export default DocumentTable;
