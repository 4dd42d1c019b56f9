import { joiResolver } from '@hookform/resolvers/joi';
import { useEffect, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';

import { useUserServices } from '@/hooks/session/useUserServices';
import type { Task } from '@/services/api/generated';
import { useDevice } from '@/services/device/DeviceContext';
import { ratingSchema, type RatingValues } from '@/utils/ratings/ratingSchema';

import { useSaveCommentDraft } from './useCommentDraft';
import { useRatingCommands } from './useRatingCommands';
import { useWaitingRating } from './useWaitingRatings';

interface RatingForm {
  control: Control<RatingValues>;
  submitForm: () => void;
  submitStarsOnly: () => void;
  /** Closes the form. A waiting rating is sent, after a question if that would drop a comment. */
  requestClose: () => void;
  isConfirmingClose: boolean;
  cancelClose: () => void;
}

/** Edits the rating of `task`. A waiting one-tap rating is held until the caller unmounts. */
export function useRatingForm(task: Task, onClose: () => void): RatingForm {
  const { outbox, drafts } = useUserServices();
  const { playHaptic } = useDevice();
  const { submitRating } = useRatingCommands(task);
  const saveCommentDraft = useSaveCommentDraft(task.id);
  const waitingClientId = useWaitingRating(task.id)?.clientId;
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const { control, getValues, handleSubmit } = useForm<RatingValues>({
    resolver: joiResolver(ratingSchema),
    defaultValues: {
      stars: task.rating?.stars ?? 0,
      comment: drafts.getState().ratingComments[task.id] ?? '',
    },
  });

  useEffect(() => {
    if (!waitingClientId) {
      return undefined;
    }
    outbox.holdEntry(waitingClientId);
    return () => outbox.retryEntry(waitingClientId);
  }, [outbox, waitingClientId]);

  function submitAndClose({ stars, comment }: RatingValues): void {
    submitRating({ stars, comment: comment || undefined });
    saveCommentDraft('');
    playHaptic();
    onClose();
  }

  function submitStarsOnly(): void {
    submitAndClose({ stars: getValues('stars'), comment: '' });
  }

  function requestClose(): void {
    if (!waitingClientId) {
      onClose();
    } else if (getValues('comment').trim()) {
      setIsConfirmingClose(true);
    } else {
      submitStarsOnly();
    }
  }

  function cancelClose(): void {
    setIsConfirmingClose(false);
  }

  return {
    control,
    submitForm: () => void handleSubmit(submitAndClose, cancelClose)(),
    submitStarsOnly,
    requestClose,
    isConfirmingClose,
    cancelClose,
  };
}
