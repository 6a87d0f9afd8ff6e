import { fromBase64 } from '@exodus/bytes/base64.js';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '../sharingServices';

function measureView(view: View): Promise<{ width: number; height: number }> {
  return new Promise(resolve => {
    view.measure((_x, _y, width, height) => resolve({ width, height }));
  });
}

/** The view needs `collapsable={false}`, or the renderer may flatten it away. */
export const viewCapture: ViewCapture = {
  async captureView(view, widthPixels) {
    const { width, height } = await measureView(view);
    if (!width || !height) {
      throw new Error(`Cannot capture a view of size ${width} x ${height}.`);
    }
    // The library ignores `width` unless `height` is given too.
    const base64 = await captureRef(view, {
      format: 'png',
      result: 'base64',
      sizeUnit: 'px',
      width: widthPixels,
      height: (widthPixels * height) / width,
    });
    return fromBase64(base64);
  },
};
