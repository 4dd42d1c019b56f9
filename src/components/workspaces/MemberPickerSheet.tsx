import type { ReactElement } from 'react';

import { Sheet, type SheetVisibilityProps } from '@/components/ui/Sheet/Sheet';

import { MemberSearchList } from './MemberSearchList';

interface MemberPickerSheetProps extends SheetVisibilityProps {
  title: string;
  selectedId?: string;
  excludedIds?: string[];
  onSelect: (userId: string) => void;
}

/** Picks exactly one member, and closes. */
export function MemberPickerSheet({
  selectedId,
  excludedIds,
  onSelect,
  ...sheetProps
}: MemberPickerSheetProps): ReactElement {
  return (
    <Sheet variant="list" {...sheetProps}>
      <MemberSearchList
        rowRole="radio"
        selectedIds={selectedId ? [selectedId] : []}
        excludedIds={excludedIds}
        onPress={(userId) => {
          sheetProps.onClose();
          onSelect(userId);
        }}
      />
    </Sheet>
  );
}
