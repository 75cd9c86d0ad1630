// Leads a new business to its first trip.
import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {ListRow, RECORD_ICONS, RowGroup, SectionHeading} from '~components';
import useBooks from '~hooks/useBooks';
import {FORM_ROUTES} from '~routes/recordRoutes';

const STEP_TYPES = ['vehicles', 'drivers', 'customers', 'trips'];

const FirstSteps = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const books = useBooks();
  const isDone = type => books.list(type).length > 0;

  if (isDone('trips')) {
    return null;
  }
  return (
    <>
      <SectionHeading
        title={t('home.firstSteps')}
        caption={`${STEP_TYPES.filter(isDone).length}/${STEP_TYPES.length}`}
      />
      <RowGroup>
        {STEP_TYPES.map(type =>
          isDone(type) ? (
            <ListRow
              key={type}
              icon={Check}
              tone="positive"
              title={t(`home.stepsDone.${type}`)}
            />
          ) : (
            <ListRow
              key={type}
              hasChevron
              icon={RECORD_ICONS[type]}
              tone="warning"
              title={t(`home.steps.${type}`)}
              onPress={() => navigation.navigate(FORM_ROUTES[type])}
            />
          ),
        )}
      </RowGroup>
    </>
  );
};

export default FirstSteps;
