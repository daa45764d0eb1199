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

// AcceptDetailChanges advances the baselines of the detail changes among closedAlerts, which
// the user has just closed. The caller holds the artist's lock and refreshes the alert groups.
func AcceptDetailChanges(ctx context.Context, tx *store.Store, closedAlerts []model.Alert) error {
	var listings []model.Listing
	var alerts []model.Alert
	for _, alert := range closedAlerts {
		if alert.Type != model.AlertDetailChange {
			continue
		}
		listing, err := tx.GetListing(ctx, *alert.ReleaseID, alert.Platform)
		if err != nil {
			return err
		}
		listing, alert = detection.AcceptDetailChange(listing, alert)
		listings, alerts = append(listings, listing), append(alerts, alert)
	}
	if err := tx.UpdateListings(ctx, listings); err != nil {
		return err
	}
	return tx.UpdateAlerts(ctx, alerts)
}

func writeAlertChanges(ctx context.Context, tx *store.Store, artist model.Artist, changes detection.AlertChanges, now time.Time) error {
	if err := tx.UpdateAlerts(ctx, changes.Updated); err != nil {
		return err
	}
	if err := createAlerts(ctx, tx, artist, changes.Raised, now); err != nil {
		return err
	}
	groupIDs := lo.UniqMap(slices.Concat(changes.Updated, changes.Raised), func(alert model.Alert, _ int) string { return alert.GroupID })
	return tx.RefreshAlertGroups(ctx, groupIDs)
}

// createAlerts sets the ID and the group of each of alerts, and inserts them.
func createAlerts(ctx context.Context, tx *store.Store, artist model.Artist, alerts []model.Alert, now time.Time) error {
	if len(alerts) == 0 {
		return nil
	}
	openGroups, err := tx.ListOpenAlertGroups(ctx, artist.ID)
	if err != nil {
		return err
	}
	groupIDsByCause := map[string]string{}
	for _, group := range openGroups {
		if detection.CanJoinGroup(group, now) {
			groupIDsByCause[group.CauseKey] = group.ID
		}
	}
	var newGroups []model.AlertGroup
	for index, alert := range alerts {
		causeKey := detection.GetCauseKey(alert)
		if !lo.HasKey(groupIDsByCause, causeKey) {
			groupIDsByCause[causeKey] = model.NewID()
			newGroups = append(newGroups, model.AlertGroup{
				ID:          groupIDsByCause[causeKey],
				AccountID:   artist.AccountID,
				ArtistID:    artist.ID,
				CauseKey:    causeKey,
				Type:        alert.Type,
				Kind:        alert.Kind,
				LikelyCause: model.CauseNone,
			})
		}
		alerts[index].ID, alerts[index].GroupID = model.NewID(), groupIDsByCause[causeKey]
	}
	return tx.CreateRaisedAlerts(ctx, alerts, newGroups)
}
