import {useNavigation} from '@react-navigation/native';
import {
  getRepeatFields,
  getReturnFields,
} from '@yolkasa/books/figures/tripSuggestions';
import {useEffect, useState} from 'react';
import {v4 as createUuid} from 'uuid';

/** Starts a new trip from `trip`. Once it is saved, the screen shows it, so that Edit and Complete act on the new trip. */
const useTripCopyActions = (books, trip) => {
  const navigation = useNavigation();
  const [newId] = useState(() => createUuid());
  const isSaved = Boolean(books.get('trips', newId));

  useEffect(() => {
    if (isSaved) {
      navigation.setParams({id: newId});
    }
  }, [isSaved, navigation, newId]);

  const openForm = prefill => navigation.navigate('TripForm', {newId, prefill});
  return {
    repeat: () => openForm(getRepeatFields(books, trip)),
    createReturn: () => openForm(getReturnFields(books, trip)),
  };
};

export default useTripCopyActions;
