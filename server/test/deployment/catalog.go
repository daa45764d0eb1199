package deployment

import (
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/check/checktest"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store/storetest"
)

// CreateArtist inserts the artist of deliveries with its catalog, and publishes that on every platform.
func (d *Deployment) CreateArtist(accountID string, deliveries ...fakeplatform.Release) []model.Release {
	d.t.Helper()
	artist := storetest.CreateArtist(d.t, d.Store, accountID, deliveries[0].ArtistName)
	releases := lo.Map(deliveries, func(delivery fakeplatform.Release, _ int) model.Release {
		d.Platforms.Publish(delivery)
		return checktest.BuildRelease(artist.ID, delivery)
	})
	require.NoError(d.t, d.Store.CreateReleases(d.t.Context(), releases))
	return releases
}
