package website

import (
	"net/url"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"

	"stillspin.app/server/internal/catalog"
	"stillspin.app/server/internal/model"
)

// addTrackButton submits the form to show it again with one more track, without saving.
const addTrackButton = "addTrack"

type releaseFormView struct {
	ArtistID string
	// ArtistName is set for a new release, and Release for a stored one.
	ArtistName string
	Release    *model.Release
	Path       string
	Tracks     []trackFields
}

type trackFields struct {
	Number   int
	Title    field
	ISRC     field
	HasFocus bool
}

// handleRelease passes the account's release that the path names to handler.
func (s *server) handleRelease(handler func(*gin.Context, model.Release) error) gin.HandlerFunc {
	return s.handle(func(c *gin.Context) error {
		release, err := s.Store.GetRelease(c.Request.Context(), getAccount(c).ID, c.Param("releaseID"))
		if err != nil {
			return err
		}
		return handler(c, release)
	})
}

// showNewReleaseForm takes initial values from the query, which the import preview links with.
func (s *server) showNewReleaseForm(c *gin.Context, artist model.Artist) error {
	return s.renderReleaseForm(c, newAdditionView(artist), form{values: c.Request.URL.Query()})
}

func (s *server) showRelease(c *gin.Context, release model.Release) error {
	return s.renderReleaseForm(c, newCorrectionView(release), form{values: getReleaseValues(release)})
}

func (s *server) addRelease(c *gin.Context, artist model.Artist) error {
	return s.submitReleaseForm(c, newAdditionView(artist), func(input catalog.ReleaseInput) error {
		return s.Catalog.AddRelease(c.Request.Context(), artist, input)
	})
}

func (s *server) correctRelease(c *gin.Context, release model.Release) error {
	return s.submitReleaseForm(c, newCorrectionView(release), func(input catalog.ReleaseInput) error {
		return s.Catalog.CorrectRelease(c.Request.Context(), getAccount(c).ID, release.ID, input)
	})
}

func (s *server) submitReleaseForm(c *gin.Context, view releaseFormView, save func(catalog.ReleaseInput) error) error {
	values := c.Request.PostForm
	if values.Has(addTrackButton) {
		return s.renderReleaseForm(c, view, form{values: values})
	}
	err := save(readReleaseInput(values))
	if rejected, isRejected := asRejectedForm(c, err); isRejected {
		return s.renderReleaseForm(c, view, rejected)
	}
	if err != nil {
		return err
	}
	s.setNotice(c, toneGreen, "Release saved.")
	return redirectTo(c, getReleasesPath(view.ArtistID))
}

func (s *server) renderReleaseForm(c *gin.Context, view releaseFormView, values form) error {
	addsTrack := values.values.Has(addTrackButton)
	trackCount := max(1, countTrackFields(values.values))
	if addsTrack {
		trackCount++
	}
	for number := 1; number <= trackCount; number++ {
		view.Tracks = append(view.Tracks, trackFields{
			Number:   number,
			Title:    values.GetField(catalog.GetTrackTitleField(number)),
			ISRC:     values.GetField(catalog.GetTrackISRCField(number)),
			HasFocus: addsTrack && number == trackCount,
		})
	}
	return s.renderForm(c, "releases/form", view, values)
}

func (s *server) showReleaseRemoval(c *gin.Context, release model.Release) error {
	return s.renderPage(c, "releases/remove", release)
}

func (s *server) removeRelease(c *gin.Context, release model.Release) error {
	if err := s.Catalog.RemoveRelease(c.Request.Context(), getAccount(c).ID, release.ID); err != nil {
		return err
	}
	s.setNotice(c, toneGreen, "Release removed.")
	return redirectTo(c, getReleasesPath(release.ArtistID))
}

func newAdditionView(artist model.Artist) releaseFormView {
	return releaseFormView{ArtistID: artist.ID, ArtistName: artist.Name, Path: getReleasesPath(artist.ID) + "/new"}
}

func newCorrectionView(release model.Release) releaseFormView {
	return releaseFormView{ArtistID: release.ArtistID, Release: &release, Path: getReleasePath(release.ID)}
}

func getReleaseValues(release model.Release) url.Values {
	values := url.Values{
		catalog.FieldTitle:         {release.Title},
		catalog.FieldType:          {string(release.Type)},
		catalog.FieldUPC:           {string(release.UPC)},
		catalog.FieldOriginalDate:  {string(release.OriginalDate)},
		catalog.FieldDistributorID: {lo.FromPtr(release.DistributorID)},
	}
	for index, track := range release.Tracks {
		values.Set(catalog.GetTrackTitleField(index+1), track.Title)
		values.Set(catalog.GetTrackISRCField(index+1), string(track.ISRC))
	}
	return values
}

func readReleaseInput(values url.Values) catalog.ReleaseInput {
	return catalog.ReleaseInput{
		Title:         values.Get(catalog.FieldTitle),
		Type:          values.Get(catalog.FieldType),
		UPC:           values.Get(catalog.FieldUPC),
		OriginalDate:  values.Get(catalog.FieldOriginalDate),
		DistributorID: values.Get(catalog.FieldDistributorID),
		Tracks: lo.Times(countTrackFields(values), func(index int) catalog.TrackInput {
			return catalog.TrackInput{Title: values.Get(catalog.GetTrackTitleField(index + 1)), ISRC: values.Get(catalog.GetTrackISRCField(index + 1))}
		}),
	}
}

func countTrackFields(values url.Values) int {
	count := 0
	for values.Has(catalog.GetTrackTitleField(count + 1)) {
		count++
	}
	return count
}
