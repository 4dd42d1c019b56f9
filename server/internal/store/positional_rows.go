package store

import "github.com/jackc/pgx/v5"

// rowsScanner is a query's destination that scans its rows itself.
type rowsScanner interface {
	scanRows(rows pgx.Rows) error
}

// positionalRows is a rowsScanner that does without GORM's reflection. It is for participants, of
// which most requests read up to 500 per conversation.
type positionalRows[Row any] struct {
	// listFields returns a pointer for each column, in the query's order.
	listFields func(*Row) []any
	rows       []Row
}

func (p *positionalRows[Row]) scanRows(rows pgx.Rows) error {
	var row Row
	_, err := pgx.ForEachRow(rows, p.listFields(&row), func() error {
		p.rows = append(p.rows, row)
		return nil
	})
	return err
}
