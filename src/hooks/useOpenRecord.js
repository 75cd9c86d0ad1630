import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {getRecordRoute} from '~routes/recordRoutes';

/** Returns a function that opens the screen of any record: (type, id). */
const useOpenRecord = () => {
  const navigation = useNavigation();
  return useCallback(
    (type, id) => navigation.navigate(...getRecordRoute(type, id)),
    [navigation],
  );
};

export default useOpenRecord;
