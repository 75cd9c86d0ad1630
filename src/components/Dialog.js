import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {radii, spacing} from '~theme';
import Button from './Button';
import {Card} from './Card';
import Overlay from './Overlay';
import Text from './Text';

const Dialog = ({title, message, actions = [], dismissLabel, onClose}) => {
  const {t} = useTranslation();
  const dismiss = () => onClose(undefined);
  return (
    <Overlay label={title} onClose={dismiss} style={styles.overlay}>
      <Card gap="sm" style={styles.dialog}>
        <Text variant="subtitle" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text color="muted" style={styles.message}>
          {message}
        </Text>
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
          onPress={dismiss}
        />
      </Card>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  overlay: {justifyContent: 'center'},
  dialog: {margin: spacing.xl, padding: spacing.xl, borderRadius: radii.sheet},
  message: {marginBottom: spacing.sm},
});

export default Dialog;
