import {useWindowDimensions} from 'react-native';

// The narrowest window that fits the regular layout at the default text size.
const MIN_REGULAR_WIDTH = 320;

/** True when enlarged text leaves no room for decoration: callers then hide icons, so that words do not break. */
const useIsNarrowLayout = () => {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
};

export default useIsNarrowLayout;
