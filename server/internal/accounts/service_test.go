package accounts_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
)

func TestUpdatePrefs_PublishesPrefsTopic(t *testing.T) {
	f := newFixture(t)

	_, err := f.service.UpdatePrefs(t.Context(), f.accountID, model.PrefsUpdate{EmailAlerts: new(false)})

	require.NoError(t, err)
	f.events.WaitForEvent(t, f.accountID, model.Event{Topic: model.TopicPrefs})
}
