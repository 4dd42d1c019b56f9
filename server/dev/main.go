// Command dev is the development server. It needs only PostgreSQL, and passes stand-ins for the rest.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"

	"baton/server/dev/databases"
	"baton/server/dev/demo"
	"baton/server/dev/fakes"
	"baton/server/internal/app"
	"baton/server/internal/config"
	"baton/server/internal/filestore"
	"baton/server/internal/store"
)

// demoUsersPath is relative to the working directory, server/.
const demoUsersPath = "../dev/demo-users.json"

var (
	hasDemo             = flag.Bool("demo", true, "load the demo workspace into an empty database")
	isDatabaseTemporary = flag.Bool("temporary-database", false, "create a uniquely named database and file directory, and delete both at shutdown")
)

func main() {
	flag.Parse()
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, "baton dev server:", err)
		os.Exit(1)
	}
}

func runServer() (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	// A signal must neither leave half a demo workspace nor prevent dropping the database.
	setupCtx := context.WithoutCancel(ctx)

	settings, err := loadConfig()
	if err != nil {
		return err
	}
	connection, err := pgx.ParseConfig(settings.DatabaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if *isDatabaseTemporary {
		connection = databases.DeriveTemporary(connection)
		settings.FileDirectory = filepath.Join(os.TempDir(), connection.Database)
		defer func() { err = errors.Join(err, os.RemoveAll(settings.FileDirectory)) }()
	}
	if err := databases.CreateIfMissing(ctx, connection); err != nil {
		return err
	}
	if *isDatabaseTemporary {
		defer func() { err = errors.Join(err, databases.Drop(setupCtx, connection)) }()
	}
	database, err := store.Open(ctx, connection, int(settings.DatabaseMaxConnections))
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close()) }()

	// The mailer's logger ignores LOG_LEVEL, because links and codes are always needed.
	mailer := fakes.NewMailer(slog.New(slog.NewTextHandler(os.Stdout, nil)))
	options := buildOptions(settings, database, mailer)
	if options.Files, err = filestore.OpenDirectory(settings.FileDirectory); err != nil {
		return err
	}
	if *hasDemo {
		if err := demo.LoadOnce(setupCtx, options, demoUsersPath); err != nil {
			return fmt.Errorf("load demo workspace: %w", err)
		}
	}
	if settings.RedisURL != "" {
		if err := options.UseRedis(); err != nil {
			return err
		}
		defer func() { err = errors.Join(err, options.Redis.Close()) }()
	}
	server, err := app.New(options)
	if err != nil {
		return err
	}
	server.Router.GET("/dev/emails", requireLoopback, func(c *gin.Context) { c.JSON(http.StatusOK, mailer.ListEmails(c.Query("to"))) })
	listener, err := app.Listen(ctx, settings)
	if err != nil {
		return err
	}
	fmt.Printf("Baton dev server: %s, database %s\n", settings.PublicURL, connection.Database)
	return server.Serve(ctx, listener)
}

func buildOptions(settings config.Config, database *store.Database, mailer *fakes.Mailer) app.Options {
	return app.Options{
		Config:                settings,
		Database:              database,
		Mailer:                mailer,
		Jobs:                  &fakes.JobQueue{},
		Logger:                slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})),
		Now:                   time.Now,
		BcryptCost:            bcrypt.MinCost,
		Middleware:            []gin.HandlerFunc{allowPreviewOrigins()},
		IsSocketOriginAllowed: isPreviewOrigin,
	}
}
