package store

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/gorm"
	"gorm.io/gorm/callbacks"

	"baton/server/internal/model"
)

const sqlStateUniqueViolation = "23505"

// pipeline is the connection through which GORM runs a Store's statements. It holds back those
// whose result is not needed yet, and sends them with the next one in a single round trip.
// PostgreSQL still runs them one by one, in order, each with the snapshot it would have had alone.
type pipeline struct {
	// ConnPool is the *sql.Conn of a transaction, and otherwise the *sql.DB.
	gorm.ConnPool
	batch pgx.Batch
	// err is the first failure. It aborted the transaction, so every later flush returns it.
	err error
}

func (p *pipeline) enqueueQuery(query *gorm.DB) {
	p.batch.Queue(query.Statement.SQL.String(), query.Statement.Vars...).Query(func(rows pgx.Rows) error {
		// pgx panics if GORM reads the columns of a query that has failed or was canceled.
		if err := rows.Err(); err != nil {
			return err
		}
		if scanner, ok := query.Statement.Dest.(rowsScanner); ok {
			return scanner.scanRows(rows)
		}
		gorm.Scan(gormRows{rows}, query, 0)
		if errors.Is(query.Error, gorm.ErrRecordNotFound) {
			return nil
		}
		return query.Error
	})
}

// flush runs the queued statements. PostgreSQL skips those after a failed one.
func (p *pipeline) flush(ctx context.Context) error {
	if p.err == nil && p.batch.Len() > 0 {
		p.err = convertUniqueViolation(p.sendBatch(ctx))
	}
	p.batch = pgx.Batch{}
	return p.err
}

func (p *pipeline) sendBatch(ctx context.Context) (err error) {
	connection, isTransaction := p.ConnPool.(*sql.Conn)
	if !isTransaction {
		if connection, err = p.ConnPool.(*sql.DB).Conn(ctx); err != nil {
			return err
		}
		defer func() { err = errors.Join(err, connection.Close()) }()
	}
	return connection.Raw(func(driverConnection any) error {
		return driverConnection.(*stdlib.Conn).Conn().SendBatch(ctx, &p.batch).Close()
	})
}

// ExecContext implements gorm.ConnPool.
func (p *pipeline) ExecContext(ctx context.Context, statement string, args ...any) (sql.Result, error) {
	var rowCount int64
	p.batch.Queue(statement, args...).Exec(func(tag pgconn.CommandTag) error {
		rowCount = tag.RowsAffected()
		return nil
	})
	err := p.flush(ctx)
	return driver.RowsAffected(rowCount), err
}

// QueryContext implements gorm.ConnPool for Scan and Rows, which take a round trip of their own.
func (p *pipeline) QueryContext(ctx context.Context, statement string, args ...any) (*sql.Rows, error) {
	if err := p.flush(ctx); err != nil {
		return nil, err
	}
	return p.ConnPool.QueryContext(ctx, statement, args...)
}

// QueryRowContext implements gorm.ConnPool. A sql.Row cannot hold flush's error, so the commit reports it.
func (p *pipeline) QueryRowContext(ctx context.Context, statement string, args ...any) *sql.Row {
	p.err = p.flush(ctx)
	return p.ConnPool.QueryRowContext(ctx, statement, args...)
}

// runQuery replaces the GORM callback behind Find, Take, Pluck, Count and Preload.
func runQuery(query *gorm.DB) {
	if query.Error == nil {
		callbacks.BuildQuerySQL(query)
	}
	if query.Error != nil || query.DryRun {
		return
	}
	p := query.Statement.ConnPool.(*pipeline)
	p.enqueueQuery(query)
	if err := p.flush(query.Statement.Context); err != nil {
		query.Error = err
	}
}

func convertUniqueViolation(err error) error {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	switch {
	case !ok || pgError.Code != sqlStateUniqueViolation:
		return err
	case pgError.TableName == "processed_commands":
		return ErrDuplicateCommand
	default:
		return model.NewError(model.CodeIDConflict, "id is already in use: table=%s", pgError.TableName)
	}
}

// gormRows adapts a pgx result to gorm.Rows.
type gormRows struct {
	pgx.Rows
}

func (r gormRows) Columns() ([]string, error) {
	names := make([]string, len(r.FieldDescriptions()))
	for index, field := range r.FieldDescriptions() {
		names[index] = field.Name
	}
	return names, nil
}

// ColumnTypes is only a hint for scanning into a map.
func (gormRows) ColumnTypes() ([]*sql.ColumnType, error) {
	return nil, errors.ErrUnsupported
}

func (r gormRows) Close() error {
	r.Rows.Close()
	return r.Err()
}
