import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Column, Icon, Row, Text} from '~components';
import {
  describeFieldValue,
  getFieldLabel,
} from '~components/records/describeRecord';
import useFormat from '~hooks/useFormat';
import {radii, spacing, useTheme} from '~theme';

const EditedField = ({label, oldText, newText}) => {
  const {t} = useTranslation();
  return (
    <Column
      accessible
      role="group"
      aria-label={t('history.fieldEdit', {label, oldText, newText})}>
      <Text variant="label">{label}</Text>
      <Row wrap gap="xs">
        <Text variant="caption" color="muted">
          {oldText}
        </Text>
        <Row gap="xs" align="flex-start" style={styles.newValue}>
          <Icon icon={ArrowRight} color="muted" />
          <Text variant="captionStrong">{newText}</Text>
        </Row>
      </Row>
    </Column>
  );
};

const RecordedField = ({label, text}) => (
  <Row wrap gap="md" align="flex-start">
    <Text variant="caption" color="muted">
      {label}
    </Text>
    <Text variant="label" align="right" style={styles.value}>
      {text}
    </Text>
  </Row>
);

/** The values of `fieldNames`: old and new for an edit, and the only version for a creation or deletion. */
const ChangedFields = ({books, change: {type, before, after}, fieldNames}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const format = useFormat();

  function renderField(name) {
    const label = getFieldLabel(name, t);
    const describeValue = record =>
      describeFieldValue(type, name, record[name], {books, t, format, record});
    return before && after ? (
      <EditedField
        key={name}
        label={label}
        oldText={describeValue(before)}
        newText={describeValue(after)}
      />
    ) : (
      <RecordedField
        key={name}
        label={label}
        text={describeValue(after ?? before)}
      />
    );
  }

  return (
    <Column gap="xs" style={[styles.well, {backgroundColor: colors.well}]}>
      {fieldNames.map(renderField)}
    </Column>
  );
};

const styles = StyleSheet.create({
  well: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
  newValue: {flexShrink: 1},
  value: {flexGrow: 1},
});

export default ChangedFields;
