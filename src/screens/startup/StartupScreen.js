import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {BrandMark, Button, Column, Text} from '~components';
import {spacing, useTheme} from '~theme';

export const StartupLayout = ({children}) => {
  const {colors} = useTheme();
  return (
    <Column
      fill
      align="center"
      gap="lg"
      style={[styles.screen, {backgroundColor: colors.header}]}>
      <BrandMark size={72} />
      {children}
    </Column>
  );
};

/** Shown while the stored books load. With `onRetry`, it says that they could not be read. */
const StartupScreen = ({onRetry}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <StartupLayout>
      {onRetry ? (
        <>
          <Text color="onHeader" align="center" role="alert">
            {t('sync.storageUnreadable')}
          </Text>
          <Button label={t('common.retry')} onPress={onRetry} />
        </>
      ) : (
        <ActivityIndicator
          color={colors.onHeader}
          aria-label={t('common.loading')}
        />
      )}
    </StartupLayout>
  );
};

const styles = StyleSheet.create({
  screen: {justifyContent: 'center', padding: spacing.xxl},
});

export default StartupScreen;
