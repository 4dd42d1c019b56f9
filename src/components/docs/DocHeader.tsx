import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement, type ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { MenuSheet, type MenuItem } from '@/components/ui/Sheet/MenuSheet';
import { PromptSheet } from '@/components/ui/Sheet/PromptSheet';
import type { DocEditor } from '@/hooks/docs/useDocEditor';
import { useIsOffline } from '@/hooks/session/useIsOffline';
import { useStackNavigation } from '@/navigation/routes';
import { LIMITS } from '@/utils/text/limits';

interface DocHeaderProps {
  editor: DocEditor;
  /** The status of a doc that the server has confirmed. */
  savedStatus: string;
  /** Replaces the status while the editor holds changes that are not queued yet. */
  unsavedStatus: string | undefined;
  /** The menu's items after Rename. */
  menuItems: (MenuItem | false)[];
  trailing?: ReactNode;
}

/** An editor's title and save state, with its menu and renaming. */
export function DocHeader(props: DocHeaderProps): ReactElement {
  const { editor, savedStatus, unsavedStatus, menuItems, trailing } = props;
  const { doc, isReadOnly, saveDoc } = editor;
  const navigation = useStackNavigation();
  const isOffline = useIsOffline();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isRenameOpen, setIsRenameOpen] = useState(false);
  const statuses = {
    draft: 'Not shared yet',
    queued: isOffline ? 'Saved on this phone' : 'Saving…',
    failed: 'Not saved',
    saved: savedStatus,
  };
  const items = [
    !isReadOnly && { label: 'Rename', icon: Pencil, onPress: () => setIsRenameOpen(true) },
    ...menuItems,
  ];

  return (
    <>
      <ScreenHeader
        title={doc.title}
        subtitle={unsavedStatus ?? statuses[doc.saveState]}
        subtitleColor={doc.saveState === 'failed' && !unsavedStatus ? 'danger' : undefined}
        onBack={navigation.goBack}
        onTitlePress={isReadOnly ? undefined : () => setIsRenameOpen(true)}
        trailing={
          <>
            {items.some(Boolean) && (
              <IconButton
                icon={EllipsisVertical}
                label="More options"
                onPress={() => setIsMenuOpen(true)}
              />
            )}
            {trailing}
          </>
        }
      />
      <MenuSheet
        title={doc.title}
        items={items}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
      <PromptSheet
        title={`Rename ${doc.kind}`}
        label="Name"
        submitLabel="Rename"
        initialValue={doc.title}
        characterLimit={LIMITS.maxDocTitleLength}
        inputProps={{ selectTextOnFocus: true }}
        isOpen={isRenameOpen}
        onClose={() => setIsRenameOpen(false)}
        onSubmit={(title) => {
          setIsRenameOpen(false);
          saveDoc({ title });
        }}
      />
    </>
  );
}
