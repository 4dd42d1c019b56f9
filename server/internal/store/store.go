package store

import (
	"cmp"
	"database/sql"
	"errors"
	"fmt"
	"maps"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"baton/server/internal/model"
)

// Store runs queries within one context and, usually, one transaction.
// A missing row is a not_found refusal, and a duplicate key an id_conflict refusal.
//
// In a transaction, plain inserts and updates are sent with the next statement or with the commit,
// which then returns their error.
type Store struct {
	db *gorm.DB
	// dryRun builds a statement without running it, for enqueueWrite and runQueries.
	dryRun   *gorm.DB
	pipeline *pipeline
}

// namedArgs holds the values of a statement's @name parameters.
type namedArgs = map[string]any

var (
	forShare = clause.Locking{Strength: clause.LockingStrengthShare}
	// forUpdate excludes other writers but, unlike FOR UPDATE, not foreign key checks.
	forUpdate = clause.Locking{Strength: "NO KEY UPDATE"}
)

// LimitLockWait makes the transaction fail if it waits for a lock for longer than timeout.
func (s *Store) LimitLockWait(timeout time.Duration) {
	s.pipeline.batch.Queue(fmt.Sprintf("SET LOCAL lock_timeout = %d", timeout.Milliseconds()))
}

// enqueueWrite queues a statement from dryRun. Outside a transaction, it runs at once.
func (s *Store) enqueueWrite(write *gorm.DB) error {
	if write.Error != nil {
		return write.Error
	}
	s.pipeline.batch.Queue(write.Statement.SQL.String(), write.Statement.Vars...)
	if _, isTransaction := s.pipeline.ConnPool.(*sql.Conn); isTransaction {
		return nil
	}
	return s.flush()
}

// runQueries runs queries from dryRun in order, as separate statements in one round trip.
func (s *Store) runQueries(queries ...*gorm.DB) error {
	for _, query := range queries {
		if query.Error != nil {
			return query.Error
		}
		s.pipeline.enqueueQuery(query)
	}
	err := s.flush()
	for _, query := range queries {
		err = cmp.Or(err, convertNotFound(query))
	}
	return err
}

func (s *Store) flush() error {
	return s.pipeline.flush(s.db.Statement.Context)
}

// insert writes a row or a slice of rows, without their associations.
func (s *Store) insert(rows any) error {
	return s.enqueueWrite(s.dryRun.Omit(clause.Associations).Create(rows))
}

// insertIfAbsent writes row unless its key exists, and reports whether it did.
func (s *Store) insertIfAbsent(row any) (bool, error) {
	result := s.db.Omit(clause.Associations).Clauses(clause.OnConflict{DoNothing: true}).Create(row)
	return result.RowsAffected > 0, result.Error
}

// update writes every column of row, zero values included. The caller holds the lock that guards it.
func (s *Store) update(row any) error {
	return s.enqueueWrite(s.dryRun.Model(row).Select("*").Omit(clause.Associations).UpdateColumns(row))
}

func takeRow[T any](query *gorm.DB) (T, error) {
	var row T
	err := convertNotFound(query.Take(&row))
	return row, err
}

func convertNotFound(result *gorm.DB) error {
	if errors.Is(result.Error, gorm.ErrRecordNotFound) {
		return newNotFoundError(result.Statement.Table)
	}
	return result.Error
}

func newNotFoundError(table string) error {
	return model.NewError(model.CodeNotFound, "resource does not exist: table=%s", table)
}

func findRows[T any](query *gorm.DB) ([]T, error) {
	var rows []T
	err := query.Find(&rows).Error
	return rows, err
}

func pluckIDs(query *gorm.DB, column string) (model.IDList, error) {
	var ids []uuid.UUID
	err := query.Pluck(column, &ids).Error
	return ids, err
}

func countRows(query *gorm.DB) (int, error) {
	var rowCount int64
	err := query.Count(&rowCount).Error
	return int(rowCount), err
}

// findLimited returns up to limit rows of an ordered query, and reports whether it has more.
func findLimited[T any](query *gorm.DB, limit int) ([]T, bool, error) {
	rows, err := findRows[T](query.Limit(limit + 1))
	return rows[:min(limit, len(rows))], len(rows) > limit, err
}

func findPage[T any](query *gorm.DB, limit int, getCursor func(T) model.Cursor) (model.Page[T], error) {
	rows, hasMore, err := findLimited[T](query, limit)
	page := model.Page[T]{Items: rows}
	if hasMore {
		page.NextCursor = new(getCursor(rows[len(rows)-1]))
	}
	return page, err
}

// orderNewestFirst sorts by timeColumn and idColumn descending, starting after the cursor.
func orderNewestFirst(query *gorm.DB, timeColumn, idColumn string, after *model.Cursor) *gorm.DB {
	if after != nil {
		query = query.Where(fmt.Sprintf("(%s, %s) < (?, ?)", timeColumn, idColumn), after.Time, after.ID)
	}
	return query.Order(timeColumn + " DESC, " + idColumn + " DESC")
}

// orderByID sorts by idColumn ascending, starting after the cursor.
func orderByID(query *gorm.DB, idColumn string, after *model.Cursor) *gorm.DB {
	if after != nil {
		query = query.Where(idColumn+" > ?", after.ID)
	}
	return query.Order(idColumn)
}

var likeEscaper = strings.NewReplacer(`\`, `\\`, "%", `\%`, "_", `\_`)

// matchWords keeps the rows in which the folded text of expression contains every word of searchQuery.
func matchWords(query *gorm.DB, expression, searchQuery string) *gorm.DB {
	for _, word := range model.SplitSearchWords(searchQuery) {
		query = query.Where(expression+" LIKE ?", "%"+likeEscaper.Replace(word)+"%")
	}
	return query
}

// selectFilterCounts selects one count per condition, in a column named after its filter.
func selectFilterCounts[Filter ~string](query *gorm.DB, conditions map[Filter]string) *gorm.DB {
	var columns []string
	for _, filter := range slices.Sorted(maps.Keys(conditions)) {
		columns = append(columns, fmt.Sprintf("count(*) FILTER (WHERE %s) AS %q", conditions[filter], filter))
	}
	return query.Select(strings.Join(columns, ", "))
}
