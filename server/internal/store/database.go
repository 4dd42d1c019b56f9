// Package store holds every query, one file per entity. It applies no authorization.
package store

import (
	"cmp"
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	lru "github.com/hashicorp/golang-lru/v2"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"baton/server/internal/batch"
	"baton/server/internal/model"
	"baton/server/migrations"
)

const (
	connectionIdleTimeout = time.Minute
	maxRecentSessions     = 10_000
	maxSessionLookups     = 1000
	sessionLookupTimeout  = 15 * time.Second
	rollbackTimeout       = 5 * time.Second
)

// Database is the connection pool. Queries run on a Store that it provides.
type Database struct {
	pool           *sql.DB
	db             *gorm.DB
	sessionLookups *batch.Batcher[string, []model.Session]
	recentSessions *lru.Cache[string, model.Session]
}

// Open connects to PostgreSQL and applies the pending migrations.
func Open(ctx context.Context, config *pgx.ConnConfig, maxConnections int) (*Database, error) {
	recentSessions, err := lru.New[string, model.Session](maxRecentSessions)
	if err != nil {
		return nil, err
	}
	pool := stdlib.OpenDB(*config, stdlib.OptionAfterConnect(configureConnection))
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
	})
	if err == nil {
		err = db.Callback().Query().Replace("gorm:query", runQuery)
	}
	if err != nil {
		return nil, errors.Join(fmt.Errorf("open database %q: %w", config.Database, err), pool.Close())
	}
	database := &Database{pool: pool, db: db, recentSessions: recentSessions}
	database.sessionLookups = batch.New(maxSessionLookups, sessionLookupTimeout, database.listSessionsByTokenHash)
	return database, nil
}

func configureConnection(ctx context.Context, connection *pgx.Conn) error {
	// uuid.UUID and model.IDList convert themselves to and from text, so the binary format adds a conversion.
	for _, oid := range []uint32{pgtype.UUIDOID, pgtype.UUIDArrayOID} {
		standard, _ := connection.TypeMap().TypeForOID(oid)
		connection.TypeMap().RegisterType(&pgtype.Type{Name: standard.Name, OID: oid, Codec: &pgtype.TextFormatOnlyCodec{Codec: pgtype.TextCodec{}}})
	}
	// The default page cost assumes a rotating disk, with which PostgreSQL scans a whole workspace's
	// tasks rather than look up one user's by index. JIT compilation takes longer than any query here.
	_, err := connection.Exec(ctx, "SET random_page_cost = 1.1; SET jit = off")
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
	return d.newStore(ctx, d.pool)
}

// RunTransaction calls run in a READ COMMITTED transaction, and commits unless run fails.
func (d *Database) RunTransaction(ctx context.Context, run func(*Store) error) error {
	return d.runTransaction(ctx, "BEGIN ISOLATION LEVEL READ COMMITTED", run)
}

// RunSnapshot calls run in a read-only transaction whose statements all see the same snapshot.
func (d *Database) RunSnapshot(ctx context.Context, run func(*Store) error) error {
	return d.runTransaction(ctx, "BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY", run)
}

func (d *Database) runTransaction(ctx context.Context, beginStatement string, run func(*Store) error) (err error) {
	connection, err := d.pool.Conn(ctx)
	if err != nil {
		return err
	}
	isCommitted := false
	defer func() {
		if !isCommitted {
			err = errors.Join(err, rollBack(ctx, connection))
		}
		err = errors.Join(err, connection.Close())
	}()

	store := d.newStore(ctx, connection)
	store.pipeline.batch.Queue(beginStatement)
	if err = run(store); err == nil {
		store.pipeline.batch.Queue("COMMIT")
	}
	// A queued statement came before whatever run refused, so its failure takes precedence.
	err = cmp.Or(store.flush(), err)
	isCommitted = err == nil
	return err
}

func rollBack(ctx context.Context, connection *sql.Conn) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), rollbackTimeout)
	defer cancel()
	_, err := connection.ExecContext(ctx, "ROLLBACK")
	return err
}

func (d *Database) newStore(ctx context.Context, connection gorm.ConnPool) *Store {
	store := &Store{db: d.db.Session(&gorm.Session{Context: ctx, NewDB: true}), pipeline: &pipeline{ConnPool: connection}}
	store.db.Statement.ConnPool = store.pipeline
	store.dryRun = store.db.Session(&gorm.Session{DryRun: true, NewDB: true})
	return store
}
