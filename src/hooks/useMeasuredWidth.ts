import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface MeasuredWidth {
  width: number;
  onLayout(event: LayoutChangeEvent): void;
}

/** Tracks the width of the view that receives `onLayout`. */
export function useMeasuredWidth(initialWidth: number): MeasuredWidth {
  const [width, setWidth] = useState(initialWidth);
  return {
    width,
    // A hidden screen reports a width of 0.
    onLayout: ({ nativeEvent }) => setWidth(nativeEvent.layout.width || width),
  };
}
