package httpapi

import (
	"context"
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"baton/server/internal/model"
	"baton/server/internal/openapi"
)

// statusClientClosedRequest is nginx's status for a request that its client abandoned. Only logs show it.
const statusClientClosedRequest = 499

var statusByCode = map[model.ErrorCode]int{
	model.CodeUnauthenticated:    http.StatusUnauthorized,
	model.CodeInvalidCredentials: http.StatusUnauthorized,

	model.CodeNotMember:           http.StatusForbidden,
	model.CodeNotAdmin:            http.StatusForbidden,
	model.CodeNotParticipant:      http.StatusForbidden,
	model.CodeNotCreator:          http.StatusForbidden,
	model.CodeNotAssignee:         http.StatusForbidden,
	model.CodeNotSender:           http.StatusForbidden,
	model.CodeEmailNotVerified:    http.StatusForbidden,
	model.CodeDownloadLinkInvalid: http.StatusForbidden,

	model.CodeNotFound: http.StatusNotFound,

	model.CodeIDConflict:           http.StatusConflict,
	model.CodeEmailTaken:           http.StatusConflict,
	model.CodeLastAdmin:            http.StatusConflict,
	model.CodeInvalidStatusChange:  http.StatusConflict,
	model.CodeAlreadyRated:         http.StatusConflict,
	model.CodeConversationReadOnly: http.StatusConflict,
	model.CodeMessageDeleted:       http.StatusConflict,
	model.CodeDocChanged:           http.StatusConflict,
	model.CodeUploadOffsetMismatch: http.StatusConflict,
	model.CodeUploadIncomplete:     http.StatusConflict,

	model.CodeBodyTooLarge: http.StatusRequestEntityTooLarge,
	model.CodeFileTooLarge: http.StatusRequestEntityTooLarge,

	model.CodeInvalidRequest:       http.StatusUnprocessableEntity,
	model.CodeTextRequired:         http.StatusUnprocessableEntity,
	model.CodeTextTooShort:         http.StatusUnprocessableEntity,
	model.CodeTextTooLong:          http.StatusUnprocessableEntity,
	model.CodeInvalidEmail:         http.StatusUnprocessableEntity,
	model.CodeInvalidTimezone:      http.StatusUnprocessableEntity,
	model.CodePasswordTooShort:     http.StatusUnprocessableEntity,
	model.CodePasswordTooLong:      http.StatusUnprocessableEntity,
	model.CodeWrongPassword:        http.StatusUnprocessableEntity,
	model.CodeWrongCode:            http.StatusUnprocessableEntity,
	model.CodeCodeAttemptsExceeded: http.StatusUnprocessableEntity,
	model.CodeLinkInvalid:          http.StatusUnprocessableEntity,
	model.CodeLinkExpired:          http.StatusUnprocessableEntity,
	model.CodeLinkUsed:             http.StatusUnprocessableEntity,
	model.CodeDeadlineInPast:       http.StatusUnprocessableEntity,
	model.CodeUserNotMember:        http.StatusUnprocessableEntity,
	model.CodeTooManyWatchers:      http.StatusUnprocessableEntity,
	model.CodeSelfRating:           http.StatusUnprocessableEntity,
	model.CodeGroupTooSmall:        http.StatusUnprocessableEntity,
	model.CodeGroupTooLarge:        http.StatusUnprocessableEntity,
	model.CodeTooManyReactions:     http.StatusUnprocessableEntity,
	model.CodeDurationTooLong:      http.StatusUnprocessableEntity,
	model.CodeInvalidMedia:         http.StatusUnprocessableEntity,
	model.CodeDocTooLarge:          http.StatusUnprocessableEntity,

	model.CodeRateLimited: http.StatusTooManyRequests,

	model.CodeInternal:    http.StatusInternalServerError,
	model.CodeStorageFull: http.StatusInsufficientStorage,
}

// writeError sends a refusal as it is. Any other error is passed to logRequests and sent as internal.
func writeError(c *gin.Context, err error) {
	if errors.Is(err, context.Canceled) {
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}
	refusal, isRefusal := model.GetRefusal(err)
	if !isRefusal {
		c.Errors = append(c.Errors, &gin.Error{Err: err, Type: gin.ErrorTypePrivate})
	}
	c.AbortWithStatusJSON(statusByCode[refusal.Code], openapi.ConvertError(refusal))
}

// writeBindingError refuses a value that passed validation but does not fit its Go type, such as a malformed UUID.
func writeBindingError(c *gin.Context, err error) {
	writeError(c, model.NewError(model.CodeInvalidRequest, "%s", err))
}
