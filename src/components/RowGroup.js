import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/tokens';
import { useStyles } from '../hooks/useStyles';
import { Divider } from './Divider';

/** One row's part of a grouped card, for virtualized lists. */
export function RowGroupItem({ isFirst, isLast, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {isFirst ? null : <Divider isInset />}
      {children}
    </View>
  );
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <RowGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    item: {
      backgroundColor: colors.card,
      borderColor: colors.border,
      borderLeftWidth: 1,
      borderRightWidth: 1,
    },
    first: {
      borderTopWidth: 1,
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
    },
    last: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
    },
  });
