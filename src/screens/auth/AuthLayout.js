// The frame of the screens before the books open: the brand, one card with a form, and the language choice.
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  BrandMark,
  Button,
  Card,
  Column,
  Form,
  FormError,
  Row,
  Screen,
  Text,
  Touchable,
} from '~components';
import LanguageControl from '~screens/settings/LanguageControl';
import {radii, sizes, spacing, useTheme} from '~theme';

const CARD_OVERLAP = 56;

export const AuthLink = ({prompt, label, onPress}) => (
  <Touchable aria-label={label} style={styles.link} onPress={onPress}>
    <Text color="muted" align="center">
      {prompt} <Text variant="strong">{label}</Text>
    </Text>
  </Touchable>
);

const FullBrand = () => {
  const {t} = useTranslation();
  return (
    <Column align="center" gap="xs" style={styles.fullBrand}>
      <BrandMark size={64} />
      <Text variant="hero" color="onHeader">
        Yolkasa
      </Text>
      <Text color="onHeaderMuted" align="center">
        {t('auth.tagline')}
      </Text>
    </Column>
  );
};

// Leaves room for the form and its button above the keyboard.
const CompactBrand = () => (
  <Row justify="center" style={styles.compactBrand}>
    <BrandMark size={sizes.badge} />
    <Text variant="title" color="onHeader">
      Yolkasa
    </Text>
  </Row>
);

const AuthLayout = ({
  form,
  hasFullBrand,
  title,
  message,
  submitLabel,
  footer,
  children,
}) => {
  const {colors} = useTheme();
  const {top} = useSafeAreaInsets();

  return (
    <Screen>
      <View style={{height: top, backgroundColor: colors.header}} />
      <Form form={form} contentStyle={styles.content}>
        <View style={[styles.brand, {backgroundColor: colors.header}]}>
          {hasFullBrand ? <FullBrand /> : <CompactBrand />}
        </View>
        <Card style={styles.card}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          {Boolean(message) && <Text color="muted">{message}</Text>}
          {children}
          <FormError form={form} />
          <Button
            label={submitLabel}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </Card>
        {footer}
        <View style={styles.languages}>
          <LanguageControl />
        </View>
      </Form>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {paddingTop: 0, paddingHorizontal: 0},
  brand: {
    paddingHorizontal: spacing.xl,
    paddingBottom: CARD_OVERLAP,
    marginBottom: -CARD_OVERLAP - spacing.md,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  fullBrand: {paddingTop: 56, paddingBottom: spacing.xxl},
  compactBrand: {paddingVertical: spacing.xl},
  card: {marginHorizontal: spacing.xl, padding: spacing.xl},
  link: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
  languages: {flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end'},
});

export default AuthLayout;
