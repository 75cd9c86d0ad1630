// Fuel that is both in the fuel log and on a trip, and so counts twice until the two are linked.
import {listDuplicateFuelCosts} from '@yolkasa/books/figures/fuelMatches';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyView, List, Notice, Screen, ScreenHeader} from '~components';
import useBooks from '~hooks/useBooks';
import useToday from '~hooks/useToday';
import DuplicateFuelCard from './DuplicateFuelCard';

const DuplicateFuelScreen = ({navigation}) => {
  const {t} = useTranslation();
  const books = useBooks();
  const today = useToday();
  const duplicates = useMemo(
    () => listDuplicateFuelCosts(books, today),
    [books, today],
  );

  return (
    <Screen>
      <ScreenHeader title={t('fuel.duplicates.title')} />
      <List
        data={duplicates}
        keyExtractor={({fuelEntry}) => fuelEntry.id}
        renderItem={({item}) => (
          <DuplicateFuelCard books={books} duplicate={item} />
        )}
        header={
          duplicates.length > 0 && (
            <Notice message={t('fuel.duplicates.explanation')} />
          )
        }
        empty={
          <EmptyView
            icon={CircleCheck}
            tone="positive"
            title={t('fuel.duplicates.emptyTitle')}
            message={t('fuel.duplicates.emptyMessage')}
            actionLabel={t('common.done')}
            onAction={() => navigation.goBack()}
          />
        }
      />
    </Screen>
  );
};

export default DuplicateFuelScreen;
