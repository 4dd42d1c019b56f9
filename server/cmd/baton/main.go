// Command baton is the production server. It is configured by environment variables.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"runtime"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5"

	"baton/server/internal/app"
	"baton/server/internal/config"
	"baton/server/internal/filestore"
	"baton/server/internal/mail"
	"baton/server/internal/store"
)

const bcryptCost = 12

// minimumHeapBytes is reserved but never touched, so it occupies no memory. The collector runs when
// the heap doubles, which for this server's few megabytes would be dozens of times per second.
const minimumHeapBytes = 64 << 20

func main() {
	defer runtime.KeepAlive(make([]byte, minimumHeapBytes))
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, "baton:", err)
		os.Exit(1)
	}
}

func runServer() (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	environment := env.ToMap(os.Environ())
	settings, settingsErr := config.Load(environment)
	smtp, smtpErr := config.LoadSMTP(environment)
	if err := errors.Join(settingsErr, smtpErr); err != nil {
		return err
	}
	mailer, err := mail.NewSMTPMailer(smtp)
	if err != nil {
		return err
	}
	files, err := filestore.OpenDirectory(settings.FileDirectory)
	if err != nil {
		return err
	}
	connection, err := pgx.ParseConfig(settings.DatabaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	database, err := store.Open(ctx, connection, int(settings.DatabaseMaxConnections))
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close()) }()

	options := app.Options{
		Config:     settings,
		Database:   database,
		Mailer:     mailer,
		Files:      files,
		Logger:     slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel})),
		Now:        time.Now,
		BcryptCost: bcryptCost,
	}
	if err := options.UseRedis(); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, options.Redis.Close()) }()
	server, err := app.New(options)
	if err != nil {
		return err
	}
	listener, err := app.Listen(ctx, settings)
	if err != nil {
		return err
	}
	return server.Serve(ctx, listener)
}
