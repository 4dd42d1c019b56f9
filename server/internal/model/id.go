package model

import (
	"database/sql/driver"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
)

// NewID returns a UUIDv7. Successive ids increase, so rows that share a timestamp keep their order.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}

// CompareIDs orders ids as PostgreSQL and their text form do.
func CompareIDs(a, b uuid.UUID) int {
	return slices.Compare(a[:], b[:])
}

// IDList is a list of ids that maps to one PostgreSQL uuid[] value.
type IDList []uuid.UUID

// CollectIDs returns the result of getID for each item.
func CollectIDs[T any](items []T, getID func(T) uuid.UUID) IDList {
	ids := make(IDList, len(items))
	for index, item := range items {
		ids[index] = getID(item)
	}
	return ids
}

// Contains reports whether id is in the list.
func (l IDList) Contains(id uuid.UUID) bool {
	return slices.Contains(l, id)
}

// Exclude returns a copy of the list without excludedIDs.
func (l IDList) Exclude(excludedIDs ...uuid.UUID) IDList {
	return slices.DeleteFunc(slices.Clone(l), IDList(excludedIDs).Contains)
}

// Deduplicate returns a copy of the list with the first occurrence of each id.
func (l IDList) Deduplicate() IDList {
	isSeen := make(map[uuid.UUID]bool, len(l))
	uniqueIDs := make(IDList, 0, len(l))
	for _, id := range l {
		if !isSeen[id] {
			isSeen[id] = true
			uniqueIDs = append(uniqueIDs, id)
		}
	}
	return uniqueIDs
}

// Value implements driver.Valuer.
func (l IDList) Value() (driver.Value, error) {
	return "{" + strings.Join(uuid.UUIDs(l).Strings(), ",") + "}", nil
}

// Scan implements sql.Scanner.
func (l *IDList) Scan(source any) error {
	literal, ok := source.(string)
	if !ok {
		return fmt.Errorf("scan uuid[]: source must be a string: type=%T", source)
	}
	*l = nil
	for element := range strings.FieldsFuncSeq(literal, func(r rune) bool { return strings.ContainsRune("{,}", r) }) {
		id, err := uuid.Parse(element)
		if err != nil {
			return fmt.Errorf("scan uuid[]: %w", err)
		}
		*l = append(*l, id)
	}
	return nil
}
