package httpapi

import (
	"context"

	"baton/server/internal/openapi"
	"baton/server/internal/service"
)

func (h *handler) ListMessages(c context.Context, request openapi.ListMessagesRequestObject) (openapi.ListMessagesResponseObject, error) {
	ctx, userID := getViewer(c)
	history, err := h.services.Messages.ListMessages(ctx, userID, request.ConversationID, service.HistoryRequest{
		Before: request.Params.Before,
		After:  request.Params.After,
		Around: request.Params.Around,
		Limit:  openapi.GetLimit(request.Params.Limit),
	})
	return openapi.ListMessages200JSONResponse(openapi.ConvertMessagePage(history)), err
}

func (h *handler) SendMessage(c context.Context, request openapi.SendMessageRequestObject) (openapi.SendMessageResponseObject, error) {
	ctx, command := getCommand(c, request.Params.ClientID)
	message, err := h.services.Messages.SendMessage(ctx, command, request.ConversationID, service.SendMessageInput{
		ID:               request.Body.ID,
		Body:             openapi.GetValue(request.Body.Body),
		AttachmentID:     request.Body.AttachmentID,
		Doc:              request.Body.Doc.ToModel(),
		ReplyToMessageID: request.Body.ReplyToMessageID,
	})
	return openapi.SendMessage200JSONResponse(openapi.ConvertMessage(message)), err
}

func (h *handler) ForwardMessage(c context.Context, request openapi.ForwardMessageRequestObject) (openapi.ForwardMessageResponseObject, error) {
	ctx, command := getCommand(c, request.Params.ClientID)
	message, err := h.services.Messages.ForwardMessage(ctx, command, request.ConversationID, request.Body.ID, request.Body.SourceMessageID)
	return openapi.ForwardMessage200JSONResponse(openapi.ConvertMessage(message)), err
}

func (h *handler) EditMessage(c context.Context, request openapi.EditMessageRequestObject) (openapi.EditMessageResponseObject, error) {
	ctx, command := getCommand(c, request.Params.ClientID)
	message, err := h.services.Messages.EditMessage(ctx, command, request.MessageID, request.Body.Body)
	return openapi.EditMessage200JSONResponse(openapi.ConvertMessage(message)), err
}

func (h *handler) DeleteMessage(c context.Context, request openapi.DeleteMessageRequestObject) (openapi.DeleteMessageResponseObject, error) {
	ctx, command := getCommand(c, request.Params.ClientID)
	message, err := h.services.Messages.DeleteMessage(ctx, command, request.MessageID)
	return openapi.DeleteMessage200JSONResponse(openapi.ConvertMessage(message)), err
}

func (h *handler) SetReaction(c context.Context, request openapi.SetReactionRequestObject) (openapi.SetReactionResponseObject, error) {
	ctx, command := getCommand(c, request.Params.ClientID)
	message, err := h.services.Messages.SetReaction(ctx, command, request.MessageID, request.Body.Emoji, request.Body.IsActive)
	return openapi.SetReaction200JSONResponse(openapi.ConvertMessage(message)), err
}

func (h *handler) SetMessageSaved(c context.Context, request openapi.SetMessageSavedRequestObject) (openapi.SetMessageSavedResponseObject, error) {
	ctx, command := getCommand(c, request.Params.ClientID)
	summary, err := h.services.Messages.SetMessageSaved(ctx, command, request.MessageID, request.Body.IsSaved)
	return openapi.SetMessageSaved200JSONResponse(openapi.ConvertSummary(summary)), err
}

func (h *handler) ListSavedMessages(c context.Context, request openapi.ListSavedMessagesRequestObject) (openapi.ListSavedMessagesResponseObject, error) {
	ctx, userID := getViewer(c)
	page, err := openapi.ParsePageRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	messages, err := h.services.Messages.ListSavedMessages(ctx, userID, request.WorkspaceID, page)
	return openapi.ListSavedMessages200JSONResponse(openapi.ConvertMessageResultPage(messages)), err
}

func (h *handler) SearchMessages(c context.Context, request openapi.SearchMessagesRequestObject) (openapi.SearchMessagesResponseObject, error) {
	ctx, userID := getViewer(c)
	page, err := openapi.ParsePageRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	messages, err := h.services.Messages.SearchMessages(ctx, userID, request.WorkspaceID, request.Params.ConversationID, request.Params.Query, page)
	return openapi.SearchMessages200JSONResponse(openapi.ConvertMessageResultPage(messages)), err
}
