import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {radii, spacing} from '~theme';
import Button from './Button';
import {Card} from './Card';
import Overlay from './Overlay';
import Text from './Text';

const Dialog = ({title, message, actions = [], dismissLabel, onClose}) => {
  const {t} = useTranslation();
  const dismissDialog = () => onClose(undefined);
  return (
    <Overlay label={title} onClose={dismissDialog} style={styles.overlay}>
      <Card gap="sm" style={styles.dialog}>
        <Text variant="subtitle" role="heading" aria-level={2}>
          {title}
        </Text>
        <ScrollView tabIndex={0} style={styles.message}>
          <Text color="muted">{message}</Text>
        </ScrollView>
        {actions.map(({label, value, kind}) => (
          <Button
            key={label}
            label={label}
            kind={kind}
            onPress={() => onClose(value)}
          />
        ))}
        <Button
          label={
            dismissLabel ??
            t(actions.length > 0 ? 'common.cancel' : 'common.ok')
          }
          kind="secondary"
          onPress={dismissDialog}
        />
      </Card>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  overlay: {justifyContent: 'center'},
  dialog: {
    maxHeight: '85%',
    margin: spacing.xl,
    padding: spacing.xl,
    borderRadius: radii.sheet,
  },
  message: {flexGrow: 0, marginBottom: spacing.sm},
});

export default Dialog;
