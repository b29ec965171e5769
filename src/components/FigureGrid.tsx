import { Children, Fragment, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { splitIntoBatches } from '../utils/arrays';
import { Divider } from './Divider';

const COLUMN_COUNT = 3;

/** Rows of `Figure`s. Large text has two columns, or one in a narrow window. */
export function FigureGrid({ children }: PropsWithChildren) {
  const { isLargeText } = useTheme();
  const largeTextColumnCount = useIsNarrowWindow() ? 1 : 2;
  const rows = splitIntoBatches(
    Children.toArray(children),
    isLargeText ? largeTextColumnCount : COLUMN_COUNT,
  );
  return (
    <View style={styles.grid}>
      {rows.map((figures, rowIndex) => (
        <Fragment key={rowIndex}>
          {rowIndex > 0 && <Divider />}
          <View style={styles.row}>
            {figures.map((figure, columnIndex) => (
              <View key={columnIndex} style={styles.cell}>
                {figure}
              </View>
            ))}
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.xs },
  cell: { flex: 1 },
});
