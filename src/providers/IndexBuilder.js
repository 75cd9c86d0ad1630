// Builds the books' indexes once they have loaded, one at a time, so that taps are handled in between.
import {INDEX_BUILDERS} from '@yolkasa/books/figures/indexBuilders';
import {useEffect, useState} from 'react';
import useReplica from '~hooks/useReplica';

const PAUSE_MS = 20;

const IndexBuilder = () => {
  const {projection} = useReplica();
  const [builtCount, setBuiltCount] = useState(0);

  useEffect(() => {
    if (builtCount === INDEX_BUILDERS.length) {
      return undefined;
    }
    const timer = setTimeout(() => {
      INDEX_BUILDERS[builtCount](projection.getSnapshot());
      setBuiltCount(builtCount + 1);
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [projection, builtCount]);

  return null;
};

export default IndexBuilder;
