import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Row, Text} from '~components';
import {FORM_ROUTES} from '~routes/recordRoutes';
import {spacing} from '~theme';
import {AssistantBubble} from './Bubbles';
import ScreenLink from './ScreenLink';

// The assistant never proposes money going out, so a payment, a fill or an expense also gets this reply.
const FORM_TYPES = ['trips', 'collections', 'payments', 'fuel', 'expenses'];

const UnknownReply = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <AssistantBubble>
      <Text>{t('assistant.unknownAction')}</Text>
      <Row wrap style={styles.links}>
        {FORM_TYPES.map(type => (
          <ScreenLink
            key={type}
            style={styles.link}
            label={t(`recordTypes.${type}`)}
            onPress={() => navigation.navigate(FORM_ROUTES[type])}
          />
        ))}
      </Row>
    </AssistantBubble>
  );
};

const styles = StyleSheet.create({
  links: {rowGap: spacing.sm},
  link: {flexGrow: 1},
});

export default UnknownReply;
