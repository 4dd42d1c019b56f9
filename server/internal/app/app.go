// Package app wires the server together. The production entry, the dev entry and the API tests
// differ only in the Options that they pass.
package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"baton/server/internal/config"
	"baton/server/internal/httpapi"
	"baton/server/internal/model"
	"baton/server/internal/ratelimit"
	"baton/server/internal/realtime"
	"baton/server/internal/service"
	"baton/server/internal/store"
)

const (
	signInLimitPeriod = 15 * time.Minute

	readHeaderTimeout = 10 * time.Second
	requestTimeout    = 2 * time.Minute
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
)

// Options holds what an entry provides.
type Options struct {
	Config     config.Config
	Database   *store.Database
	Mailer     service.Mailer
	Logger     *slog.Logger
	Now        func() time.Time
	BcryptCost int
	// Middleware runs before every handler.
	Middleware []gin.HandlerFunc
	// IsSocketOriginAllowed admits browsers of another origin. Phones need no exception.
	IsSocketOriginAllowed func(origin string) bool
}

// App is a wired server that does not listen yet.
type App struct {
	Services *service.Services
	Router   *gin.Engine
	hub      *realtime.Hub
	logger   *slog.Logger
}

// New wires the use cases to their adapters.
func New(options Options) (*App, error) {
	hub := realtime.NewHub(options.Logger, options.IsSocketOriginAllowed)
	services := service.New(service.Dependencies{
		Settings:    buildSettings(options),
		Database:    options.Database,
		Events:      hub,
		Mailer:      options.Mailer,
		RateLimiter: ratelimit.NewMemory(options.Now),
		Now:         options.Now,
	})
	router, err := httpapi.NewRouter(services, options.Logger, options.Config.TrustedProxies, options.Middleware...)
	if err != nil {
		return nil, err
	}
	socketHandler, err := hub.NewHandler(services)
	if err != nil {
		return nil, fmt.Errorf("create Socket.IO handler: %w", err)
	}
	router.GET("/socket.io/", gin.WrapH(socketHandler))
	return &App{Services: services, Router: router, hub: hub, logger: options.Logger}, nil
}

// Listen opens port on all interfaces.
func Listen(ctx context.Context, port uint16) (net.Listener, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", fmt.Sprintf(":%d", port))
	if err != nil {
		return nil, fmt.Errorf("listen on PORT=%d: %w", port, err)
	}
	return listener, nil
}

// Serve handles connections until ctx ends. It then waits for the running requests and closes the sockets.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	defer a.hub.Close()
	server := &http.Server{
		Handler:           a.Router,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       requestTimeout,
		WriteTimeout:      requestTimeout,
		IdleTimeout:       idleTimeout,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	a.logger.InfoContext(ctx, "listening", "address", listener.Addr().String())

	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	return server.Shutdown(shutdownCtx)
}

func buildSettings(options Options) service.Settings {
	limits := options.Config.RateLimits
	return service.Settings{
		PublicURL:    options.Config.PublicURL,
		SecretKey:    options.Config.SecretKey,
		BcryptCost:   options.BcryptCost,
		WriteLimit:   model.RateLimit{Count: int(limits.WritesPerSecond), Period: time.Second, Burst: int(limits.WriteBurst)},
		AddressLimit: model.RateLimit{Count: int(limits.SignInsPerAddress), Period: signInLimitPeriod, Burst: int(limits.SignInsPerAddress)},
		IPLimit:      model.RateLimit{Count: int(limits.SignInsPerIP), Period: signInLimitPeriod, Burst: int(limits.SignInsPerIP)},
	}
}
