// The pinned input: a text field with a send button, or the microphone with its recording state.
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {BottomBar, Row, Touchable} from '~components';
import {TEXT_DRAFT_KEY} from '~hooks/useAssistantRequest';
import useDraftValue from '~hooks/useDraftValue';
import useMicrophonePermission from '~hooks/useMicrophonePermission';
import useRecorder from '~hooks/useRecorder';
import GradientCircle from '../GradientCircle';
import CommandInput from './CommandInput';
import ComposerNotices from './ComposerNotices';
import RecordButton from './RecordButton';
import RecordingStatus from './RecordingStatus';
import useRecordGesture from './useRecordGesture';

const Composer = ({request}) => {
  const {t} = useTranslation();
  const [text, updateText] = useDraftValue(TEXT_DRAFT_KEY, '');
  const [hasSentText, setHasSentText] = useState(false);
  const permission = useMicrophonePermission();
  const recorder = useRecorder(request.sendCommand);
  const gesture = useRecordGesture(recorder);
  const hasText = text.trim() !== '';
  const {cancelRecording} = recorder;

  // One command is sent at a time, so an example or a retry replaces a hands-free recording.
  useEffect(() => {
    if (request.isPending) {
      cancelRecording();
    }
  }, [request.isPending, cancelRecording]);

  function sendText() {
    if (hasText) {
      Keyboard.dismiss();
      setHasSentText(true);
      request.sendCommand({text: text.trim()});
    }
  }

  return (
    <BottomBar>
      <ComposerNotices
        permission={permission}
        hasTyped={hasText || hasSentText}
        hasRecorderFailed={recorder.hasFailed}
        requestError={request.error}
      />
      <Row gap="md">
        {recorder.progress ? (
          <RecordingStatus
            progress={recorder.progress}
            mode={gesture.mode}
            onCancel={recorder.cancelRecording}
          />
        ) : (
          <CommandInput
            value={text}
            placeholder={t(
              permission.isDenied
                ? 'assistant.typePlaceholder'
                : 'assistant.placeholder',
            )}
            onChangeText={nextText => updateText(() => nextText)}
            onSubmitEditing={sendText}
          />
        )}
        {hasText || permission.isDenied ? (
          <Touchable
            aria-label={t('assistant.send')}
            disabled={!hasText || request.isPending}
            onPress={sendText}>
            <GradientCircle icon={SendHorizontal} />
          </Touchable>
        ) : (
          <RecordButton
            gesture={gesture}
            disabled={!permission.isGranted || request.isPending}
          />
        )}
      </Row>
    </BottomBar>
  );
};

export default Composer;
