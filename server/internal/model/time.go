package model

import (
	"time"
	_ "time/tzdata" // Timezone validation must not depend on the host's zoneinfo files.
)

// TruncateTimestamp reduces instant to the precision of the API, whole milliseconds in UTC.
func TruncateTimestamp(instant time.Time) time.Time {
	return instant.UTC().Truncate(time.Millisecond)
}

// AdvanceTimestamp returns now, or one millisecond after previous if now is not later than previous.
func AdvanceTimestamp(previous, now time.Time) time.Time {
	if now.After(previous) {
		return now
	}
	return previous.Add(time.Millisecond)
}

// ValidateTimezone refuses a name that is not in the IANA timezone database.
func ValidateTimezone(field, name string) error {
	// LoadLocation also accepts "" and "Local".
	if _, err := time.LoadLocation(name); err != nil || name == "" || name == "Local" {
		return NewFieldError(CodeInvalidTimezone, field, "%s must be an IANA timezone name: value=%q", field, name)
	}
	return nil
}
