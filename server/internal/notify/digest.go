package notify

import (
	"context"
	"slices"

	"github.com/samber/lo"

	"stillspin.app/server/internal/alerttext"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

// digest is the content of one check's notifications: problems by severity, then recoveries and launches.
type digest struct {
	Artist model.Artist
	Items  []digestItem
}

// digestItem is an alert group's change in one check, or a release's launch.
type digestItem struct {
	alerttext.Text
	IsProblem bool
	// Group summarizes Alerts, which are only this check's. Both are empty for a launch.
	Group  model.AlertGroup
	Alerts []model.Alert
	// Release is the first alert's, and nil for a foreign release.
	Release *model.Release
}

func loadDigest(ctx context.Context, tx *store.Store, entry model.OutboxEntry) (digest, error) {
	artist, err := tx.GetArtist(ctx, entry.AccountID, *entry.ArtistID)
	if err != nil {
		return digest{}, err
	}
	alerts, err := tx.ListNotifiableAlerts(ctx, artist.ID, *entry.CheckID)
	if err != nil {
		return digest{}, err
	}
	// "Live everywhere" already says that a late release has arrived.
	alerts = slices.DeleteFunc(alerts, func(alert model.Alert) bool {
		return alert.Kind == model.KindReleaseNoShow && slices.Contains(entry.LaunchedReleaseIDs, *alert.ReleaseID)
	})
	alertsByGroup := lo.GroupBy(alerts, func(alert model.Alert) string { return alert.GroupID })
	groups, err := tx.ListAlertGroupsByID(ctx, artist.ID, lo.Keys(alertsByGroup))
	if err != nil {
		return digest{}, err
	}
	launchedReleases, err := tx.ListLaunchedReleases(ctx, artist.ID, entry.LaunchedReleaseIDs)
	if err != nil {
		return digest{}, err
	}
	items := append(buildGroupItems(groups, alertsByGroup), lo.Map(launchedReleases, buildLaunchItem)...)
	return digest{Artist: artist, Items: items}, nil
}

func buildGroupItems(groups []model.AlertGroup, alertsByGroup map[string][]model.Alert) []digestItem {
	var problems, recoveries []digestItem
	for _, group := range groups {
		raisedAlerts, endedAlerts := lo.FilterReject(alertsByGroup[group.ID], func(alert model.Alert, _ int) bool {
			return alert.State == model.AlertOpen
		})
		if len(raisedAlerts) > 0 {
			problems = append(problems, buildGroupItem(group, raisedAlerts))
		}
		if len(endedAlerts) > 0 {
			recoveries = append(recoveries, buildGroupItem(group, endedAlerts))
		}
	}
	return append(problems, recoveries...)
}

func buildGroupItem(storedGroup model.AlertGroup, alerts []model.Alert) digestItem {
	group := alerttext.SummarizeAlerts(alerts)
	group.Severity = storedGroup.Severity
	group.LikelyCause = storedGroup.LikelyCause
	item := digestItem{
		Text:      alerttext.DescribeGroup(group),
		IsProblem: group.FirstAlert.State == model.AlertOpen,
		Group:     group,
		Alerts:    alerts,
		Release:   group.FirstAlert.Release,
	}
	// A partial return must not read as an all-clear.
	if !item.IsProblem && storedGroup.State == model.AlertOpen {
		item.Summary = "The alert is still open for " + alerttext.FormatCount(storedGroup.ReleaseCount, "release") +
			" on " + alerttext.FormatPlatforms(storedGroup.Platforms)
	}
	return item
}

func buildLaunchItem(release model.Release, _ int) digestItem {
	return digestItem{Text: alerttext.DescribeLaunch(release), Release: &release}
}

func (item digestItem) isLaunch() bool {
	return len(item.Alerts) == 0
}
