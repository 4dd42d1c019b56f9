import type { ReactElement } from 'react';

import { PromptSheet } from '@/components/ui/Sheet/PromptSheet';
import type { SheetVisibilityProps } from '@/components/ui/Sheet/Sheet';
import type { Mutation } from '@/hooks/session/useWriteMutation';
import { getErrorMessage } from '@/services/api/errorMessages';
import { countCodePoints } from '@/utils/text/codePoints';
import { LIMITS } from '@/utils/text/limits';

interface WorkspaceNameSheetProps extends SheetVisibilityProps {
  title: string;
  description?: string;
  submitLabel: string;
  initialValue?: string;
  /** Saves the name. The sheet closes when it succeeds. */
  mutation: Mutation<string>;
}

function validateName(name: string): string | undefined {
  return countCodePoints(name) < LIMITS.minWorkspaceNameLength
    ? `Use at least ${LIMITS.minWorkspaceNameLength} characters.`
    : undefined;
}

export function WorkspaceNameSheet({
  mutation,
  onClose,
  ...sheetProps
}: WorkspaceNameSheetProps): ReactElement {
  function closeSheet(): void {
    mutation.reset();
    onClose();
  }

  return (
    <PromptSheet
      {...sheetProps}
      label="Workspace name"
      characterLimit={LIMITS.maxWorkspaceNameLength}
      validate={validateName}
      inputProps={{ autoCapitalize: 'words', enterKeyHint: 'done' }}
      isLoading={mutation.isPending}
      error={mutation.error && getErrorMessage(mutation.error)}
      onSubmit={(name) => mutation.mutate(name, { onSuccess: closeSheet })}
      onClose={closeSheet}
    />
  );
}
