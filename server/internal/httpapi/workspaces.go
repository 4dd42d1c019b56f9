package httpapi

import (
	"context"

	"baton/server/internal/model"
	"baton/server/internal/openapi"
)

func (h *handler) ListWorkspaces(c context.Context, _ openapi.ListWorkspacesRequestObject) (openapi.ListWorkspacesResponseObject, error) {
	ctx, userID := getViewer(c)
	directory, err := h.services.Workspaces.ListWorkspaces(ctx, userID)
	return openapi.ListWorkspaces200JSONResponse(openapi.ConvertWorkspaceDirectory(directory)), err
}

func (h *handler) CreateWorkspace(c context.Context, request openapi.CreateWorkspaceRequestObject) (openapi.CreateWorkspaceResponseObject, error) {
	ctx, command := getCommand(c, request.Params.ClientID)
	workspace, err := h.services.Workspaces.CreateWorkspace(ctx, command, request.Body.Name)
	return openapi.CreateWorkspace200JSONResponse(openapi.ConvertWorkspace(workspace)), err
}

func (h *handler) RenameWorkspace(c context.Context, request openapi.RenameWorkspaceRequestObject) (openapi.RenameWorkspaceResponseObject, error) {
	ctx, command := getCommand(c, request.Params.ClientID)
	workspace, err := h.services.Workspaces.RenameWorkspace(ctx, command, request.WorkspaceID, request.Body.Name)
	return openapi.RenameWorkspace200JSONResponse(openapi.ConvertWorkspace(workspace)), err
}

func (h *handler) GetCounts(c context.Context, request openapi.GetCountsRequestObject) (openapi.GetCountsResponseObject, error) {
	ctx, userID := getViewer(c)
	counts, err := h.services.Workspaces.GetCounts(ctx, userID, request.WorkspaceID)
	return openapi.GetCounts200JSONResponse(openapi.ConvertCounts(counts)), err
}

func (h *handler) ListMembers(c context.Context, request openapi.ListMembersRequestObject) (openapi.ListMembersResponseObject, error) {
	ctx, userID := getViewer(c)
	page, err := openapi.ParsePageRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	members, err := h.services.Workspaces.ListMembers(ctx, userID, request.WorkspaceID, page)
	return openapi.ListMembers200JSONResponse(openapi.ConvertMemberPage(members)), err
}

func (h *handler) GetMemberChecksum(c context.Context, request openapi.GetMemberChecksumRequestObject) (openapi.GetMemberChecksumResponseObject, error) {
	ctx, userID := getViewer(c)
	checksum, err := h.services.Workspaces.GetMemberChecksum(ctx, userID, request.WorkspaceID)
	return openapi.GetMemberChecksum200JSONResponse{Checksum: checksum}, err
}

func (h *handler) UpdateMember(c context.Context, request openapi.UpdateMemberRequestObject) (openapi.UpdateMemberResponseObject, error) {
	ctx, command := getCommand(c, request.Params.ClientID)
	member, err := h.services.Workspaces.SetMemberRole(ctx, command, request.WorkspaceID, request.UserID, model.Role(request.Body.Role))
	return openapi.UpdateMember200JSONResponse(openapi.ConvertMember(member)), err
}

func (h *handler) RemoveMember(c context.Context, request openapi.RemoveMemberRequestObject) (openapi.RemoveMemberResponseObject, error) {
	ctx, command := getCommand(c, request.Params.ClientID)
	return openapi.RemoveMember204Response{}, h.services.Workspaces.RemoveMember(ctx, command, request.WorkspaceID, request.UserID)
}
