// Package httpapi serves the contract over Gin. A handler converts its request, calls one use case
// and converts the result back.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"baton/server/internal/model"
	"baton/server/internal/openapi"
	"baton/server/internal/service"
)

// handler implements openapi.StrictServerInterface.
type handler struct {
	services *service.Services
}

// NewRouter returns the API's routes. middleware runs before authentication and validation.
func NewRouter(services *service.Services, logger *slog.Logger, trustedProxies []string, middleware ...gin.HandlerFunc) (*gin.Engine, error) {
	routes, err := loadContractRoutes()
	if err != nil {
		return nil, err
	}
	gin.SetMode(gin.ReleaseMode)
	router := gin.New()
	if err := router.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("set trusted proxies: %w", err)
	}
	router.Use(logRequests(logger), recoverPanics())
	router.Use(middleware...)
	router.NoRoute(func(c *gin.Context) {
		writeError(c, model.NewError(model.CodeNotFound, "no operation matches the method and path"))
	})
	registerLinkPages(router)

	api := &handler{services: services}
	router.GET(service.DownloadPathPrefix+":attachmentId", api.serveDownload)
	strictHandler := openapi.NewStrictHandlerWithOptions(api, nil, openapi.StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeBindingError,
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	openapi.RegisterHandlersWithOptions(router.Group("", api.checkRequests(routes)), strictHandler, openapi.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeBindingError(c, err) },
	})
	return router, nil
}

// getRequestContext unwraps a handler's context argument. That is Gin's pooled context, which
// must not reach GORM, because database/sql reads a context from other goroutines.
func getRequestContext(c context.Context) context.Context {
	return c.(*gin.Context).Request.Context()
}

// getViewer returns the request's context and the id of the authenticated user.
func getViewer(c context.Context) (context.Context, uuid.UUID) {
	return getRequestContext(c), getSession(c).UserID
}

// getCommand returns the request's context and the identity of the authenticated write.
func getCommand(c context.Context, clientID uuid.UUID) (context.Context, service.Command) {
	return getRequestContext(c), service.Command{Session: getSession(c), ClientID: clientID}
}

func getSession(c context.Context) model.Session {
	return c.(*gin.Context).MustGet(sessionKey).(model.Session)
}
