package httpapi

import (
	"context"
	"time"

	"baton/server/internal/model"
	"baton/server/internal/openapi"
)

func (h *handler) ListFeedItems(c context.Context, request openapi.ListFeedItemsRequestObject) (openapi.ListFeedItemsResponseObject, error) {
	ctx, userID := getViewer(c)
	page, err := openapi.ParsePageRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	feed, err := h.services.Feed.ListFeedItems(ctx, userID, request.WorkspaceID, page)
	return openapi.ListFeedItems200JSONResponse(openapi.ConvertFeedPage(feed)), err
}

func (h *handler) MarkFeedRead(c context.Context, request openapi.MarkFeedReadRequestObject) (openapi.MarkFeedReadResponseObject, error) {
	ctx, command := getCommand(c, request.Params.ClientID)
	read, err := h.services.Feed.MarkRead(ctx, command, model.FeedSelection{
		WorkspaceID:  request.WorkspaceID,
		FeedItemID:   request.Body.FeedItemID,
		CreatedUntil: (*time.Time)(request.Body.CreatedUntil),
	})
	return openapi.MarkFeedRead200JSONResponse(openapi.ConvertFeedRead(read)), err
}
