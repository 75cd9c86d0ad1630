// Leads a new business to its first trip, one step at a time.
import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  Column,
  IconBadge,
  RECORD_ICONS,
  Row,
  SectionHeading,
  Text,
} from '~components';
import {FORM_ROUTES} from '~routes/recordRoutes';

const STEP_TYPES = ['vehicles', 'drivers', 'customers', 'trips'];

const FirstSteps = ({summary}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isDone = type => summary.usedRecordTypes.includes(type);
  const nextType = STEP_TYPES.find(type => !isDone(type));

  return (
    <Card>
      <Column>
        <SectionHeading
          title={t('home.firstSteps')}
          caption={`${STEP_TYPES.filter(isDone).length}/${STEP_TYPES.length}`}
        />
        <Text color="muted">{t(`home.stepHints.${nextType}`)}</Text>
      </Column>
      <Row gap="xs" align="flex-start">
        {STEP_TYPES.map(type => (
          <Column fill key={type} gap="xs" align="center">
            {isDone(type) ? (
              <IconBadge icon={Check} tone="positive" />
            ) : (
              <IconBadge
                icon={RECORD_ICONS[type]}
                tone={type === nextType ? 'warning' : 'neutral'}
              />
            )}
            <Text
              variant="tab"
              color="muted"
              align="center"
              maxFontSizeMultiplier={1.15}>
              {t(
                isDone(type) ? `home.stepsDone.${type}` : `recordTypes.${type}`,
              )}
            </Text>
          </Column>
        ))}
      </Row>
      <Button
        label={t(`home.steps.${nextType}`)}
        onPress={() => navigation.navigate(FORM_ROUTES[nextType])}
      />
    </Card>
  );
};

export default FirstSteps;
