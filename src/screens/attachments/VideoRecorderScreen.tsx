import VideoOff from 'lucide-react-native/icons/video-off';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import { DarkScreen } from '@/components/attachments/DarkScreen';
import { VideoReview } from '@/components/attachments/recorder/VideoReview';
import { Viewfinder } from '@/components/attachments/recorder/Viewfinder';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useSendAttachments } from '@/hooks/attachments/useSendAttachments';
import { useUserServices } from '@/hooks/session/useUserServices';
import type { ScreenProps } from '@/navigation/routes';
import type { LocalFile } from '@/services/device/media/MediaServices';
import { formatDuration } from '@/utils/time/formatDuration';

type Step = { name: 'camera' | 'failed' | 'sent' } | { name: 'review'; video: LocalFile };

export function VideoRecorderScreen({
  navigation,
  route,
}: ScreenProps<'VideoRecorder'>): ReactElement {
  const { files } = useUserServices();
  const sendAttachments = useSendAttachments(route.params.conversationId);
  const [step, setStep] = useState<Step>({ name: 'camera' });
  const isSentRef = useRef(false);

  // Going back waits for this render, in which the review no longer guards the screen.
  useEffect(() => {
    if (step.name === 'sent') {
      navigation.goBack();
    }
  }, [navigation, step]);

  useEffect(
    () => () => {
      if (step.name === 'review' && !isSentRef.current) {
        files.discardTemporary(step.video);
      }
    },
    [files, step],
  );

  function sendVideo(video: LocalFile): void {
    if (!isSentRef.current) {
      isSentRef.current = true;
      sendAttachments('video', [video]);
      setStep({ name: 'sent' });
    }
  }

  const subtitle =
    step.name === 'review' ? formatDuration(step.video.durationSec ?? 0) : 'Up to 2 minutes';
  return (
    <DarkScreen
      header={
        <ScreenHeader
          title="Video message"
          subtitle={subtitle}
          hasDivider={false}
          onBack={navigation.goBack}
        />
      }
    >
      {step.name === 'camera' && (
        <Viewfinder
          onRecorded={(video) => setStep({ name: 'review', video })}
          onError={() => setStep({ name: 'failed' })}
        />
      )}
      {step.name === 'review' && (
        <VideoReview
          uri={step.video.uri}
          onRetake={() => setStep({ name: 'camera' })}
          onSend={() => sendVideo(step.video)}
        />
      )}
      {step.name === 'failed' && (
        <EmptyState
          icon={VideoOff}
          title="We couldn’t record"
          description="Another app may be using the camera, or your phone may be out of space."
        >
          <Button
            label="Try again"
            variant="secondary"
            onPress={() => setStep({ name: 'camera' })}
          />
        </EmptyState>
      )}
    </DarkScreen>
  );
}
