package model

import (
	"time"

	"github.com/google/uuid"
)

// Cursor holds the sort key of the last row of a page. Each list uses the fields that it sorts by.
type Cursor struct {
	Deadline *time.Time `json:"d,omitempty"`
	Time     time.Time  `json:"t,omitzero"`
	ID       uuid.UUID  `json:"i"`
}

// PageRequest selects up to Limit rows after a cursor, or from the start if After is nil.
type PageRequest struct {
	After *Cursor
	Limit int
}

// Page is one part of a list. NextCursor is nil on the last page.
type Page[T any] struct {
	Items      []T
	NextCursor *Cursor
}
