package httpapi

import (
	"context"

	"baton/server/internal/model"
	"baton/server/internal/openapi"
)

func (h *handler) RateTask(c context.Context, request openapi.RateTaskRequestObject) (openapi.RateTaskResponseObject, error) {
	ctx, command := getCommand(c, request.Params.ClientID)
	result, err := h.services.Ratings.RateTask(ctx, command, request.TaskID, request.Body.Stars, openapi.GetValue(request.Body.Comment))
	return openapi.RateTask200JSONResponse(openapi.ConvertTaskWriteResult(result)), err
}

func (h *handler) ListRatedTasks(c context.Context, request openapi.ListRatedTasksRequestObject) (openapi.ListRatedTasksResponseObject, error) {
	ctx, userID := getViewer(c)
	page, err := openapi.ParsePageRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	tasks, err := h.services.Ratings.ListRatedTasks(ctx, userID, request.WorkspaceID, model.RatingDirection(request.Params.Direction), page)
	return openapi.ListRatedTasks200JSONResponse(openapi.ConvertTaskPage(tasks)), err
}

func (h *handler) GetRatingStatistics(c context.Context, request openapi.GetRatingStatisticsRequestObject) (openapi.GetRatingStatisticsResponseObject, error) {
	ctx, userID := getViewer(c)
	statistics, err := h.services.Ratings.GetStatistics(ctx, userID, request.WorkspaceID)
	return openapi.GetRatingStatistics200JSONResponse(openapi.ConvertRatingStatistics(statistics)), err
}
