import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Text} from '~components';
import {AssistantBubble} from './Bubbles';
import {getReportLink} from './reportLinks';
import ScreenLink from './ScreenLink';

// The capturing group makes split() return the amounts at the odd indexes.
const AMOUNT_PATTERN = /([−-]?₺[\d.,]*\d)/;

const ReportReply = ({turn: {payload}}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {labelKey, route} = getReportLink(payload);

  return (
    <AssistantBubble>
      <Text testID="assistant-answer">
        {payload.answer.split(AMOUNT_PATTERN).map((part, index) => (
          <Text key={index} variant={index % 2 === 1 ? 'strong' : 'body'}>
            {part}
          </Text>
        ))}
      </Text>
      <ScreenLink
        label={t(`assistant.links.${labelKey}`)}
        onPress={() => navigation.navigate(...route)}
      />
    </AssistantBubble>
  );
};

export default ReportReply;
