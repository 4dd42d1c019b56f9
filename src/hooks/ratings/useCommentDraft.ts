import { useStore } from 'zustand';

import { useUserServices } from '@/hooks/session/useUserServices';

/** Returns the comment that the user typed for a task's rating and has not sent. */
export function useCommentDraft(taskId: string): string | undefined {
  return useStore(useUserServices().drafts, ({ ratingComments }) => ratingComments[taskId]);
}

/** The returned function stores `comment` across restarts. A blank one deletes the draft. */
export function useSaveCommentDraft(taskId: string): (comment: string) => void {
  const { drafts } = useUserServices();
  return (comment) =>
    drafts.setState(({ ratingComments }) => ({
      ratingComments: { ...ratingComments, [taskId]: comment.trim() ? comment : undefined },
    }));
}
