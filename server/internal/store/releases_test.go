package store_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store/storetest"
)

func TestCreateReleases_AddsUncheckedListingPerPlatform(t *testing.T) {
	database := storetest.NewStore(t)
	account := storetest.CreateAccount(t, database, "owner@example.test")
	artist := storetest.CreateArtist(t, database, account.ID, "Harbor Lanterns")

	created := storetest.CreateRelease(t, database, artist.ID, "Undertow", 2)

	release, err := database.GetRelease(t.Context(), account.ID, created.ID)
	require.NoError(t, err)
	require.Len(t, release.Listings, 8)
	assert.Equal(t, model.ReasonNotCheckedYet, release.Listings[0].UnknownReason)
}
