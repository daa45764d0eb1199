package model

import "time"

// ClampClientTime limits a time from a device's clock to the range from the Unix epoch to now.
func ClampClientTime(clientTime, now time.Time) time.Time {
	return time.UnixMicro(min(max(clientTime.UnixMicro(), 0), now.UnixMicro())).UTC()
}
