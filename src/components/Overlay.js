import {KeyboardAvoidingView, Modal, Pressable, StyleSheet} from 'react-native';
import {useTheme} from '~theme';

/** The modal layer under a sheet or a dialog. The scrim and Android's back button close it. */
const Overlay = ({label, onClose, style, children}) => {
  const {colors} = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, {backgroundColor: colors.scrim}, style]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({overlay: {flex: 1}});

export default Overlay;
