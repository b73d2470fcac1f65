import { Directory, Paths, type File } from 'expo-file-system';

/** A shared file cannot be deleted at once: on Android its receiver reads it later. */
export const SHARE_DIRECTORY_NAME = 'Share';

/** Under the cache directory. The first two are expo-camera's and expo-image-manipulator's. */
const TEMPORARY_DIRECTORY_NAMES = ['Camera', 'ImageManipulator', SHARE_DIRECTORY_NAME];

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Deletes shared exports, and photos left by an app that was terminated before it saved them. */
export function deleteTemporaryFiles(): void {
  for (const name of TEMPORARY_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
}
