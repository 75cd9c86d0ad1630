import {useContext} from 'react';
import {FormatContext} from '~providers/contexts';

/** Formats money, numbers, days and errors in the user's language. */
const useFormat = () => useContext(FormatContext);

export default useFormat;
