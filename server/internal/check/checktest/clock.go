package checktest

import (
	"sync/atomic"
	"time"
)

// Clock is a simulated clock that stands still between calls of Advance.
type Clock struct {
	start   time.Time
	elapsed atomic.Int64
}

// NewClock starts at the real time, which the platform adapters use for release dates.
func NewClock() *Clock {
	return &Clock{start: time.Now().UTC().Truncate(time.Second)}
}

// Now returns the simulated time.
func (clock *Clock) Now() time.Time {
	return clock.start.Add(time.Duration(clock.elapsed.Load()))
}

// Advance moves the clock forward.
func (clock *Clock) Advance(duration time.Duration) {
	clock.elapsed.Add(int64(duration))
}
