// The state behind a header's search button and field.
import {createSearchMatcher} from '@yolkasa/books/text';
import {useDeferredValue, useMemo, useState} from 'react';

/** `matcher` is null while the query is empty; otherwise it takes a row's texts. */
const useSearch = () => {
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const matcher = useMemo(
    () => (deferredQuery ? createSearchMatcher(deferredQuery) : null),
    [deferredQuery],
  );

  function toggleSearch() {
    setIsOpen(!isOpen);
    setQuery('');
  }

  return {isOpen, query, matcher, setQuery, toggleSearch};
};

export default useSearch;
