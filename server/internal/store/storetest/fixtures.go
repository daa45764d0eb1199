package storetest

import (
	"fmt"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

// lastSerialNumber makes generated UPCs and ISRCs unique.
var lastSerialNumber atomic.Int64

// CreateAccount inserts an account with an active plan.
func CreateAccount(t testing.TB, database *store.Store, email string) model.Account {
	t.Helper()
	account := model.NewAccount(email)
	account.PlanName = "Artist"
	account.PlanStatus = model.PlanActive
	require.NoError(t, database.CreateAccount(t.Context(), &account))
	return account
}

// CreateSession inserts a session that was last used now.
func CreateSession(t testing.TB, database *store.Store, accountID string) model.Session {
	t.Helper()
	session := model.Session{ID: model.NewID(), AccountID: accountID, LastUsedAt: time.Now()}
	require.NoError(t, database.CreateSession(t.Context(), &session))
	return session
}

// CreateArtist inserts an artist that is monitored on every platform.
func CreateArtist(t testing.TB, database *store.Store, accountID, name string) model.Artist {
	t.Helper()
	artist := model.NewArtist(accountID, name)
	require.NoError(t, database.CreateArtist(t.Context(), &artist))
	return artist
}

// CreateRelease inserts BuildRelease's result and returns it with its listings.
func CreateRelease(t testing.TB, database *store.Store, artistID, title string, trackCount int) model.Release {
	t.Helper()
	releases := []model.Release{BuildRelease(artistID, title, trackCount)}
	require.NoError(t, database.CreateReleases(t.Context(), releases))
	return releases[0]
}

// BuildRelease returns an album of 2024-03-15 with a unique UPC and unique ISRCs.
func BuildRelease(artistID, title string, trackCount int) model.Release {
	release := model.Release{
		ID:           model.NewID(),
		ArtistID:     artistID,
		Title:        title,
		Type:         model.ReleaseAlbum,
		UPC:          model.UPC(model.AppendCheckDigit(fmt.Sprintf("4%010d", lastSerialNumber.Add(1)))),
		OriginalDate: "2024-03-15",
	}
	for position := 1; position <= trackCount; position++ {
		release.Tracks = append(release.Tracks, model.Track{
			ID:        model.NewID(),
			ReleaseID: release.ID,
			Title:     fmt.Sprintf("%s, Part %d", title, position),
			ISRC:      model.ISRC(fmt.Sprintf("ZZTST%07d", lastSerialNumber.Add(1))),
			Position:  position,
		})
	}
	return release
}
