import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_SIZE = {width: 360, height: 720};

export function useIsCompactWindow(): boolean {
  const {width, height} = useWindowDimensions();
  return width < MIN_REGULAR_SIZE.width || height < MIN_REGULAR_SIZE.height;
}
