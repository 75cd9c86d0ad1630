import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Text} from '~components';
import {PROPOSED_TYPES} from '~hooks/useAssistantTurns';
import {FORM_ROUTES} from '~routes/recordRoutes';
import {AssistantBubble} from './Bubbles';
import ScreenLink from './ScreenLink';

const UnknownReply = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <AssistantBubble>
      <Text>{t('assistant.unknownAction')}</Text>
      {Object.values(PROPOSED_TYPES).map(type => (
        <ScreenLink
          key={type}
          label={t(`assistant.forms.${type}`)}
          onPress={() => navigation.navigate(FORM_ROUTES[type])}
        />
      ))}
    </AssistantBubble>
  );
};

export default UnknownReply;
