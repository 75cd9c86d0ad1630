import {MIN_PASSWORD_LENGTH} from '@yolkasa/books/limits';
import {useTranslation} from 'react-i18next';
import {PasswordField} from '~components';

const NewPasswordField = props => {
  const {t} = useTranslation();
  return (
    <PasswordField
      isNew
      label={t('auth.newPassword')}
      hint={t('fieldErrors.tooShort', {limit: MIN_PASSWORD_LENGTH})}
      enterKeyHint="go"
      {...props}
    />
  );
};

export default NewPasswordField;
