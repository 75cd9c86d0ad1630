import {useTranslation} from 'react-i18next';
import {TextField} from '~components';

const EmailField = props => {
  const {t} = useTranslation();
  return (
    <TextField
      name="email"
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
};

export default EmailField;
