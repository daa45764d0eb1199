package check

import (
	"context"
	"slices"
	"time"

	"github.com/samber/lo"

	"stillspin.app/server/internal/detection"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

const noAnswerMessage = "No platform could be checked. Nothing was changed."

// finishCompletedCheck finishes the check if all its platforms have an outcome, and reports whether it did.
// The artist's lock makes exactly one transaction see the last outcome.
func finishCompletedCheck(ctx context.Context, tx *store.Store, artist model.Artist, checkID string, now time.Time) (bool, error) {
	check, err := tx.GetCheck(ctx, artist.AccountID, checkID)
	isWaiting := slices.ContainsFunc(check.Platforms, func(part model.CheckPlatform) bool { return part.FinishedAt == nil })
	if err != nil || isWaiting || check.FinishedAt != nil {
		return false, err
	}
	if err := recordCheckResult(ctx, tx, artist, check, now); err != nil {
		return false, err
	}
	launchedReleaseIDs, err := applyCrossPlatformRules(ctx, tx, artist, check.ID, now)
	if err != nil {
		return false, err
	}
	return true, tx.EnqueueCheckNotification(ctx, artist.AccountID, artist.ID, check.ID, launchedReleaseIDs, now)
}

// recordCheckResult counts a check that skipped all its platforms neither as failed nor as the artist's last check.
func recordCheckResult(ctx context.Context, tx *store.Store, artist model.Artist, check model.Check, now time.Time) error {
	hasAnswer := slices.ContainsFunc(check.Platforms, model.CheckPlatform.HasAnswer)
	hasFailed := !hasAnswer && hasFailedPlatform(check.Platforms)
	check.State, check.FinishedAt = model.CheckDone, &now
	if hasFailed {
		check.State, check.Error = model.CheckFailed, noAnswerMessage
	}
	if check.IsFull() && (hasAnswer || hasFailed) {
		artist.LastCheckAt, artist.HasCheckFailed = &now, hasFailed
		if err := tx.UpdateArtistSchedule(ctx, artist); err != nil {
			return err
		}
	}
	return tx.UpdateCheckResult(ctx, check)
}

// hasFailedPlatform counts an unconfigured platform only when the check has no other.
func hasFailedPlatform(parts []model.CheckPlatform) bool {
	configuredParts := lo.Reject(parts, func(part model.CheckPlatform, _ int) bool { return part.UnknownReason == model.ReasonNotConfigured })
	hasFailed := func(part model.CheckPlatform) bool { return part.State == model.CheckFailed }
	return len(configuredParts) == 0 || slices.ContainsFunc(configuredParts, hasFailed)
}

// applyCrossPlatformRules runs the rules that compare platforms. It reads the whole
// catalog only for an artist with an open takedown or a launching release.
func applyCrossPlatformRules(
	ctx context.Context, tx *store.Store, artist model.Artist, checkID string, now time.Time,
) (launchedReleaseIDs []string, err error) {
	openGroups, err := tx.ListOpenAlertGroups(ctx, artist.ID)
	if err != nil {
		return nil, err
	}
	removalGroups := lo.Filter(openGroups, func(group model.AlertGroup, _ int) bool { return group.Kind == model.KindReleaseRemoved })
	isLaunching, err := tx.HasLaunchingRelease(ctx, artist.ID, now)
	if err != nil || (!isLaunching && len(removalGroups) == 0) {
		return nil, err
	}

	releases, err := tx.ListReleasesWithListings(ctx, artist.ID)
	if err != nil {
		return nil, err
	}
	alerts, err := tx.ListCurrentAlerts(ctx, artist.ID, artist.MonitoredPlatforms...)
	if err != nil {
		return nil, err
	}
	for _, group := range removalGroups {
		if cause := detection.GetLikelyCause(artist, releases, listGroupReleaseIDs(alerts, group.ID)); cause != group.LikelyCause {
			if err := tx.UpdateLikelyCause(ctx, group.ID, cause); err != nil {
				return nil, err
			}
		}
	}
	launches := detection.EvaluateLaunches(artist, releases, alerts, checkID, now)
	if err := tx.MarkReleasesLaunched(ctx, launches.LaunchedReleaseIDs); err != nil {
		return nil, err
	}
	return launches.LaunchedReleaseIDs, writeAlertChanges(ctx, tx, artist, launches.Alerts, now)
}

func listGroupReleaseIDs(alerts []model.Alert, groupID string) []string {
	return lo.FilterMap(alerts, func(alert model.Alert, _ int) (string, bool) {
		return lo.FromPtr(alert.ReleaseID), alert.GroupID == groupID
	})
}
