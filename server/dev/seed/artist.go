package seed

import (
	"context"
	"time"

	"github.com/samber/lo"
	"golang.org/x/sync/errgroup"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/dev/fakeplatform/catalog"
	"stillspin.app/server/internal/check"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

func (seeder seeder) seedArtist(ctx context.Context, accountID string, spec artistSpec) error {
	artist := model.NewArtist(accountID, spec.name)
	artist.DistributorID = &spec.distributorID
	if err := seeder.app.Store.CreateArtist(ctx, &artist); err != nil {
		return err
	}
	releases, err := seeder.createReleases(ctx, artist, spec)
	if err != nil {
		return err
	}
	if err := seeder.setProfiles(ctx, artist); err != nil {
		return err
	}
	releasesByTitle := lo.KeyBy(releases, func(release model.Release) string { return release.Title })
	artistHistory := &history{seeder: seeder, ctx: ctx, artist: artist, releasesByTitle: releasesByTitle}
	spec.playHistory(artistHistory)
	return artistHistory.err
}

func (seeder seeder) createReleases(ctx context.Context, artist model.Artist, spec artistSpec) ([]model.Release, error) {
	releases := make([]model.Release, len(spec.releases))
	var coverCopies errgroup.Group
	for index, delivery := range spec.buildDeliveries() {
		seeder.platforms.Publish(delivery)
		album, _ := seeder.platforms.GetCatalog(model.PlatformSpotify).GetPublishedAlbum(delivery.UPC)
		releases[index] = buildRelease(artist.ID, album)
		if spec.releases[index].date == upcomingDate {
			releases[index].OriginalDate = model.NewReleaseDate(time.Now().Add(upcomingLeadTime))
			releases[index].IsAwaitingLaunch = true
		}
		coverCopies.Go(func() (err error) {
			releases[index].CoverKey, err = seeder.app.Covers.CopyCover(ctx, artist.AccountID, delivery.CoverURL)
			return err
		})
	}
	if err := coverCopies.Wait(); err != nil {
		return nil, err
	}
	return releases, seeder.app.Store.CreateReleases(ctx, releases)
}

func buildRelease(artistID string, album catalog.Album) model.Release {
	return model.Release{
		ID:           model.NewID(),
		ArtistID:     artistID,
		Title:        album.Title,
		Type:         album.Type,
		UPC:          album.UPC,
		OriginalDate: album.Date,
		Tracks: lo.Map(album.Tracks, func(track catalog.Track, index int) model.Track {
			return model.Track{ID: model.NewID(), Title: track.Title, ISRC: track.ISRC, Position: index + 1}
		}),
	}
}

// setProfiles does what pasting each profile link on the website does.
func (seeder seeder) setProfiles(ctx context.Context, artist model.Artist) error {
	return seeder.app.Store.RunInTransaction(ctx, func(tx *store.Store) error {
		for code, client := range seeder.app.Clients {
			profile, err := client.GetProfile(ctx, artist.Market, getProfileLinkID(seeder.platforms, code, artist.Name))
			if err != nil {
				return err
			}
			if err := check.SetProfiles(ctx, tx, artist.ID, code, []model.Profile{profile}, time.Now()); err != nil {
				return err
			}
		}
		return nil
	})
}

func getProfileLinkID(platforms *fakeplatform.Platforms, code model.PlatformCode, artistName string) string {
	profile := platforms.GetCatalog(code).EnsureProfile(artistName)
	if code == model.PlatformSoundCloud {
		return profile.Slug
	}
	return profile.ID
}
