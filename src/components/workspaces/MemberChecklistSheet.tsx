import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { Sheet, type SheetVisibilityProps } from '@/components/ui/Sheet/Sheet';
import { Text } from '@/components/ui/Text';
import { toggleItem } from '@/utils/toggleItem';

import { useStyles } from './MemberChecklistSheet.styles';
import { MemberSearchList } from './MemberSearchList';

interface MemberChecklistProps {
  initialIds?: string[];
  excludedIds?: string[];
  /** Shown above the submit button. */
  note?: string;
  minCount?: number;
  maxCount: number;
  /** Shown while more than `maxCount` members are selected. */
  limitMessage: string;
  submitLabel: string;
  onSubmit: (userIds: string[]) => void;
}

function MemberChecklist({
  initialIds = [],
  excludedIds,
  note,
  minCount = 0,
  maxCount,
  limitMessage,
  submitLabel,
  onSubmit,
}: MemberChecklistProps): ReactElement {
  const styles = useStyles();
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const isOverLimit = selectedIds.length > maxCount;

  function toggleMember(userId: string): void {
    setSelectedIds((ids) => toggleItem(ids, userId));
  }

  return (
    <>
      <MemberSearchList
        rowRole="checkbox"
        selectedIds={selectedIds}
        excludedIds={excludedIds}
        onPress={toggleMember}
      />
      <View style={styles.footer}>
        {note !== undefined && (
          <Text variant="footnote" color="textSecondary" align="center">
            {note}
          </Text>
        )}
        <InlineError message={isOverLimit ? limitMessage : undefined} />
        <Button
          label={submitLabel}
          size="large"
          isDisabled={isOverLimit || selectedIds.length < minCount}
          onPress={() => onSubmit(selectedIds)}
        />
      </View>
    </>
  );
}

/** Picks any number of members, and closes when they are submitted. */
export function MemberChecklistSheet({
  title,
  isOpen,
  onClose,
  onSubmit,
  ...checklistProps
}: SheetVisibilityProps & MemberChecklistProps & { title: string }): ReactElement {
  return (
    <Sheet variant="list" title={title} isOpen={isOpen} onClose={onClose}>
      <MemberChecklist
        {...checklistProps}
        onSubmit={(userIds) => {
          onClose();
          onSubmit(userIds);
        }}
      />
    </Sheet>
  );
}
