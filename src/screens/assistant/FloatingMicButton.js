import {useNavigation} from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Touchable} from '~components';
import {radii, spacing} from '~theme';
import GradientCircle from './GradientCircle';

const FloatingMicButton = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('assistant.open')}
      style={styles.button}
      onPress={() => navigation.navigate('Assistant')}>
      <GradientCircle icon={Mic} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radii.round,
  },
});

export default FloatingMicButton;
