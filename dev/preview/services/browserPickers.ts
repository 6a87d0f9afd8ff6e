import type {
  DocumentPicker,
  PhotoPicker,
  PhotoPickResult,
  PhotoSource,
} from '@/platform/pickerServices';

function pickFile(accept: string): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export async function readBlob(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument(kind) {
    const file = await pickFile(kind === 'archive' ? '.zip' : '.csv,.xlsx');
    return (
      file && {
        name: file.name,
        byteCount: file.size,
        readBytes: () => readBlob(file),
      }
    );
  },
};

export class BrowserPhotoPicker implements PhotoPicker {
  isPermissionDenied = false;

  async pickPhoto(
    _source: PhotoSource,
    maxSidePixels: number,
  ): Promise<PhotoPickResult> {
    if (this.isPermissionDenied) {
      return { status: 'denied' };
    }
    const file = await pickFile('image/*');
    if (!file) {
      return { status: 'cancelled' };
    }
    const image = await createImageBitmap(file);
    const scale = Math.min(
      1,
      maxSidePixels / Math.max(image.width, image.height),
    );
    const canvas = new OffscreenCanvas(
      image.width * scale,
      image.height * scale,
    );
    canvas
      .getContext('2d')
      ?.drawImage(image, 0, 0, canvas.width, canvas.height);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
    return { status: 'picked', bytes: await readBlob(blob), extension: 'jpg' };
  }
}
