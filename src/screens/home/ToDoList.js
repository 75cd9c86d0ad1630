import {useNavigation} from '@react-navigation/native';
import {getToDo} from '@yolkasa/books/figures/toDo';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, RowGroup, SectionHeading} from '~components';
import useFormat from '~hooks/useFormat';
import useSyncStatus from '~hooks/useSyncStatus';
import {listToDoItems} from './toDoItems';

const ToDoList = ({books, summary}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const {rejectedCount} = useSyncStatus();
  const toDo = useMemo(() => getToDo(books, summary.day), [books, summary.day]);
  const items = listToDoItems({toDo, summary, rejectedCount, books, t, format});

  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('home.toDo.title')} />
      <RowGroup>
        {items.map(({route, ...rowProps}) => (
          <ListRow
            key={route[0]}
            hasChevron
            testID="to-do-item"
            onPress={() => navigation.navigate(...route)}
            {...rowProps}
          />
        ))}
      </RowGroup>
    </>
  );
};

export default ToDoList;
