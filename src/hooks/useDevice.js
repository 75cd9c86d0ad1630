import {useContext} from 'react';
import {DependenciesContext} from '~providers/contexts';

const useDevice = () => useContext(DependenciesContext).device;

export default useDevice;
