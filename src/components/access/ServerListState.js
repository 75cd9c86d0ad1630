// The states of a list from useServerList, other than its rows.
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import useFormat from '~hooks/useFormat';
import {spacing, useTheme} from '~theme';
import {EmptyView} from '../EmptyView';

/** Goes below the rows, or in their place. Shows nothing once the list has loaded. */
const ServerListState = ({list}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const format = useFormat();

  if (!list.isOnline) {
    return (
      <EmptyView
        icon={CloudOff}
        title={t('errors.network')}
        message={t('errors.networkHint')}
      />
    );
  }
  if (list.error) {
    return (
      <EmptyView
        icon={TriangleAlert}
        tone="negative"
        title={t('errors.loadFailed')}
        message={format.error(list.error)}
        actionLabel={t('common.retry')}
        onAction={list.reload}
      />
    );
  }
  return (
    (!list.items || list.isLoadingMore) && (
      <ActivityIndicator
        size="large"
        aria-label={t('common.loading')}
        color={colors.text}
        style={styles.spinner}
      />
    )
  );
};

const styles = StyleSheet.create({spinner: {padding: spacing.xxl}});

export default ServerListState;
