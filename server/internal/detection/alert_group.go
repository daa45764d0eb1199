package detection

import (
	"cmp"
	"regexp"
	"time"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/titlematch"
)

// takedownGroupingWindow covers the next hourly check and its confirmation, because
// one takedown request reaches the platforms at different times.
const takedownGroupingWindow = 90 * time.Minute

// YouTube can omit a suffix such as "(Deluxe)" from a release title.
var bracketedSuffixPattern = regexp.MustCompile(`( [(\[][^(\[]*[)\]])+$`)

// GetCauseKey returns the key that is equal for alerts that can share a group.
func GetCauseKey(alert model.Alert) string {
	var parts []string
	switch alert.Kind {
	case model.KindReleaseRemoved, model.KindMarketBlocked:
		return string(alert.Kind)
	case model.KindTrackUnplayable:
		parts = listFacts(alert.Evidence)
	case model.KindReleaseNoShow, model.KindMisfiledRelease:
		parts = []string{*alert.ReleaseID}
	case model.KindForeignRelease:
		// The title is the only field that all platforms expose.
		title := model.NormalizeText(alert.Evidence.FoundTitle)
		parts = []string{cmp.Or(titlematch.GetKey(bracketedSuffixPattern.ReplaceAllString(title, "")), alert.Subject)}
	case model.KindDetailsChanged:
		parts = append(listFacts(alert.Evidence), *alert.ReleaseID)
	case model.KindMoveMismatch:
		parts = []string{*alert.MoveID}
	}
	return string(alert.Kind) + ":" + hashKey(parts...)
}

// CanJoinGroup reports whether an alert with the group's cause key, raised at now, belongs in it.
func CanJoinGroup(group model.AlertGroup, now time.Time) bool {
	if group.State != model.AlertOpen {
		return false
	}
	isGroupedByTime := group.Kind == model.KindReleaseRemoved || group.Kind == model.KindMarketBlocked
	return !isGroupedByTime || now.Sub(group.DetectedAt) <= takedownGroupingWindow
}
