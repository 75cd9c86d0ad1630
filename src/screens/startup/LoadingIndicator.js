import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {spacing, useTheme} from '~theme';

const LoadingIndicator = ({color = 'muted'}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <ActivityIndicator
      color={colors[color]}
      aria-label={t('common.loading')}
      style={styles.indicator}
    />
  );
};

const styles = StyleSheet.create({indicator: {padding: spacing.xl}});

export default LoadingIndicator;
