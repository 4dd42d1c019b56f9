package model

import "time"

// RateLimit describes a token bucket that holds Burst tokens and gains Count of them per Period.
type RateLimit struct {
	Count  int
	Period time.Duration
	Burst  int
}
