package openapi

import (
	"cmp"
	"encoding/base64"
	"encoding/json"

	"baton/server/internal/model"
)

const defaultLimit = 50

var errInvalidCursor = model.NewFieldError(model.CodeInvalidRequest, "cursor", "cursor must be the nextCursor of a previous page")

// GetLimit returns the requested page size, or the contract's default.
func GetLimit(limit *Limit) int {
	return cmp.Or(GetValue(limit), defaultLimit)
}

// ParsePageRequest decodes the cursor and limit parameters.
func ParsePageRequest(cursor *Cursor, limit *Limit) (model.PageRequest, error) {
	page := model.PageRequest{Limit: GetLimit(limit)}
	if cursor == nil {
		return page, nil
	}
	content, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil || json.Unmarshal(content, &page.After) != nil {
		return page, errInvalidCursor
	}
	return page, nil
}

func encodeCursor(cursor *model.Cursor) *string {
	if cursor == nil {
		return nil
	}
	content, err := json.Marshal(cursor)
	if err != nil {
		panic(err) // Unreachable: every stored timestamp has a four-digit year.
	}
	return new(base64.RawURLEncoding.EncodeToString(content))
}
