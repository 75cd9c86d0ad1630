import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import useIsNarrowLayout from '~hooks/useIsNarrowLayout';
import {sizes, spacing} from '~theme';
import {joinDetails} from '~translations/formatter';
import {CARD_PADDING} from './Card';
import Icon from './Icon';
import IconBadge from './IconBadge';
import Text from './Text';
import Touchable from './Touchable';

// Below this width the value moves under the title, so a long amount never squeezes a name.
const MIN_TITLE_WIDTH = 104;

/** The standard row: badge, title and subtitle, then a value with its caption. `trailing` is a control beside the row. */
const ListRow = ({
  icon,
  tone,
  leading,
  title,
  subtitle,
  subtitleColor = 'muted',
  value,
  valueColor,
  caption,
  captionColor = 'muted',
  isPending,
  hasChevron,
  trailing,
  onPress,
  ...props
}) => {
  const {t} = useTranslation();
  const isIconHidden = useIsNarrowLayout() && Boolean(value || trailing);
  const Container = onPress ? Touchable : View;
  const details = joinDetails(subtitle, isPending && t('common.waitingToSend'));

  return (
    <View style={styles.row}>
      <Container style={styles.main} onPress={onPress} {...props}>
        {leading}
        {icon && !isIconHidden && (
          <View style={isPending && styles.pending}>
            <IconBadge icon={icon} tone={tone} />
          </View>
        )}
        <View style={styles.content}>
          <View style={styles.titles}>
            {typeof title === 'string' ? (
              <Text variant="medium" numberOfLines={2}>
                {title}
              </Text>
            ) : (
              title
            )}
            {details !== '' && (
              <Text variant="caption" color={subtitleColor} numberOfLines={3}>
                {details}
              </Text>
            )}
          </View>
          {Boolean(value) && (
            <View style={styles.values}>
              <Text variant="strong" color={valueColor}>
                {value}
              </Text>
              {Boolean(caption) && (
                <Text variant="caption" color={captionColor} align="right">
                  {caption}
                </Text>
              )}
            </View>
          )}
        </View>
        {hasChevron && (
          <Icon icon={ChevronRight} color="text" size={sizes.icon} />
        )}
      </Container>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  main: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: spacing.sm,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  titles: {flexGrow: 1, flexShrink: 1, flexBasis: MIN_TITLE_WIDTH},
  values: {alignItems: 'flex-end', maxWidth: '100%'},
  trailing: {marginRight: CARD_PADDING, marginLeft: -spacing.xs},
  pending: {opacity: 0.5},
});

export default ListRow;
