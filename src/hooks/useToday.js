import {useContext} from 'react';
import {TodayContext} from '~providers/contexts';

const useToday = () => useContext(TodayContext);

export default useToday;
