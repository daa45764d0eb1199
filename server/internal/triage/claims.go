package triage

import (
	"context"
	"fmt"
	"time"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

// claimForeignRelease applies claim to the alerts of selection's group that the user
// saw, and to those on platforms that are turned off.
func claimForeignRelease(ctx context.Context, tx *store.Store, selection store.AlertSelection, claim model.RecordingClaim, now time.Time) error {
	seen := store.AlertSelection{GroupID: selection.GroupID, Platforms: selection.Platforms, DetectedUntil: selection.DetectedUntil}
	if err := claimSelectedAlerts(ctx, tx, seen, claim, now); err != nil {
		return err
	}
	hidden := store.AlertSelection{GroupID: selection.GroupID, Platforms: lo.Without(model.AllPlatforms, selection.Platforms...)}
	return claimSelectedAlerts(ctx, tx, hidden, claim, now)
}

// claimSelectedAlerts remembers the recordings in the alerts' evidence and dismisses the alerts.
func claimSelectedAlerts(ctx context.Context, tx *store.Store, selection store.AlertSelection, claim model.RecordingClaim, now time.Time) error {
	alerts, err := tx.ListSelectedAlerts(ctx, selection)
	if err != nil {
		return err
	}

	var claimed []model.ClaimedRecording
	for _, alert := range alerts {
		if alert.Kind != model.KindForeignRelease {
			return fmt.Errorf("claim alert %s of kind %s: %w", alert.ID, alert.Kind, model.ErrInvalidState)
		}
		for _, recording := range listClaimableRecordings(alert.Evidence) {
			claimed = append(claimed, model.ClaimedRecording{
				ArtistID: alert.ArtistID, ISRC: recording.ISRC, Title: recording.Title, Claim: claim,
			})
		}
	}
	if err := tx.AddClaimedRecordings(ctx, claimed); err != nil {
		return err
	}
	_, err = tx.CloseSelectedAlerts(ctx, selection, model.AlertDismissed, now)
	return err
}

// listClaimableRecordings includes the release's title, which is all that Pandora shows.
func listClaimableRecordings(evidence model.Evidence) []model.Recording {
	return lo.Compact(append([]model.Recording{{Title: evidence.FoundTitle}}, evidence.Recordings...))
}
