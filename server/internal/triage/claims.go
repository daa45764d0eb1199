package triage

import (
	"context"
	"fmt"
	"time"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

// claimForeignRelease remembers the recordings in a group's evidence and dismisses
// its alerts, also on platforms that are turned off.
func claimForeignRelease(ctx context.Context, tx *store.Store, groupID string, claim model.RecordingClaim, now time.Time) error {
	selection := store.AlertSelection{GroupID: groupID, Platforms: model.AllPlatforms}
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
