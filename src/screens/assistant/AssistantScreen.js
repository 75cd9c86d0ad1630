import Lightbulb from 'lucide-react-native/icons/lightbulb';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, Screen, ScreenHeader, Sheet} from '~components';
import useAssistantRequest from '~hooks/useAssistantRequest';
import useAssistantTurns from '~hooks/useAssistantTurns';
import Composer from './composer/Composer';
import Conversation from './Conversation';
import ExamplePills from './ExamplePills';
import Welcome from './Welcome';

const AssistantScreen = () => {
  const {t} = useTranslation();
  const {turns} = useAssistantTurns();
  const request = useAssistantRequest();
  const [areExamplesOpen, setAreExamplesOpen] = useState(false);
  const hasConversation = turns.length > 0 || Boolean(request.command);

  function sendExample(text) {
    setAreExamplesOpen(false);
    request.sendCommand({text});
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('navigation.Assistant')}
        subtitle={t('assistant.subtitle')}
        actions={
          hasConversation && (
            <IconButton
              icon={Lightbulb}
              label={t('assistant.examplesTitle')}
              disabled={request.isPending}
              onPress={() => setAreExamplesOpen(true)}
            />
          )
        }
      />
      {hasConversation ? (
        <Conversation turns={turns} request={request} />
      ) : (
        <Welcome onSelectExample={sendExample} />
      )}
      <Composer request={request} />
      {areExamplesOpen && (
        <Sheet
          title={t('assistant.examplesTitle')}
          onClose={() => setAreExamplesOpen(false)}>
          <ExamplePills onSelect={sendExample} />
        </Sheet>
      )}
    </Screen>
  );
};

export default AssistantScreen;
