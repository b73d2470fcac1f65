import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '../../constants/metrics';
import { useStoredPhotoUri } from '../../state/photos/useStoredPhotoUri';
import { AppText } from '../ui/AppText';
import { IconGlyph } from '../ui/IconGlyph';
import { useThemeTokens } from '../ui/useThemeTokens';

interface StoredPhotoProps {
  /** Null for a photo that the user has deleted. */
  photoId: string | null;
  accessibilityLabel: string;
  /** Sets the size. A missing photo's caption needs a width of about 72 points. */
  style: StyleProp<ViewStyle>;
  /** Leaves the caption out, for a smaller thumbnail. */
  isThumbnail?: boolean;
}

export function StoredPhoto({ photoId, accessibilityLabel, style, isThumbnail }: StoredPhotoProps) {
  const { colors } = useThemeTokens();
  const uri = useStoredPhotoUri(photoId);
  const missingCaption = photoId === null ? 'Photo deleted' : 'Not on this device';
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={
        uri === null ? `${accessibilityLabel}: ${missingCaption}` : accessibilityLabel
      }
      style={[styles.frame, { backgroundColor: colors.inset }, style]}
    >
      {uri && <Image source={{ uri }} style={styles.photo} />}
      {uri === null && <IconGlyph name="image-outline" color="secondaryText" />}
      {uri === null && !isThumbnail && (
        <AppText variant="label" color="secondaryText" align="center" style={styles.caption}>
          {missingCaption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.small,
    overflow: 'hidden',
  },
  photo: { position: 'absolute', width: '100%', height: '100%' },
  caption: { padding: SPACING.tiny },
});
