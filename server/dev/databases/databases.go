// Package databases creates and drops the databases of the dev entry and the tests.
// It needs a role with CREATEDB, and no superuser.
package databases

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// DefaultURL names only the database, so the host and the role come from the PG* variables.
const DefaultURL = "dbname=baton_dev"

const (
	maintenanceDatabase     = "postgres"
	sqlStateUnknownDatabase = "3D000"
)

// DeriveTemporary returns the configuration of a uniquely named database on the same server as base.
func DeriveTemporary(base *pgx.ConnConfig) *pgx.ConnConfig {
	derived := base.Copy()
	derived.Database = "baton_temporary_" + strings.ToLower(rand.Text())
	return derived
}

// Create creates the database that config names.
func Create(ctx context.Context, config *pgx.ConnConfig) error {
	return executeMaintenance(ctx, config, "CREATE DATABASE "+quoteName(config.Database))
}

// CreateIfMissing creates the database that config names, unless it exists.
func CreateIfMissing(ctx context.Context, config *pgx.ConnConfig) error {
	connection, err := pgx.ConnectConfig(ctx, config)
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && pgError.Code == sqlStateUnknownDatabase {
		return Create(ctx, config)
	}
	if err != nil {
		return describeConnectError(config, err)
	}
	return connection.Close(ctx)
}

// Drop drops the database that config names. Close its connections first.
func Drop(ctx context.Context, config *pgx.ConnConfig) error {
	return executeMaintenance(ctx, config, "DROP DATABASE "+quoteName(config.Database))
}

func executeMaintenance(ctx context.Context, config *pgx.ConnConfig, statement string) error {
	maintenance := config.Copy()
	maintenance.Database = maintenanceDatabase
	connection, err := pgx.ConnectConfig(ctx, maintenance)
	if err != nil {
		return describeConnectError(config, err)
	}
	if _, err = connection.Exec(ctx, statement); err != nil {
		err = fmt.Errorf("%s as role %q: %w", statement, config.User, err)
	}
	return errors.Join(err, connection.Close(ctx))
}

// describeConnectError returns one line; pgx reports each connection attempt on a line of its own.
func describeConnectError(config *pgx.ConnConfig, err error) error {
	lines := strings.Split(err.Error(), "\n")
	return fmt.Errorf("cannot connect to PostgreSQL at %s:%d as role %q; start it or set DATABASE_URL (%s)",
		config.Host, config.Port, config.User, strings.TrimSpace(lines[len(lines)-1]))
}

func quoteName(name string) string {
	return pgx.Identifier{name}.Sanitize()
}
