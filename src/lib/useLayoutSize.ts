import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Returns a view's size, which is 0 by 0 until its first layout, and its `onLayout` handler. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({width: 0, height: 0});
  return [size, event => setSize(event.nativeEvent.layout)];
}
