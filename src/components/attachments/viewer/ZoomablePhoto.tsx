import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { EmptyState } from '@/components/ui/EmptyState';
import { useImageUri } from '@/hooks/attachments/useImageUri';
import type { AttachmentMessage } from '@/utils/attachments/attachmentRules';
import { fitSize, type Size } from '@/utils/attachments/mediaLayout';

import { useZoomGesture, type ZoomCallbacks } from './useZoomGesture';
import { ViewerStatus } from './ViewerStatus';
import { useStyles } from './ZoomablePhoto.styles';

/** A larger image is decoded at the screen's size, because Android cannot draw it in full. */
const maxFullResolutionSide = 4096;

interface ZoomablePhotoProps extends ZoomCallbacks {
  message: AttachmentMessage;
  viewport: Size;
}

export function ZoomablePhoto({
  message,
  viewport,
  ...callbacks
}: ZoomablePhotoProps): ReactElement {
  const { attachment } = message;
  const { width = Infinity, height = Infinity } = attachment;
  const styles = useStyles();
  const { data: uri, isError, refetch } = useImageUri({ ...attachment, message });
  const [aspectRatio, setAspectRatio] = useState(1);
  const [isUnreadable, setIsUnreadable] = useState(false);
  const { gesture, zoomStyle } = useZoomGesture(
    fitSize(aspectRatio, viewport),
    viewport,
    callbacks,
  );

  if (!uri || isUnreadable) {
    return (
      <View style={viewport}>
        {isUnreadable ? (
          <EmptyState
            icon={ImageOff}
            title="We can’t show this photo"
            description="Share it to open it in another app."
          />
        ) : (
          <ViewerStatus noun="photo" hasFailed={isError} onRetry={refetch} />
        )}
      </View>
    );
  }
  return (
    <GestureDetector gesture={gesture} touchAction={callbacks.isZoomed ? 'none' : 'pan-x'}>
      <View collapsable={false} style={[styles.page, viewport]}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel={attachment.fileName}
            contentFit="contain"
            cachePolicy="none"
            allowDownscaling={Math.max(width, height) > maxFullResolutionSide}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            onError={() => setIsUnreadable(true)}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
