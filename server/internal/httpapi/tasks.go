package httpapi

import (
	"context"

	"baton/server/internal/model"
	"baton/server/internal/openapi"
	"baton/server/internal/service"
)

func (h *handler) ListTasks(c context.Context, request openapi.ListTasksRequestObject) (openapi.ListTasksResponseObject, error) {
	ctx, userID := getViewer(c)
	page, err := openapi.ParsePageRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	tasks, err := h.services.Tasks.ListTasks(ctx, userID, request.WorkspaceID,
		model.TaskFilter(openapi.GetValue(request.Params.Filter)), openapi.GetValue(request.Params.Query), page)
	return openapi.ListTasks200JSONResponse(openapi.ConvertTaskPage(tasks)), err
}

func (h *handler) ListSharedTasks(c context.Context, request openapi.ListSharedTasksRequestObject) (openapi.ListSharedTasksResponseObject, error) {
	ctx, userID := getViewer(c)
	page, err := openapi.ParsePageRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	tasks, err := h.services.Tasks.ListSharedTasks(ctx, userID, request.WorkspaceID, request.UserID, page)
	return openapi.ListSharedTasks200JSONResponse(openapi.ConvertTaskPage(tasks)), err
}

func (h *handler) GetTask(c context.Context, request openapi.GetTaskRequestObject) (openapi.GetTaskResponseObject, error) {
	ctx, userID := getViewer(c)
	task, err := h.services.Tasks.GetTask(ctx, userID, request.TaskID)
	return openapi.GetTask200JSONResponse(openapi.ConvertTask(task)), err
}

func (h *handler) CreateTask(c context.Context, request openapi.CreateTaskRequestObject) (openapi.CreateTaskResponseObject, error) {
	ctx, command := getCommand(c, request.Params.ClientID)
	result, err := h.services.Tasks.CreateTask(ctx, command, request.WorkspaceID, service.TaskInput{
		ID:             request.Body.ID,
		ConversationID: request.Body.ConversationID,
		Title:          request.Body.Title,
		Description:    openapi.GetValue(request.Body.Description),
		AssigneeID:     request.Body.AssigneeID,
		WatcherIDs:     openapi.GetValue(request.Body.WatcherIDs),
		Deadline:       request.Body.Deadline.ToModel(),
		Card:           (*service.TaskCardInput)(request.Body.Card),
	})
	return openapi.CreateTask200JSONResponse(openapi.ConvertTaskWriteResult(result)), err
}

func (h *handler) UpdateTask(c context.Context, request openapi.UpdateTaskRequestObject) (openapi.UpdateTaskResponseObject, error) {
	ctx, command := getCommand(c, request.Params.ClientID)
	result, err := h.services.Tasks.UpdateTask(ctx, command, request.TaskID, service.TaskUpdate{
		Title:          request.Body.Title,
		Description:    request.Body.Description,
		Deadline:       request.Body.Deadline.ToModel(),
		RemoveDeadline: openapi.GetValue(request.Body.RemoveDeadline),
	})
	return openapi.UpdateTask200JSONResponse(openapi.ConvertTaskWriteResult(result)), err
}

func (h *handler) PerformTaskAction(c context.Context, request openapi.PerformTaskActionRequestObject) (openapi.PerformTaskActionResponseObject, error) {
	ctx, command := getCommand(c, request.Params.ClientID)
	result, err := h.services.Tasks.PerformAction(ctx, command, request.TaskID, model.TaskAction{
		Type:       model.TaskActionType(request.Body.Type),
		Progress:   request.Body.Progress,
		Reason:     openapi.GetValue(request.Body.Reason),
		AssigneeID: request.Body.AssigneeID,
	})
	return openapi.PerformTaskAction200JSONResponse(openapi.ConvertTaskWriteResult(result)), err
}

func (h *handler) AddWatchers(c context.Context, request openapi.AddWatchersRequestObject) (openapi.AddWatchersResponseObject, error) {
	ctx, command := getCommand(c, request.Params.ClientID)
	result, err := h.services.Tasks.AddWatchers(ctx, command, request.TaskID, request.Body.UserIDs)
	return openapi.AddWatchers200JSONResponse(openapi.ConvertTaskWriteResult(result)), err
}

func (h *handler) RemoveWatcher(c context.Context, request openapi.RemoveWatcherRequestObject) (openapi.RemoveWatcherResponseObject, error) {
	ctx, command := getCommand(c, request.Params.ClientID)
	result, err := h.services.Tasks.RemoveWatcher(ctx, command, request.TaskID, request.UserID)
	return openapi.RemoveWatcher200JSONResponse(openapi.ConvertTaskWriteResult(result)), err
}
