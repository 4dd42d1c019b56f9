package httpapi

import (
	"context"
	"time"

	"baton/server/internal/model"
	"baton/server/internal/openapi"
	"baton/server/internal/service"
)

func (h *handler) ListConversations(c context.Context, request openapi.ListConversationsRequestObject) (openapi.ListConversationsResponseObject, error) {
	ctx, userID := getViewer(c)
	page, err := openapi.ParsePageRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	states, err := h.services.Conversations.ListConversations(ctx, userID, request.WorkspaceID,
		model.ConversationFilter(openapi.GetValue(request.Params.Filter)), openapi.GetValue(request.Params.Query), page)
	return openapi.ListConversations200JSONResponse(openapi.ConvertConversationPage(states)), err
}

func (h *handler) GetConversation(c context.Context, request openapi.GetConversationRequestObject) (openapi.GetConversationResponseObject, error) {
	ctx, userID := getViewer(c)
	state, err := h.services.Conversations.GetConversation(ctx, userID, request.ConversationID)
	return openapi.GetConversation200JSONResponse(openapi.ConvertConversationState(state)), err
}

func (h *handler) ListDeniedConversations(c context.Context, request openapi.ListDeniedConversationsRequestObject) (openapi.ListDeniedConversationsResponseObject, error) {
	ctx, userID := getViewer(c)
	deniedIDs, err := h.services.Conversations.ListDeniedConversations(ctx, userID, request.Params.IDs)
	return openapi.ListDeniedConversations200JSONResponse{ConversationIDs: deniedIDs}, err
}

func (h *handler) ListChanges(c context.Context, request openapi.ListChangesRequestObject) (openapi.ListChangesResponseObject, error) {
	ctx, userID := getViewer(c)
	changes, err := h.services.Messages.ListChanges(ctx, userID, request.ConversationID,
		time.Time(request.Params.Since), openapi.GetLimit(request.Params.Limit))
	return openapi.ListChanges200JSONResponse(openapi.ConvertChanges(changes)), err
}

func (h *handler) CreateDirectConversation(c context.Context, request openapi.CreateDirectConversationRequestObject) (openapi.CreateDirectConversationResponseObject, error) {
	ctx, command := getCommand(c, request.Params.ClientID)
	state, err := h.services.Conversations.CreateDirectConversation(ctx, command, request.WorkspaceID, request.Body.UserID)
	return openapi.CreateDirectConversation200JSONResponse(openapi.ConvertConversationState(state)), err
}

func (h *handler) CreateGroupConversation(c context.Context, request openapi.CreateGroupConversationRequestObject) (openapi.CreateGroupConversationResponseObject, error) {
	ctx, command := getCommand(c, request.Params.ClientID)
	result, err := h.services.Conversations.CreateGroup(ctx, command, request.WorkspaceID, request.Body.ID, request.Body.Name, request.Body.UserIDs)
	return openapi.CreateGroupConversation200JSONResponse(openapi.ConvertConversationWriteResult(result)), err
}

func (h *handler) RenameConversation(c context.Context, request openapi.RenameConversationRequestObject) (openapi.RenameConversationResponseObject, error) {
	ctx, command := getCommand(c, request.Params.ClientID)
	result, err := h.services.Conversations.RenameGroup(ctx, command, request.ConversationID, request.Body.Name)
	return openapi.RenameConversation200JSONResponse(openapi.ConvertConversationWriteResult(result)), err
}

func (h *handler) AddParticipants(c context.Context, request openapi.AddParticipantsRequestObject) (openapi.AddParticipantsResponseObject, error) {
	ctx, command := getCommand(c, request.Params.ClientID)
	result, err := h.services.Conversations.AddParticipants(ctx, command, request.ConversationID, request.Body.UserIDs)
	return openapi.AddParticipants200JSONResponse(openapi.ConvertConversationWriteResult(result)), err
}

func (h *handler) RemoveParticipant(c context.Context, request openapi.RemoveParticipantRequestObject) (openapi.RemoveParticipantResponseObject, error) {
	ctx, command := getCommand(c, request.Params.ClientID)
	result, err := h.services.Conversations.RemoveParticipant(ctx, command, request.ConversationID, request.UserID)
	return openapi.RemoveParticipant200JSONResponse(openapi.ConvertConversationWriteResult(result)), err
}

func (h *handler) UpdateConversationSettings(c context.Context, request openapi.UpdateConversationSettingsRequestObject) (openapi.UpdateConversationSettingsResponseObject, error) {
	ctx, command := getCommand(c, request.Params.ClientID)
	summary, err := h.services.Conversations.UpdateSettings(ctx, command, request.ConversationID, service.ConversationSettings(*request.Body))
	return openapi.UpdateConversationSettings200JSONResponse(openapi.ConvertSummary(summary)), err
}

func (h *handler) MarkConversationRead(c context.Context, request openapi.MarkConversationReadRequestObject) (openapi.MarkConversationReadResponseObject, error) {
	ctx, command := getCommand(c, request.Params.ClientID)
	summary, err := h.services.Conversations.MarkRead(ctx, command, request.ConversationID, time.Time(request.Body.LastReadAt))
	return openapi.MarkConversationRead200JSONResponse(openapi.ConvertSummary(summary)), err
}

func (h *handler) SetPinnedMessage(c context.Context, request openapi.SetPinnedMessageRequestObject) (openapi.SetPinnedMessageResponseObject, error) {
	ctx, command := getCommand(c, request.Params.ClientID)
	result, err := h.services.Conversations.SetPinnedMessage(ctx, command, request.ConversationID, request.Body.MessageID)
	return openapi.SetPinnedMessage200JSONResponse(openapi.ConvertConversationWriteResult(result)), err
}
