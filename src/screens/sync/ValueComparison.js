import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Column, DetailRow, Divider, Text} from '~components';
import {getFieldLabel} from '~components/records/describeRecord';
import {radii, spacing, useTheme} from '~theme';

/** One field as this user entered it and as the server has it. */
const ValueComparison = ({fieldName, localText, remoteText}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Column gap="sm" style={[styles.frame, {borderColor: colors.border}]}>
      <Text variant="captionStrong">{getFieldLabel(fieldName, t)}</Text>
      <DetailRow label={t('sync.localValue')} value={localText} />
      <Divider />
      <DetailRow label={t('sync.remoteValue')} value={remoteText} />
    </Column>
  );
};

const styles = StyleSheet.create({
  frame: {padding: spacing.md, borderWidth: 1, borderRadius: radii.button},
});

export default ValueComparison;
