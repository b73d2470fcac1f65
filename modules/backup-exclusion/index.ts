import { requireOptionalNativeModule } from 'expo';

interface BackupExclusionModule {
  excludeFromBackup: (directoryUri: string) => Promise<void>;
}

const iosModule = requireOptionalNativeModule<BackupExclusionModule>('BackupExclusion');

/**
 * Keeps the existing directory at the `file://` URI `directoryUri` out of iOS backups.
 * Does nothing on Android, where `allowBackup` is false.
 */
export async function excludeFromBackup(directoryUri: string): Promise<void> {
  await iosModule?.excludeFromBackup(directoryUri);
}
