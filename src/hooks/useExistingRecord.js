import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import useBooks from './useBooks';

/** Returns the record that a screen is about, and closes the screen once the record is deleted. */
const useExistingRecord = (type, id) => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const record = useBooks().get(type, id);

  useEffect(() => {
    if (!record && isFocused) {
      navigation.goBack();
    }
  }, [record, isFocused, navigation]);

  return record;
};

export default useExistingRecord;
