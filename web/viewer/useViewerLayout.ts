import {useWindowDimensions} from 'react-native';

const MIN_SIDEBAR_WINDOW_WIDTH = 768;
const MIN_TWO_PANE_WINDOW_WIDTH = 1024;

interface ViewerLayout {
  hasSidebar: boolean;
  hasTwoPanes: boolean;
}

export function useViewerLayout(): ViewerLayout {
  const {width} = useWindowDimensions();
  return {
    hasSidebar: width >= MIN_SIDEBAR_WINDOW_WIDTH,
    hasTwoPanes: width >= MIN_TWO_PANE_WINDOW_WIDTH,
  };
}
