package accounts_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/accounts"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store/storetest"
)

func TestCreateArtist_CollapsesWhitespaceInName(t *testing.T) {
	f := newFixture(t)

	artist, err := f.service.CreateArtist(t.Context(), f.accountID, "  Harbor \n Lanterns ")

	require.NoError(t, err)
	assert.Equal(t, "Harbor Lanterns", artist.Name)
}

func TestCreateArtist_RejectsUnusableName(t *testing.T) {
	f := newFixture(t)

	for _, name := range []string{"", " \t", strings.Repeat("a", 201), "a\x00b", "a\xffb"} {
		_, err := f.service.CreateArtist(t.Context(), f.accountID, name)

		assert.ErrorAs(t, err, new(*model.ValidationError), "%q", name)
	}
}

func TestUpdateArtist_StoresMarketAsISOCode(t *testing.T) {
	f := newFixture(t)
	artist := storetest.CreateArtist(t, f.database, f.accountID, "Harbor Lanterns")

	require.NoError(t, f.service.UpdateArtist(t.Context(), f.accountID, artist.ID, accounts.ArtistUpdate{Market: new(" uk ")}))

	assert.Equal(t, 1, storetest.CountRows(t, f.databaseURL, "artists WHERE market = 'GB'"))
}
