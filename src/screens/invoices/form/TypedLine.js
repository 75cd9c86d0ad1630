import {MAX_NOTE_LENGTH} from '@yolkasa/books/limits';
import Trash from 'lucide-react-native/icons/trash';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  CARD_PADDING,
  Column,
  IconButton,
  NumberField,
  Row,
  TextField,
} from '~components';
import {spacing} from '~theme';

const TypedLine = ({index, autoFocus, onRemove}) => {
  const {t} = useTranslation();
  const path = `typedLines.${index}`;
  return (
    <Column gap="sm" style={styles.line}>
      <TextField
        name={`${path}.description`}
        label={t('documents.description')}
        placeholder={t('invoices.descriptionExample')}
        maxLength={MAX_NOTE_LENGTH}
        autoFocus={autoFocus}
        trailing={
          <IconButton
            icon={Trash}
            kind="plain"
            label={t('invoices.removeLine', {number: index + 1})}
            style={styles.remove}
            onPress={() => onRemove(index)}
          />
        }
      />
      <Row align="flex-start">
        <NumberField
          fill
          kind="quantity"
          name={`${path}.qty`}
          label={t('invoices.quantity')}
        />
        <Column style={styles.price}>
          <NumberField
            name={`${path}.unitPrice`}
            label={t('invoices.unitPrice')}
          />
        </Column>
      </Row>
    </Column>
  );
};

const styles = StyleSheet.create({
  line: {paddingHorizontal: CARD_PADDING, paddingVertical: spacing.md},
  remove: {marginRight: -spacing.md},
  price: {flex: 1.5},
});

export default memo(TypedLine);
