import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, RECORD_ICONS, Row} from '~components';
import {FORM_ROUTES} from '~routes/recordRoutes';
import IconTile from './IconTile';

const ACTION_TYPES = ['trips', 'fuel', 'collections', 'expenses'];

const QuickActions = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <Card>
      <Row gap="xs" align="flex-start">
        {ACTION_TYPES.map(type => (
          <IconTile
            key={type}
            icon={type === 'trips' ? Plus : RECORD_ICONS[type]}
            label={t(`home.actions.${type}`)}
            isMain={type === 'trips'}
            style={styles.action}
            onPress={() => navigation.navigate(FORM_ROUTES[type])}
          />
        ))}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({action: {flexGrow: 1, flexShrink: 1}});

export default memo(QuickActions);
