package storetest

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

// BuildTakedownAlert returns an open, unread takedown with a new group ID.
func BuildTakedownAlert(release model.Release, platform model.PlatformCode, detectedAt time.Time) model.Alert {
	return model.Alert{
		ID:         model.NewID(),
		GroupID:    model.NewID(),
		ArtistID:   release.ArtistID,
		ReleaseID:  &release.ID,
		Type:       model.AlertTakedown,
		Kind:       model.KindReleaseRemoved,
		Platform:   platform,
		Subject:    release.ID,
		Severity:   model.SeverityHigh,
		State:      model.AlertOpen,
		IsCurrent:  true,
		DetectedAt: detectedAt,
	}
}

// CreateAlerts inserts alerts with a refreshed group for each of their group IDs.
func CreateAlerts(t testing.TB, database *store.Store, accountID string, alerts ...model.Alert) {
	t.Helper()
	groupsByID := lo.SliceToMap(alerts, func(alert model.Alert) (string, model.AlertGroup) {
		return alert.GroupID, model.AlertGroup{
			ID: alert.GroupID, AccountID: accountID, ArtistID: alert.ArtistID, Type: alert.Type, Kind: alert.Kind, LikelyCause: model.CauseNone,
		}
	})
	require.NoError(t, database.CreateRaisedAlerts(t.Context(), alerts, lo.Values(groupsByID)))
	require.NoError(t, database.RefreshAlertGroups(t.Context(), lo.Keys(groupsByID)))
}
