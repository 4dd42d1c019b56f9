import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { maxFontScale } from '@/design/textStyles';
import { useImageUri } from '@/hooks/attachments/useImageUri';
import type { AttachmentReference } from '@/services/attachments/AttachmentFiles';
import type { AttachmentMessage } from '@/utils/attachments/attachmentRules';
import { formatDuration } from '@/utils/time/formatDuration';

import { useStyles } from './AttachmentCover.styles';

/** A larger photo is downloaded only when the user opens it. */
const maxAutomaticDownloadBytes = 10 * 1024 * 1024;

/** Fills its parent with a photo, or with a video's poster and duration. */
export function AttachmentCover({ message }: { message: AttachmentMessage }): ReactElement {
  const styles = useStyles();
  const { attachment } = message;
  const { posterAttachmentId, sizeBytes, durationSec = 0 } = attachment;
  if (message.kind !== 'video') {
    return (
      <View style={styles.thumbnail}>
        <CoverImage
          image={{ ...attachment, message }}
          canDownload={sizeBytes <= maxAutomaticDownloadBytes}
        />
      </View>
    );
  }
  return (
    <View style={styles.thumbnail}>
      {posterAttachmentId && (
        <CoverImage
          image={{ id: posterAttachmentId, fileName: 'Poster.jpg', message }}
          canDownload
        />
      )}
      <View style={styles.duration}>
        <Icon icon={Video} size="xs" color="onMedia" />
        <Text variant="caption" color="onMedia" maxFontSizeMultiplier={maxFontScale.compact}>
          {formatDuration(durationSec)}
        </Text>
      </View>
    </View>
  );
}

interface CoverImageProps {
  image: AttachmentReference;
  canDownload: boolean;
}

function CoverImage({ image, canDownload }: CoverImageProps): ReactElement {
  const { data: uri, isError } = useImageUri(image, canDownload);
  if (!uri) {
    return (
      <Icon icon={isError ? ImageOff : ImageIcon} size={32} color="outline" strokeWidth={1.5} />
    );
  }
  // The library's disk cache would keep a copy after a sign-out.
  return (
    <Image
      source={{ uri }}
      cachePolicy="memory"
      recyclingKey={image.id}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}
