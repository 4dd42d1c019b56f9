import Check from 'lucide-react-native/icons/check';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AttachmentButtons } from '@/components/attachments/composer/AttachmentButtons';
import { RecordingBar } from '@/components/attachments/composer/RecordingBar';
import { VoiceButton } from '@/components/attachments/composer/VoiceButton';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenBackHandler } from '@/components/ui/ScreenBackHandler';
import { useSnackbarOffset } from '@/components/ui/Snackbar/useSnackbarOffset';
import { MemberPickerSheet } from '@/components/workspaces/MemberPickerSheet';
import { useAttachmentQueuedListener } from '@/hooks/attachments/useAttachmentQueuedListener';
import { useVoiceSession } from '@/hooks/attachments/useVoiceSession';
import { interpretDraft } from '@/hooks/composer/interpretDraft';
import { useConversationDraft } from '@/hooks/composer/useConversationDraft';
import { useDraftContext } from '@/hooks/composer/useDraftContext';
import { useInputFocus } from '@/hooks/composer/useInputFocus';
import { useMentionSuggestions } from '@/hooks/composer/useMentionSuggestions';
import { useSendDraft } from '@/hooks/composer/useSendDraft';
import type { Conversation } from '@/services/api/generated';

import { HighlightedInput } from './HighlightedInput';
import { MentionSuggestionList } from './MentionSuggestionList';
import { getInputPadding, maxInputHeight, pillHeight, useStyles } from './MessageComposer.styles';
import { ModeButton } from './ModeButton';
import { QuoteBar } from './QuoteBar';
import { TaskModeBar } from './TaskModeBar';

/** A shorter window has no room for both the suggestions and the task bar above the keyboard. */
const minTallWindowHeight = 700;

interface MessageComposerProps {
  conversation: Conversation;
  /** A message or a task card was added to the end of the conversation. Not called for an edit. */
  onSend: () => void;
}

/** The floating input under a conversation. The caller applies the bottom inset. */
export function MessageComposer({ conversation, onSend }: MessageComposerProps): ReactElement {
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  const [isAskingForAssignee, setIsAskingForAssignee] = useState(false);
  const context = useDraftContext(conversation);
  const { draft, mode, quote, content, setContent, updateDraft, exitMode } = useConversationDraft(
    conversation.id,
  );
  const { payload, highlights, error, canSend } = useMemo(
    () => interpretDraft(draft, context),
    [draft, context],
  );
  const { suggestions, acceptSuggestion, inputProps } = useMentionSuggestions(
    content,
    setContent,
    context.participants.filter(({ id }) => id !== context.creatorId),
  );
  const sendDraft = useSendDraft(conversation.id, context, {
    onSend,
    onAssigneeMissing: () => setIsAskingForAssignee(true),
  });
  const { inputRef, focusInput } = useInputFocus(draft);
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const isTallWindow = windowHeight >= minTallWindowHeight;
  const voice = useVoiceSession(conversation.id);
  const canAttach = mode === 'message' || mode === 'reply';
  const canRecord = canAttach && content.text === '';
  useAttachmentQueuedListener(conversation.id, onSend);
  useSnackbarOffset(height);

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={styles.composer}
    >
      <MentionSuggestionList
        suggestions={suggestions}
        isCompact={!isTallWindow}
        onSelect={(candidate) => {
          acceptSuggestion(candidate);
          focusInput();
        }}
      />
      <View style={styles.row}>
        <View style={[styles.pill, mode === 'task' && styles.taskPill]}>
          {quote && (
            <QuoteBar
              conversationId={conversation.id}
              quote={quote}
              isEditing={mode === 'edit'}
              onCancel={exitMode}
            />
          )}
          {payload.kind === 'task' && (isTallWindow || suggestions.length === 0) && (
            <TaskModeBar
              conversationId={conversation.id}
              task={payload.task}
              draft={draft}
              context={context}
              onChange={(changedDraft) => {
                updateDraft(changedDraft);
                focusInput();
              }}
            />
          )}
          <FieldError message={error} style={styles.error} />
          <View>
            <View
              // Hiding a flattened view would move the input to a new native parent, which blurs it.
              collapsable={false}
              accessibilityElementsHidden={voice.hasRecording}
              importantForAccessibility={voice.hasRecording ? 'no-hide-descendants' : 'auto'}
              style={styles.inputRow}
            >
              <ModeButton
                mode={mode}
                onToggle={() => {
                  updateDraft({ isTaskMode: !draft.isTaskMode });
                  focusInput();
                }}
              />
              <HighlightedInput
                ref={inputRef}
                aria-label="Message"
                placeholder={mode === 'task' ? 'New task' : 'Message'}
                value={content.text}
                highlights={highlights}
                paddingVertical={getInputPadding(fontScale)}
                maxHeight={maxInputHeight}
                style={styles.input}
                {...inputProps}
              />
              {canAttach && (
                <AttachmentButtons conversation={conversation} hasVideoButton={canRecord} />
              )}
            </View>
            {voice.hasRecording && <RecordingBar session={voice.session} />}
          </View>
        </View>
        {canRecord || voice.hasRecording ? (
          <VoiceButton {...voice} />
        ) : (
          <IconButton
            icon={mode === 'edit' ? Check : SendHorizontal}
            label="Send"
            variant="primary"
            size={pillHeight}
            isDisabled={!canSend}
            onPress={sendDraft}
            style={styles.actionButton}
          />
        )}
      </View>
      {mode !== 'message' && <ScreenBackHandler onBack={exitMode} />}
      <MemberPickerSheet
        title="Send this task to"
        isOpen={isAskingForAssignee}
        onClose={() => setIsAskingForAssignee(false)}
        onSelect={(assigneeId) => {
          updateDraft({ assigneeId });
          sendDraft();
        }}
      />
    </View>
  );
}
