import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BrandMark, Button, Card, Text} from '~components';
import useSession from '~hooks/useSession';
import {spacing, useTheme} from '~theme';
import LoadingIndicator from './LoadingIndicator';

const StartupLayout = ({children}) => {
  const {colors} = useTheme();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <ScrollView
      style={{backgroundColor: colors.header}}
      contentContainerStyle={[
        styles.content,
        {paddingTop: top + spacing.xl, paddingBottom: bottom + spacing.xl},
      ]}>
      <BrandMark size={72} />
      {children}
    </ScrollView>
  );
};

/** A state that keeps the user from the books. Signing out is always a way to leave it. */
export const StartupCard = ({title, message, children}) => {
  const {t} = useTranslation();
  const {signOut} = useSession();
  return (
    <StartupLayout>
      <Card style={styles.card}>
        <Text variant="subtitle" role="heading">
          {title}
        </Text>
        <Text color="muted">{message}</Text>
        {children}
        <Button kind="secondary" label={t('auth.signOut')} onPress={signOut} />
      </Card>
    </StartupLayout>
  );
};

/** Shown while the stored books load. With `onRetry`, it says that they could not be read. */
const StartupScreen = ({onRetry}) => {
  const {t} = useTranslation();
  return onRetry ? (
    <StartupCard
      title={t('sync.storageUnreadableTitle')}
      message={t('sync.storageUnreadable')}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </StartupCard>
  ) : (
    <StartupLayout>
      <LoadingIndicator color="onHeader" />
    </StartupLayout>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
  card: {alignSelf: 'stretch', padding: spacing.xl},
});

export default StartupScreen;
