package openapi

import "time"

const timestampLayout = "2006-01-02T15:04:05.000Z"

// Timestamp serializes in UTC with exactly three fractional digits, so that timestamps sort as text.
type Timestamp time.Time

// MarshalText implements encoding.TextMarshaler.
func (t Timestamp) MarshalText() ([]byte, error) {
	return time.Time(t).UTC().AppendFormat(nil, timestampLayout), nil
}

// UnmarshalText implements encoding.TextUnmarshaler. It accepts any RFC 3339 timestamp.
func (t *Timestamp) UnmarshalText(text []byte) error {
	return (*time.Time)(t).UnmarshalText(text)
}
