import {StyleSheet, View} from 'react-native';
import {useTheme} from '~theme';

const Divider = ({style}) => {
  const {colors} = useTheme();
  return (
    <View style={[styles.line, {backgroundColor: colors.border}, style]} />
  );
};

const styles = StyleSheet.create({line: {height: 1}});

export default Divider;
