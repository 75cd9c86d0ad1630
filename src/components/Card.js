import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, shadows, spacing, useTheme} from '~theme';
import Divider from './Divider';
import Text from './Text';

export const CARD_PADDING = 14;

export const Card = ({title, gap = 'md', style, children, ...props}) => {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.card,
        styles.padded,
        {gap: spacing[gap], backgroundColor: colors.card},
        style,
      ]}
      {...props}>
      {title && (
        <Text variant="section" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
};

/** One row of a card in a virtualized list, where the card cannot wrap its rows. */
export const CardSegment = ({isFirst, isLast, children}) => {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        {backgroundColor: colors.card},
      ]}>
      {!isFirst && <Divider style={styles.divider} />}
      {children}
    </View>
  );
};

/** A card of a few rows with dividers between them. */
export const RowGroup = ({children}) => {
  const rows = Children.toArray(children);
  return (
    rows.length > 0 && (
      <View style={styles.card}>
        {rows.map((row, index) => (
          <CardSegment
            key={row.key}
            isFirst={index === 0}
            isLast={index === rows.length - 1}>
            {row}
          </CardSegment>
        ))}
      </View>
    )
  );
};

const styles = StyleSheet.create({
  card: {borderRadius: radii.card, boxShadow: shadows.card},
  padded: {padding: CARD_PADDING},
  segment: {overflow: 'hidden'},
  first: {borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: {marginHorizontal: CARD_PADDING},
});
