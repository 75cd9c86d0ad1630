import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {spacing} from '~theme';
import Button from './Button';
import IconBadge from './IconBadge';
import {Column} from './Stack';
import Text from './Text';

/** An empty, offline or error state that says what to do next. */
export const EmptyView = ({
  icon,
  tone = 'warning',
  title,
  message,
  actionLabel,
  onAction,
}) => (
  <Column align="center" gap="sm" style={styles.container}>
    <IconBadge icon={icon} tone={tone} size={64} />
    <Text variant="section" align="center" style={styles.title}>
      {title}
    </Text>
    <Text color="muted" align="center">
      {message}
    </Text>
    {actionLabel && (
      <Button label={actionLabel} onPress={onAction} style={styles.action} />
    )}
  </Column>
);

export const NoMatchesView = ({actionLabel, onAction}) => {
  const {t} = useTranslation();
  return (
    <EmptyView
      icon={SearchX}
      tone="neutral"
      title={t('common.noMatches')}
      message={t('common.noMatchesHint')}
      actionLabel={actionLabel}
      onAction={onAction}
    />
  );
};

const styles = StyleSheet.create({
  container: {paddingVertical: spacing.xxl, paddingHorizontal: spacing.xl},
  title: {marginTop: spacing.sm},
  action: {marginTop: spacing.md, paddingHorizontal: spacing.xl},
});
