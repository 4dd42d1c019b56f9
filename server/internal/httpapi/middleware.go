package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"
)

const sessionKey = "session"

// logRequests logs the route pattern and never the URL, whose query can hold search text or a token.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()
		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Duration("duration", time.Since(startedAt)),
		}
		if err := c.Errors.Last(); err != nil {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", err.Error()))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

func recoverPanics() gin.HandlerFunc {
	// Without a writer, Gin does not dump the request, whose query can hold a token.
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, value any) {
		writeError(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
	})
}

// checkRequests authenticates each request and then validates it against its operation in the contract.
func (h *handler) checkRequests(routes contractRoutes) gin.HandlerFunc {
	return func(c *gin.Context) {
		// A phone's HTTP cache would keep responses on disk after a sign-out.
		c.Header("Cache-Control", "no-store")
		route := routes[routeKey{method: c.Request.Method, path: c.FullPath()}]
		if err := h.authenticate(c, route); err != nil {
			writeError(c, err)
		} else if err := validateRequest(c, route); err != nil {
			writeError(c, err)
		}
	}
}

// authenticate requires a session unless the contract exempts the operation.
// A write without a session counts against the limit of its IP address.
func (h *handler) authenticate(c *gin.Context, route *routers.Route) error {
	ctx := c.Request.Context()
	if security := route.Operation.Security; security != nil && len(*security) == 0 {
		if c.Request.Method == http.MethodGet {
			return nil
		}
		return h.services.Accounts.CheckIPLimit(ctx, c.ClientIP())
	}
	findSession := h.services.Accounts.Authenticate
	if route.Operation.OperationID == "sendMessage" {
		findSession = h.services.Accounts.IdentifySender
	}
	session, err := findSession(strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer "))
	if err != nil {
		return err
	}
	c.Set(sessionKey, session)
	return nil
}
