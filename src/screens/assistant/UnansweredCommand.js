// The command that is being sent, or that failed and can be sent again.
import AudioLines from 'lucide-react-native/icons/audio-lines';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {Button, Card, Notice, Row, Text} from '~components';
import useFormat from '~hooks/useFormat';
import {useTheme} from '~theme';
import {joinDetails} from '~translations/formatter';
import {AssistantBubble, UserBubble} from './Bubbles';
import {formatDuration} from './formatDuration';

// The server refused the content itself, so sending it again cannot succeed.
const PERMANENT_ERROR_CODES = [
  'invalid',
  'invalidAudio',
  'noSpeech',
  'recordingTooLong',
];

const PendingReply = ({label}) => {
  const {colors} = useTheme();
  return (
    <AssistantBubble>
      <Row role="status">
        <ActivityIndicator aria-hidden color={colors.muted} />
        <Text color="muted">{label}</Text>
      </Row>
    </AssistantBubble>
  );
};

const FailedReply = ({
  request: {command, error, sendCommand, clearCommand},
}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const notice = <Notice tone="negative" message={format.error(error)} />;
  if (PERMANENT_ERROR_CODES.includes(error.code)) {
    return notice;
  }
  return (
    <Card gap="sm">
      {notice}
      <Row>
        <Button
          compact
          flex={1}
          kind="secondary"
          label={t('common.cancel')}
          onPress={clearCommand}
        />
        <Button
          compact
          flex={2}
          icon={RotateCw}
          label={t('common.retry')}
          onPress={() => sendCommand(command)}
        />
      </Row>
    </Card>
  );
};

const UnansweredCommand = ({request}) => {
  const {t} = useTranslation();
  const {text, audio, durationMs} = request.command;
  return (
    <>
      {audio ? (
        <UserBubble
          icon={AudioLines}
          text={joinDetails(
            t('assistant.recording'),
            formatDuration(durationMs),
          )}
        />
      ) : (
        <UserBubble text={text} />
      )}
      {request.error ? (
        <FailedReply request={request} />
      ) : (
        <PendingReply
          label={t(audio ? 'assistant.transcribing' : 'assistant.working')}
        />
      )}
    </>
  );
};

export default UnansweredCommand;
