package openapi

import (
	"fmt"
	"time"
)

const (
	timestampLayout  = "2006-01-02T15:04:05.000Z"
	maxTimestampYear = 9999
)

// Timestamp serializes in UTC with exactly three fractional digits, so that timestamps sort as text.
type Timestamp time.Time

// MarshalText implements encoding.TextMarshaler.
func (t Timestamp) MarshalText() ([]byte, error) {
	return time.Time(t).UTC().AppendFormat(nil, timestampLayout), nil
}

// UnmarshalText implements encoding.TextUnmarshaler. It accepts any RFC 3339 timestamp whose year
// still has four digits in UTC.
func (t *Timestamp) UnmarshalText(text []byte) error {
	if err := (*time.Time)(t).UnmarshalText(text); err != nil {
		return err
	}
	if year := time.Time(*t).UTC().Year(); year < 0 || year > maxTimestampYear {
		return fmt.Errorf("timestamp year must be 0 to %d in UTC: year=%d", maxTimestampYear, year)
	}
	return nil
}
