// Package app wires the server together. The production entry, the dev entry and the API tests
// differ only in the Options that they pass.
package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"baton/server/internal/config"
	"baton/server/internal/httpapi"
	"baton/server/internal/media"
	"baton/server/internal/model"
	"baton/server/internal/push"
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

// JobQueue is both ends of the queue for notification deliveries.
type JobQueue interface {
	service.JobQueue
	StartWorkers(deliver func(ctx context.Context, userID uuid.UUID)) (stop func(), err error)
}

// Options holds what an entry provides.
type Options struct {
	Config     config.Config
	Database   *store.Database
	Mailer     service.Mailer
	Jobs       JobQueue
	Files      service.FileStore
	Logger     *slog.Logger
	Now        func() time.Time
	BcryptCost int
	// Redis, if set, shares events and rate limits with other servers.
	Redis *redis.Client
	// PushGateway, if set, replaces delivery over this deployment's sockets.
	PushGateway service.PushGateway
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
	// relay is nil without Redis.
	relay   *realtime.Relay
	options Options
}

// New wires the use cases to their adapters.
func New(options Options) (*App, error) {
	hub := realtime.NewHub(options.Logger, options.IsSocketOriginAllowed)
	deps := service.Dependencies{
		Settings:    buildSettings(options),
		Database:    options.Database,
		Events:      hub,
		Mailer:      options.Mailer,
		Files:       options.Files,
		Media:       media.Inspector{},
		RateLimiter: ratelimit.NewMemory(options.Now),
		Push:        options.PushGateway,
		Jobs:        options.Jobs,
		Logger:      options.Logger,
		Now:         options.Now,
	}
	var relay *realtime.Relay
	if options.Redis != nil {
		relay = realtime.NewRelay(hub, options.Redis, options.Config.RedisPrefix+":events")
		deps.Events = relay
		limiter, err := ratelimit.NewRedis(options.Redis, options.Config.RedisPrefix+":", options.Logger)
		if err != nil {
			return nil, err
		}
		deps.RateLimiter = limiter
	}
	if deps.Push == nil {
		deps.Push = push.NewSocketGateway(options.Database, deps.Events)
	}
	services := service.New(deps)
	router, err := httpapi.NewRouter(services, options.Logger, options.Config.TrustedProxies, options.Middleware...)
	if err != nil {
		return nil, err
	}
	socketHandler, err := hub.NewHandler(services)
	if err != nil {
		return nil, fmt.Errorf("create Socket.IO handler: %w", err)
	}
	router.GET("/socket.io/", gin.WrapH(socketHandler))
	return &App{Services: services, Router: router, hub: hub, relay: relay, options: options}, nil
}

// Listen opens the configured port.
func Listen(ctx context.Context, settings config.Config) (net.Listener, error) {
	address := net.JoinHostPort(settings.ListenHost, strconv.Itoa(int(settings.Port)))
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return nil, fmt.Errorf("listen on LISTEN_HOST=%q PORT=%d: %w", settings.ListenHost, settings.Port, err)
	}
	return listener, nil
}

// Serve handles connections until ctx ends. It then waits for the running requests and closes the sockets.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	defer a.hub.Close()
	stopBackgroundWork, err := a.startBackgroundWork(ctx)
	if err != nil {
		return err
	}
	defer stopBackgroundWork()
	server := &http.Server{
		Handler:           a.Router,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       requestTimeout,
		WriteTimeout:      requestTimeout,
		IdleTimeout:       idleTimeout,
		ErrorLog:          slog.NewLogLogger(a.options.Logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	a.options.Logger.InfoContext(ctx, "listening", "address", listener.Addr().String())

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
