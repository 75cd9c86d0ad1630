import {StyleSheet} from 'react-native';
import {CARD_PADDING, Column, Icon, Row, Text} from '~components';
import {radii, shadows, spacing, useTheme} from '~theme';

export const UserBubble = ({icon, text}) => {
  const {colors} = useTheme();
  return (
    <Row style={[styles.bubble, styles.user, {backgroundColor: colors.header}]}>
      {icon && <Icon icon={icon} color="onHeader" />}
      <Text color="onHeader">{text}</Text>
    </Row>
  );
};

export const AssistantBubble = ({children}) => {
  const {colors} = useTheme();
  return (
    <Column
      gap="sm"
      style={[styles.bubble, styles.assistant, {backgroundColor: colors.card}]}>
      {children}
    </Column>
  );
};

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '88%',
    paddingHorizontal: CARD_PADDING,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
  },
  user: {alignSelf: 'flex-end', borderBottomRightRadius: spacing.xs},
  assistant: {
    alignSelf: 'flex-start',
    borderTopLeftRadius: spacing.xs,
    boxShadow: shadows.card,
  },
});
