package httpapi

import (
	"context"
	"time"

	"baton/server/internal/openapi"
	"baton/server/internal/service"
)

func (h *handler) GetDoc(c context.Context, request openapi.GetDocRequestObject) (openapi.GetDocResponseObject, error) {
	ctx, userID := getViewer(c)
	doc, err := h.services.Docs.GetDoc(ctx, userID, request.DocID)
	return openapi.GetDoc200JSONResponse(openapi.ConvertDoc(doc)), err
}

func (h *handler) UpdateDoc(c context.Context, request openapi.UpdateDocRequestObject) (openapi.UpdateDocResponseObject, error) {
	ctx, command := getCommand(c, request.Params.ClientID)
	doc, err := h.services.Docs.UpdateDoc(ctx, command, request.DocID, service.DocUpdate{
		Title:        request.Body.Title,
		Content:      request.Body.Content.ToModel(),
		BaseEditedAt: (*time.Time)(request.Body.BaseEditedAt),
	})
	return openapi.UpdateDoc200JSONResponse(openapi.ConvertDoc(doc)), err
}
