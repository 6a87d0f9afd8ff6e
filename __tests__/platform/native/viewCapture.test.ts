import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { viewCapture } from '@/platform/native/viewCapture';

jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => 'iVBORw=='),
}));

function createView(width: number, height: number) {
  return { measure: callback => callback(0, 0, width, height, 0, 0) } as View;
}

test('returns the bytes of the PNG', async () => {
  expect(await viewCapture.captureView(createView(320, 400), 1080)).toEqual(
    Uint8Array.of(0x89, 0x50, 0x4e, 0x47),
  );
});

test("captures at the pixel width and the view's aspect ratio", async () => {
  await viewCapture.captureView(createView(320, 400), 1080);

  expect(captureRef).toHaveBeenLastCalledWith(
    expect.anything(),
    expect.objectContaining({ sizeUnit: 'px', width: 1080, height: 1350 }),
  );
});

test('rejects a view that has no size', async () => {
  await expect(viewCapture.captureView(createView(0, 0), 1080)).rejects.toThrow(
    'size 0 x 0',
  );
});
