package seed

import (
	"sync/atomic"
	"time"
)

const day = 24 * time.Hour

// Clock is the real time, except while Run sets it back.
type Clock struct {
	ageNanoseconds atomic.Int64
}

// Now returns the clock's time.
func (clock *Clock) Now() time.Time {
	return time.Now().Add(-time.Duration(clock.ageNanoseconds.Load()))
}

func (clock *Clock) setAge(age time.Duration) {
	clock.ageNanoseconds.Store(int64(age))
}
