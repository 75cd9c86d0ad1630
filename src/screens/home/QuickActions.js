import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, Icon, RECORD_ICONS, Row, Text, Touchable} from '~components';
import {FORM_ROUTES} from '~routes/recordRoutes';
import {radii, sizes, spacing, useTheme} from '~theme';

const ACTION_TYPES = ['trips', 'fuel', 'collections', 'expenses'];

const QuickActions = () => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();

  return (
    <Card>
      <Row gap="xs" align="flex-start">
        {ACTION_TYPES.map(type => {
          const isMain = type === 'trips';
          return (
            <Touchable
              key={type}
              style={styles.action}
              onPress={() => navigation.navigate(FORM_ROUTES[type])}>
              <View
                style={[
                  styles.tile,
                  {backgroundColor: isMain ? colors.accent : colors.well},
                ]}>
                <Icon
                  icon={isMain ? Plus : RECORD_ICONS[type]}
                  color={isMain ? 'onAccent' : 'text'}
                  size={sizes.icon}
                />
              </View>
              <Text variant="label" align="center">
                {t(`home.actions.${type}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    gap: spacing.xs,
  },
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
});

export default QuickActions;
