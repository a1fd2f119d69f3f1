import {useWindowDimensions} from 'react-native';

/** The coordinate system of the artwork. Story apps cover its top 14% and bottom 18%. */
export const CANVAS_SIZE = {width: 360, height: 640};
export const CANVAS_ASPECT_RATIO = CANVAS_SIZE.width / CANVAS_SIZE.height;
export const EXPORT_SIZE_PX = {width: 1080, height: 1920};

/** A horizontally centered rectangle, in canvas units. */
export interface Frame {
  top: number;
  width: number;
  height: number;
}

export function scaleFrame(
  {top, width, height}: Frame,
  unitSize: number,
): Frame {
  return {
    top: top * unitSize,
    width: width * unitSize,
    height: height * unitSize,
  };
}

/** Returns the points per canvas unit at which the canvas covers `EXPORT_SIZE_PX` on this screen. */
export function useUnitSize(): number {
  const {scale: pixelRatio} = useWindowDimensions();
  return EXPORT_SIZE_PX.width / CANVAS_SIZE.width / pixelRatio;
}
