// The frame of the screens before the books open: the brand, one card with a form, and the language choice.
import {LANGUAGES} from '@yolkasa/books/format';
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
  Screen,
  SegmentedControl,
  Text,
  Touchable,
} from '~components';
import usePreferences from '~hooks/usePreferences';
import {radii, sizes, spacing, useTheme} from '~theme';

const CARD_OVERLAP = 56;

export const AuthLink = ({prompt, label, onPress}) => (
  <Touchable aria-label={label} style={styles.link} onPress={onPress}>
    <Text color="muted" align="center">
      {prompt} <Text variant="strong">{label}</Text>
    </Text>
  </Touchable>
);

const AuthLayout = ({form, title, submitLabel, footer, children}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {top} = useSafeAreaInsets();
  const {language, setPreferences} = usePreferences();

  return (
    <Screen>
      <View style={{height: top, backgroundColor: colors.header}} />
      <Form form={form} contentStyle={styles.content}>
        <Column
          align="center"
          gap="xs"
          style={[styles.brand, {backgroundColor: colors.header}]}>
          <BrandMark size={64} />
          <Text variant="hero" color="onHeader">
            Yolkasa
          </Text>
          <Text color="onHeaderMuted" align="center">
            {t('auth.tagline')}
          </Text>
        </Column>
        <Card style={styles.card}>
          <Text variant="title" role="heading">
            {title}
          </Text>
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
          <SegmentedControl
            label={t('common.language')}
            options={LANGUAGES.map(value => ({
              value,
              label: t(`languages.${value}`),
            }))}
            value={language}
            onChange={value => setPreferences({language: value})}
          />
        </View>
      </Form>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {paddingTop: 0, paddingHorizontal: 0},
  brand: {
    paddingTop: 56,
    paddingHorizontal: spacing.xl,
    paddingBottom: CARD_OVERLAP + spacing.xxl,
    marginBottom: -CARD_OVERLAP - spacing.md,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  card: {marginHorizontal: spacing.xl, padding: spacing.xl},
  link: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
  languages: {flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end'},
});

export default AuthLayout;
