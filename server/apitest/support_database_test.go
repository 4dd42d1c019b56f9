package apitest

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"os"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"

	"baton/server/dev/databases"
)

// deleteAllRowsSQL empties every table but goose's. In one statement, no foreign key is violated.
const deleteAllRowsSQL = `DO $$ BEGIN EXECUTE (
	SELECT 'WITH ' || string_agg(format('%I AS (DELETE FROM %I)', 'deleted_' || tablename, tablename), ', ') || ' SELECT'
	FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'goose_db_version'
); END $$`

var testDatabases databasePool

func TestMain(m *testing.M) {
	if err := runWithDatabasePool(m); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runWithDatabasePool(m *testing.M) (err error) {
	ctx := context.Background()
	if testDatabases.base, err = pgx.ParseConfig(cmp.Or(os.Getenv("DATABASE_URL"), databases.DefaultURL)); err != nil {
		return err
	}
	testDatabases.base.RuntimeParams["synchronous_commit"] = "off"
	// Without PostgreSQL, this reports one error instead of one per test.
	first, err := testDatabases.acquireDatabase(ctx)
	if err != nil {
		return err
	}
	testDatabases.idle = append(testDatabases.idle, first)
	m.Run()
	for _, config := range testDatabases.idle {
		err = errors.Join(err, databases.Drop(ctx, config))
	}
	return err
}

// databasePool reuses databases, because creating and dropping one takes longer than most tests.
type databasePool struct {
	base *pgx.ConnConfig

	mutex sync.Mutex
	idle  []*pgx.ConnConfig
}

// acquireDatabase returns a database without rows that no other test uses.
func (p *databasePool) acquireDatabase(ctx context.Context) (*pgx.ConnConfig, error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if len(p.idle) == 0 {
		config := databases.DeriveTemporary(p.base)
		return config, databases.Create(ctx, config)
	}
	config := p.idle[0]
	p.idle = p.idle[1:]
	return config, nil
}

// releaseDatabase empties the database for the next test, or drops it if that fails.
func (p *databasePool) releaseDatabase(ctx context.Context, config *pgx.ConnConfig) error {
	if err := deleteAllRows(ctx, config); err != nil {
		return errors.Join(err, databases.Drop(ctx, config))
	}
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.idle = append(p.idle, config)
	return nil
}

func deleteAllRows(ctx context.Context, config *pgx.ConnConfig) error {
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, deleteAllRowsSQL)
	return errors.Join(err, connection.Close(ctx))
}
