import Mic from 'lucide-react-native/icons/mic';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import GradientCircle from '../GradientCircle';

const MODE_ICONS = {
  idle: Mic,
  holding: Mic,
  cancelling: X,
  handsFree: SendHorizontal,
};

const RecordButton = ({gesture: {mode, handlers}, disabled}) => {
  const {t} = useTranslation();
  const isIdle = mode === 'idle';
  const isDisabled = disabled && isIdle;
  return (
    <View
      accessible
      role="button"
      aria-label={t(isIdle ? 'assistant.record' : 'assistant.sendRecording')}
      aria-disabled={isDisabled}
      accessibilityHint={isIdle ? t('assistant.recordHint') : undefined}
      style={[mode === 'holding' && styles.held, isDisabled && styles.disabled]}
      {...(!isDisabled && handlers)}>
      <GradientCircle icon={MODE_ICONS[mode]} />
    </View>
  );
};

const styles = StyleSheet.create({
  held: {transform: [{scale: 1.18}]},
  disabled: {opacity: 0.5},
});

export default RecordButton;
