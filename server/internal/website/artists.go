package website

import (
	"net/url"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"

	"stillspin.app/server/internal/accounts"
	"stillspin.app/server/internal/model"
)

type artistView struct {
	Artist    model.Artist
	Platforms []model.ArtistPlatform
}

// handleArtist passes the account's artist that the path names to handler.
func (s *server) handleArtist(handler func(*gin.Context, model.Artist) error) gin.HandlerFunc {
	return s.handle(func(c *gin.Context) error {
		artist, err := s.getArtist(c, c.Param("artistID"))
		if err != nil {
			return err
		}
		return handler(c, artist)
	})
}

func (s *server) getArtist(c *gin.Context, artistID string) (model.Artist, error) {
	return s.Store.GetArtist(c.Request.Context(), getAccount(c).ID, artistID)
}

func (s *server) showArtist(c *gin.Context, artist model.Artist) error {
	return s.renderArtist(c, artist, form{})
}

// renderArtist shows the stored settings wherever submitted has no value, because the page has two forms.
func (s *server) renderArtist(c *gin.Context, artist model.Artist, submitted form) error {
	platforms, err := s.Store.ListArtistProfiles(c.Request.Context(), artist.ID)
	if err != nil {
		return err
	}
	submitted.values = lo.Assign(getArtistValues(artist), submitted.values)
	return s.renderForm(c, "artists/detail", artistView{Artist: artist, Platforms: platforms}, submitted)
}

func (s *server) updateArtist(c *gin.Context, artist model.Artist) error {
	update := accounts.ArtistUpdate{Name: new(getFormValue(c, "name")), DistributorID: lo.EmptyableToPtr(getFormValue(c, "distributorId"))}
	err := s.Accounts.UpdateArtist(c.Request.Context(), artist.AccountID, artist.ID, update)
	if rejected, isRejected := asRejectedForm(c, err); isRejected {
		return s.renderArtist(c, artist, rejected)
	}
	if err != nil {
		return err
	}
	s.setNotice(c, toneGreen, "Changes saved.")
	return redirectTo(c, getArtistPath(artist.ID))
}

func (s *server) showDistributorForm(c *gin.Context, artist model.Artist) error {
	return s.renderForm(c, "artists/distributor", artist, form{values: getArtistValues(artist)})
}

func (s *server) setDistributor(c *gin.Context, artist model.Artist) error {
	update := accounts.ArtistUpdate{DistributorID: new(getFormValue(c, "distributorId"))}
	err := s.Accounts.UpdateArtist(c.Request.Context(), artist.AccountID, artist.ID, update)
	if rejected, isRejected := asRejectedForm(c, err); isRejected {
		return s.renderForm(c, "artists/distributor", artist, rejected)
	}
	if err != nil {
		return err
	}
	hasReleases, err := s.Store.HasReleases(c.Request.Context(), artist.ID)
	if err != nil {
		return err
	}
	s.setNotice(c, toneGreen, "Distributor saved.")
	if hasReleases {
		return redirectTo(c, setupPath)
	}
	return redirectTo(c, getArtistPath(artist.ID)+"/import")
}

func (s *server) showArtistRemoval(c *gin.Context, artist model.Artist) error {
	return s.renderPage(c, "artists/remove", artist)
}

func (s *server) removeArtist(c *gin.Context, artist model.Artist) error {
	if err := s.Catalog.RemoveArtist(c.Request.Context(), artist); err != nil {
		return err
	}
	s.setNotice(c, toneGreen, "Artist removed.")
	return redirectTo(c, artistsPath)
}

func getArtistValues(artist model.Artist) url.Values {
	return url.Values{"name": {artist.Name}, "distributorId": {lo.FromPtr(artist.DistributorID)}}
}
