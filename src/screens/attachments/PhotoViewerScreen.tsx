import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { DarkScreen } from '@/components/attachments/DarkScreen';
import { RemovedMediaState } from '@/components/attachments/viewer/RemovedMediaState';
import { ViewerHeader } from '@/components/attachments/viewer/ViewerHeader';
import { ZoomablePhoto } from '@/components/attachments/viewer/ZoomablePhoto';
import { ConnectionBanner } from '@/components/outbox/ConnectionBanner';
import { useRemovedMessageIds } from '@/hooks/attachments/useRemovedMessageIds';
import type { ScreenProps } from '@/navigation/routes';
import type { Size } from '@/utils/attachments/mediaLayout';

import { useStyles } from './PhotoViewerScreen.styles';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { messages, initialIndex } = route.params;
  const styles = useStyles();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const [viewport, setViewport] = useState<Size>();
  const removedIds = useRemovedMessageIds(messages);
  const message = messages[currentIndex];
  const isRemoved = message !== undefined && removedIds.includes(message.id);
  if (isRemoved && isZoomed) {
    setIsZoomed(false);
  }
  const positionLabel =
    messages.length > 1 ? `${currentIndex + 1} of ${messages.length}` : undefined;

  // FlashList would apply one page's zoom to the photo for which it recycles that page.
  const pager = viewport && (
    <FlatList
      key={viewport.width}
      horizontal
      pagingEnabled
      scrollEnabled={!isZoomed}
      showsHorizontalScrollIndicator={false}
      tabIndex={0}
      data={messages}
      initialScrollIndex={currentIndex}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_, index) => ({
        index,
        length: viewport.width,
        offset: viewport.width * index,
      })}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        const index = Math.round(contentOffset.x / viewport.width);
        setCurrentIndex(Math.min(messages.length - 1, Math.max(0, index)));
      }}
      renderItem={({ item, index }) => (
        <View aria-hidden={index !== currentIndex} style={viewport}>
          {removedIds.includes(item.id) ? (
            <RemovedMediaState noun="photo" />
          ) : (
            <ZoomablePhoto
              message={item}
              viewport={viewport}
              isZoomed={isZoomed}
              onZoomChange={setIsZoomed}
              onDismiss={navigation.goBack}
            />
          )}
        </View>
      )}
    />
  );

  return (
    <DarkScreen
      header={
        message && (
          <ViewerHeader message={message} isRemoved={isRemoved} positionLabel={positionLabel} />
        )
      }
    >
      <ConnectionBanner />
      <View
        testID="photo-viewport"
        onLayout={({ nativeEvent: { layout } }) =>
          setViewport({ width: layout.width, height: layout.height })
        }
        style={styles.viewport}
      >
        {pager}
      </View>
    </DarkScreen>
  );
}
