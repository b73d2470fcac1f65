import { readFileSync } from 'node:fs';
import path from 'node:path';

export type TestPhotoName = 'portrait' | 'portrait-burned' | 'no-face' | 'too-dark';

/** Relative to the working directory, which is the project root under every test runner. */
export function getTestPhotoPath(name: TestPhotoName): string {
  return path.resolve('test/fixtures/photos', `${name}.jpg`);
}

export function readTestPhoto(name: TestPhotoName): Buffer {
  return readFileSync(getTestPhotoPath(name));
}

/** A multipart body: bytes become files and strings become text fields. */
export function createPhotoForm(parts: Record<string, Uint8Array | string>): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(parts)) {
    if (typeof value === 'string') form.append(name, value);
    else form.append(name, new Blob([new Uint8Array(value)], { type: 'image/jpeg' }), 'photo.jpg');
  }
  return form;
}
