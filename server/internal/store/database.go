// Package store holds every query, one file per entity. It applies no authorization.
package store

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"baton/server/migrations"
)

const connectionIdleTimeout = time.Minute

// Database is the connection pool. Queries run on a Store that it provides.
type Database struct {
	pool *sql.DB
	db   *gorm.DB
}

// Open connects to PostgreSQL and applies the pending migrations.
func Open(ctx context.Context, config *pgx.ConnConfig, maxConnections int) (*Database, error) {
	pool := stdlib.OpenDB(*config, stdlib.OptionAfterConnect(configurePlanner))
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(connectionIdleTimeout)
	if err := applyMigrations(ctx, pool); err != nil {
		return nil, errors.Join(fmt.Errorf("migrate database %q: %w", config.Database, err), pool.Close())
	}
	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints parameter values, which include message text. Callers log the errors.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		TranslateError:         true,
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("open database %q: %w", config.Database, err), pool.Close())
	}
	return &Database{pool: pool, db: db}, nil
}

// configurePlanner replaces the default cost, which assumes a rotating disk. With that default,
// PostgreSQL scans a whole workspace's tasks rather than look up one user's by index.
func configurePlanner(ctx context.Context, connection *pgx.Conn) error {
	_, err := connection.Exec(ctx, "SET random_page_cost = 1.1")
	return err
}

func applyMigrations(ctx context.Context, pool *sql.DB) error {
	// The lock lets several servers start at once.
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return err
}

// Close closes every connection.
func (d *Database) Close() error {
	return d.pool.Close()
}

// Ping reports whether PostgreSQL answers.
func (d *Database) Ping(ctx context.Context) error {
	return d.pool.PingContext(ctx)
}

// WithContext returns a Store on which each statement is its own transaction.
func (d *Database) WithContext(ctx context.Context) *Store {
	return &Store{db: d.db.WithContext(ctx)}
}

// RunTransaction calls run in a READ COMMITTED transaction, and commits unless run fails.
func (d *Database) RunTransaction(ctx context.Context, run func(*Store) error) error {
	return d.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return run(&Store{db: tx}) })
}

// RunSnapshot calls run in a read-only transaction whose statements all see the same snapshot.
func (d *Database) RunSnapshot(ctx context.Context, run func(*Store) error) error {
	options := &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true}
	return d.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return run(&Store{db: tx}) }, options)
}
