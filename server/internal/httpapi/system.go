package httpapi

import (
	"context"

	"baton/server/internal/openapi"
)

func (h *handler) GetHealth(c context.Context, _ openapi.GetHealthRequestObject) (openapi.GetHealthResponseObject, error) {
	return openapi.GetHealth204Response{}, h.services.System.CheckHealth(getRequestContext(c))
}
