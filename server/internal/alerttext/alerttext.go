// Package alerttext words alerts for users. The API, the website, email and push
// all use it, so an alert reads the same everywhere. It performs no I/O.
package alerttext

import (
	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

// Text is the two lines of an alert's row.
type Text struct {
	Title   string
	Summary string
}

// DescribeAlert returns the text of an alert whose Release is loaded.
func DescribeAlert(alert model.Alert) Text {
	return DescribeGroup(SummarizeAlerts([]model.Alert{alert}))
}

// DescribeGroup returns the text of a group whose FirstAlert.Release is loaded.
func DescribeGroup(group model.AlertGroup) Text {
	if hasEnded(group) {
		return describeEndedGroup(group).markLeftToRight()
	}
	return describeCurrentGroup(group).markLeftToRight()
}

// SummarizeAlerts returns a group that holds only alerts, which share one stored
// group and have either all ended or all not ended.
func SummarizeAlerts(alerts []model.Alert) model.AlertGroup {
	first := lo.MaxBy(alerts, func(a, b model.Alert) bool { return len(a.Evidence.Recordings) > len(b.Evidence.Recordings) })
	releaseIDs := lo.UniqMap(alerts, func(alert model.Alert, _ int) string { return lo.FromPtr(alert.ReleaseID) })
	alertsByPlatform := lo.KeyBy(alerts, func(alert model.Alert) model.PlatformCode { return alert.Platform })
	return model.AlertGroup{
		ID:           first.GroupID,
		Type:         first.Type,
		Kind:         first.Kind,
		AlertCount:   len(alerts),
		ReleaseCount: len(lo.Compact(releaseIDs)),
		Platforms: lo.Filter(model.AllPlatforms, func(code model.PlatformCode, _ int) bool {
			return lo.HasKey(alertsByPlatform, code)
		}),
		FirstAlert: &first,
	}
}

// hasEnded relies on FirstAlert being an ended alert only when every alert has
// ended. Closing an alert does not end it: only a check can.
func hasEnded(group model.AlertGroup) bool {
	return group.FirstAlert.CauseEndedAt != nil
}

// DescribeLaunch returns the news that an upcoming release has arrived on every platform.
func DescribeLaunch(release model.Release) Text {
	return Text{
		Title:   CollapseWhitespace(release.Title) + " is live everywhere",
		Summary: "Found on every platform where we expected it",
	}.markLeftToRight()
}
