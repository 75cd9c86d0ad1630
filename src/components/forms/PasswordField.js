import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {spacing} from '~theme';
import IconButton from '../IconButton';
import {TextField} from './TextField';

const PasswordField = ({isNew, ...props}) => {
  const {t} = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
          kind="plain"
          style={styles.toggle}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
};

const styles = StyleSheet.create({toggle: {marginRight: -spacing.md}});

export default PasswordField;
