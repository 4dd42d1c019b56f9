// Package model holds Baton's entities, its error codes and the rules that need no database.
package model

import (
	"errors"
	"fmt"
)

// ErrorCode identifies the cause of a refusal. The app maps it to the user's words.
type ErrorCode string

// The values of the contract's ErrorCode schema.
const (
	CodeUnauthenticated    ErrorCode = "unauthenticated"
	CodeInvalidCredentials ErrorCode = "invalid_credentials" //nolint:gosec // An error code, not a credential.

	CodeNotMember           ErrorCode = "not_member"
	CodeNotAdmin            ErrorCode = "not_admin"
	CodeNotParticipant      ErrorCode = "not_participant"
	CodeNotCreator          ErrorCode = "not_creator"
	CodeNotAssignee         ErrorCode = "not_assignee"
	CodeNotSender           ErrorCode = "not_sender"
	CodeEmailNotVerified    ErrorCode = "email_not_verified"
	CodeDownloadLinkInvalid ErrorCode = "download_link_invalid"

	CodeNotFound ErrorCode = "not_found"

	CodeIDConflict           ErrorCode = "id_conflict"
	CodeEmailTaken           ErrorCode = "email_taken"
	CodeLastAdmin            ErrorCode = "last_admin"
	CodeInvalidStatusChange  ErrorCode = "invalid_status_change"
	CodeAlreadyRated         ErrorCode = "already_rated"
	CodeConversationReadOnly ErrorCode = "conversation_read_only"
	CodeMessageDeleted       ErrorCode = "message_deleted"
	CodeDocChanged           ErrorCode = "doc_changed"
	CodeUploadOffsetMismatch ErrorCode = "upload_offset_mismatch"
	CodeUploadIncomplete     ErrorCode = "upload_incomplete"

	CodeBodyTooLarge ErrorCode = "body_too_large"
	CodeFileTooLarge ErrorCode = "file_too_large"

	CodeInvalidRequest       ErrorCode = "invalid_request"
	CodeTextRequired         ErrorCode = "text_required"
	CodeTextTooShort         ErrorCode = "text_too_short"
	CodeTextTooLong          ErrorCode = "text_too_long"
	CodeInvalidEmail         ErrorCode = "invalid_email"
	CodeInvalidTimezone      ErrorCode = "invalid_timezone"
	CodePasswordTooShort     ErrorCode = "password_too_short"
	CodePasswordTooLong      ErrorCode = "password_too_long"
	CodeWrongPassword        ErrorCode = "wrong_password"
	CodeWrongCode            ErrorCode = "wrong_code"
	CodeCodeAttemptsExceeded ErrorCode = "code_attempts_exceeded"
	CodeLinkInvalid          ErrorCode = "link_invalid"
	CodeLinkExpired          ErrorCode = "link_expired"
	CodeLinkUsed             ErrorCode = "link_used"
	CodeDeadlineInPast       ErrorCode = "deadline_in_past"
	CodeUserNotMember        ErrorCode = "user_not_member"
	CodeTooManyWatchers      ErrorCode = "too_many_watchers"
	CodeSelfRating           ErrorCode = "self_rating"
	CodeGroupTooSmall        ErrorCode = "group_too_small"
	CodeGroupTooLarge        ErrorCode = "group_too_large"
	CodeTooManyReactions     ErrorCode = "too_many_reactions"
	CodeDurationTooLong      ErrorCode = "duration_too_long"
	CodeInvalidMedia         ErrorCode = "invalid_media"
	CodeDocTooLarge          ErrorCode = "doc_too_large"

	CodeRateLimited ErrorCode = "rate_limited"

	CodeInternal    ErrorCode = "internal"
	CodeStorageFull ErrorCode = "storage_full"
)

// Error is a refusal that is safe to send to the client. Any other error is internal.
type Error struct {
	Code    ErrorCode
	Message string
	// Field names the request field that caused the refusal, if there is one.
	Field string
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

// NewError returns a refusal with a formatted message.
func NewError(code ErrorCode, format string, args ...any) error {
	return NewFieldError(code, "", format, args...)
}

// NewFieldError returns a refusal that one request field caused.
func NewFieldError(code ErrorCode, field, format string, args ...any) error {
	return &Error{Code: code, Field: field, Message: fmt.Sprintf(format, args...)}
}

// HasCode reports whether err is a refusal with code.
func HasCode(err error, code ErrorCode) bool {
	refusal, ok := errors.AsType[*Error](err)
	return ok && refusal.Code == code
}

// GetRefusal returns what a client may see of err, and reports whether err is a refusal.
// The text of any other error stays on the server.
func GetRefusal(err error) (*Error, bool) {
	if refusal, ok := errors.AsType[*Error](err); ok {
		return refusal, true
	}
	return &Error{Code: CodeInternal, Message: "internal server error"}, false
}
