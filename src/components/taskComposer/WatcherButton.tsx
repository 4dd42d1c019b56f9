import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import { MemberChecklistSheet } from '@/components/workspaces/MemberChecklistSheet';
import { useShortName } from '@/hooks/composer/useShortName';
import { useUserId } from '@/hooks/session/useUserServices';
import { failureMessages } from '@/services/api/errorMessages';
import { LIMITS } from '@/utils/text/limits';
import { formatNameList } from '@/utils/text/names';

interface WatcherButtonProps {
  watcherIds: string[];
  assigneeId: string | null;
  onChange: (watcherIds: string[]) => void;
  style?: StyleProp<ViewStyle>;
}

export function WatcherButton({
  watcherIds,
  assigneeId,
  onChange,
  style,
}: WatcherButtonProps): ReactElement {
  const userId = useUserId();
  const names = formatNameList(watcherIds.map(useShortName()), 1);
  const [isChecklistOpen, setIsChecklistOpen] = useState(false);
  return (
    <>
      <Button
        variant="text"
        icon={Eye}
        label={names || 'Add watchers'}
        aria-label={names ? `Watchers: ${names}` : undefined}
        onPress={() => setIsChecklistOpen(true)}
        style={style}
      />
      <MemberChecklistSheet
        title="Watchers"
        initialIds={watcherIds}
        excludedIds={assigneeId ? [userId, assigneeId] : [userId]}
        maxCount={LIMITS.maxWatcherCount}
        limitMessage={failureMessages.too_many_watchers}
        submitLabel="Done"
        isOpen={isChecklistOpen}
        onClose={() => setIsChecklistOpen(false)}
        onSubmit={onChange}
      />
    </>
  );
}
