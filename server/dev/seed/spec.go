package seed

import (
	"cmp"
	"fmt"
	"time"

	"github.com/samber/lo"

	"stillspin.app/server/dev/coverart"
	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/model"
)

// upcomingDate marks a release whose date is upcomingLeadTime after seeding.
const (
	upcomingDate     model.ReleaseDate = ""
	upcomingLeadTime                   = 14 * day
)

// The lengths of these lists are coprime, so an artist's first 437 track titles are distinct.
var (
	titleAdjectives = []string{
		"Quiet", "Borrowed", "Northern", "Amber", "Restless", "Small", "Electric", "Faded", "Sunday", "Hollow",
		"Golden", "Distant", "Crooked", "Last", "Silver", "Winter", "Patient", "Blue", "Open",
	}
	titleNouns = []string{
		"Signal", "Ferry", "Window", "Weather", "Postcard", "Avenue", "Lighthouse", "Garden", "Engine", "Promise", "Staircase", "River",
		"Telephone", "Parade", "Compass", "Kitchen", "Satellite", "Harvest", "Letter", "Balcony", "Echo", "Island", "Cinema",
	}
)

type artistSpec struct {
	// number makes the artist's UPCs and ISRCs unique, and the same in every seed.
	number        int
	name          string
	distributorID string
	releases      []releaseSpec
	playHistory   func(*history)
}

type releaseSpec struct {
	title        string
	date         model.ReleaseDate
	trackCount   int
	coverMotif   string
	coverPalette string
}

func (spec releaseSpec) getCover() coverart.Cover {
	return coverart.Cover{Motif: spec.coverMotif, Palette: spec.coverPalette}
}

// buildDeliveries returns the releases as the platforms receive them, in the order of spec.releases.
func (spec artistSpec) buildDeliveries() []fakeplatform.Release {
	trackCount := 0
	return lo.Map(spec.releases, func(release releaseSpec, index int) fakeplatform.Release {
		tracks := lo.Times(release.trackCount, func(offset int) fakeplatform.Track { return spec.buildTrack(trackCount + offset) })
		tracks[0].Title = release.title
		trackCount += len(tracks)
		return fakeplatform.Release{
			UPC:        model.UPC(model.AppendCheckDigit(fmt.Sprintf("1987041%02d%02d", spec.number, index+1))),
			Title:      release.title,
			ArtistName: spec.name,
			// An upcoming release is delivered with the date that the console's release day gives it.
			Date:     cmp.Or(release.date, model.NewReleaseDate(time.Now().Add(-day))),
			Tracks:   tracks,
			CoverURL: release.getCover().GetURL(),
		}
	})
}

func (spec artistSpec) buildTrack(index int) fakeplatform.Track {
	return fakeplatform.Track{
		Title: titleAdjectives[(index+spec.number)%len(titleAdjectives)] + " " + titleNouns[index%len(titleNouns)],
		ISRC:  model.ISRC(fmt.Sprintf("QZS%02d24%05d", spec.number, index+1)),
	}
}
