import {signInSchema} from '@yolkasa/books/accounts';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Notice, PasswordField, Text, Touchable} from '~components';
import useForm from '~hooks/useForm';
import useSession from '~hooks/useSession';
import {sizes, spacing} from '~theme';
import AuthLayout, {AuthLink} from './AuthLayout';
import EmailField from './EmailField';

const SignInScreen = ({navigation}) => {
  const {t, i18n} = useTranslation();
  const {signIn, hasExpired} = useSession();
  const form = useForm({
    schema: signInSchema,
    initialValues: {email: '', password: ''},
    onSubmit: credentials => signIn({...credentials, language: i18n.language}),
  });

  return (
    <AuthLayout
      hasFullBrand
      form={form}
      title={t('auth.signIn')}
      submitLabel={t('auth.signIn')}
      footer={
        <AuthLink
          prompt={t('auth.newUserPrompt')}
          label={t('auth.createAccount')}
          onPress={() =>
            navigation.navigate('SignUp', {email: form.values.email})
          }
        />
      }>
      {hasExpired && <Notice message={t('errors.unauthorized')} />}
      <EmailField />
      <PasswordField
        name="password"
        label={t('auth.password')}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <Touchable
        style={styles.forgotLink}
        onPress={() =>
          navigation.navigate('ForgotPassword', {email: form.values.email})
        }>
        <Text variant="medium">{t('auth.forgotPassword')}</Text>
      </Touchable>
    </AuthLayout>
  );
};

const styles = StyleSheet.create({
  forgotLink: {
    minHeight: sizes.touchTarget,
    alignSelf: 'flex-end',
    justifyContent: 'center',
    marginVertical: -spacing.sm,
  },
});

export default SignInScreen;
