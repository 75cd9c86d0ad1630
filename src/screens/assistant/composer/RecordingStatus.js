import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Column, IconButton, Row, Text} from '~components';
import {radii, spacing, useTheme} from '~theme';
import {formatDuration} from '../formatDuration';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 22;

// The square root makes quiet speech visible.
const getBarHeight = level =>
  Math.max(Math.sqrt(level) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);

const RecordingStatus = ({progress: {durationMs, levels}, mode, onCancel}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const tone = mode === 'cancelling' ? 'negative' : 'info';

  return (
    <Row fill gap="md">
      {mode === 'handsFree' && (
        <IconButton
          icon={Trash}
          kind="secondary"
          label={t('assistant.cancelRecording')}
          onPress={onCancel}
        />
      )}
      <Column fill>
        <Row>
          <View style={[styles.dot, {backgroundColor: colors.lossBar}]} />
          <Text variant="section" style={styles.timer}>
            {formatDuration(durationMs)}
          </Text>
          <Row fill gap={null} justify="space-between">
            {levels.map((level, index) => (
              <View
                key={index}
                style={[
                  styles.bar,
                  {height: getBarHeight(level), backgroundColor: colors[tone]},
                ]}
              />
            ))}
          </Row>
        </Row>
        <Text variant="caption" color={tone === 'negative' ? tone : 'muted'}>
          {t(`assistant.recordingHints.${mode}`)}
        </Text>
      </Column>
    </Row>
  );
};

const styles = StyleSheet.create({
  dot: {width: spacing.sm, height: spacing.sm, borderRadius: radii.round},
  // Poppins has no tabular digits, so a minimum width keeps the bars still.
  timer: {minWidth: 40, flexShrink: 0},
  bar: {width: MIN_BAR_HEIGHT, borderRadius: radii.round},
});

export default RecordingStatus;
