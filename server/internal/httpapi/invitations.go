package httpapi

import (
	"context"

	"baton/server/internal/openapi"
)

func (h *handler) ListInvitations(c context.Context, request openapi.ListInvitationsRequestObject) (openapi.ListInvitationsResponseObject, error) {
	ctx, userID := getViewer(c)
	page, err := openapi.ParsePageRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	invitations, err := h.services.Invitations.ListInvitations(ctx, userID, request.WorkspaceID, page)
	return openapi.ListInvitations200JSONResponse(openapi.ConvertInvitationPage(invitations)), err
}

func (h *handler) CreateInvitations(c context.Context, request openapi.CreateInvitationsRequestObject) (openapi.CreateInvitationsResponseObject, error) {
	ctx, command := getCommand(c, request.Params.ClientID)
	result, err := h.services.Invitations.CreateInvitations(ctx, command, request.WorkspaceID, request.Body.Emails)
	return openapi.CreateInvitations200JSONResponse(openapi.ConvertInvitationResult(result)), err
}

func (h *handler) DeleteInvitation(c context.Context, request openapi.DeleteInvitationRequestObject) (openapi.DeleteInvitationResponseObject, error) {
	ctx, command := getCommand(c, request.Params.ClientID)
	return openapi.DeleteInvitation204Response{}, h.services.Invitations.DeleteInvitation(ctx, command, request.InvitationID)
}

func (h *handler) ResendInvitation(c context.Context, request openapi.ResendInvitationRequestObject) (openapi.ResendInvitationResponseObject, error) {
	ctx, command := getCommand(c, request.Params.ClientID)
	invitation, err := h.services.Invitations.ResendInvitation(ctx, command, request.InvitationID)
	return openapi.ResendInvitation200JSONResponse(openapi.ConvertInvitation(invitation)), err
}

func (h *handler) AcceptInvitation(c context.Context, request openapi.AcceptInvitationRequestObject) (openapi.AcceptInvitationResponseObject, error) {
	ctx, command := getCommand(c, request.Params.ClientID)
	workspace, err := h.services.Invitations.AcceptInvitation(ctx, command, request.InvitationID)
	return openapi.AcceptInvitation200JSONResponse(openapi.ConvertWorkspace(workspace)), err
}
