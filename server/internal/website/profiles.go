package website

import (
	"github.com/gin-gonic/gin"

	"stillspin.app/server/internal/catalog"
	"stillspin.app/server/internal/model"
)

type profileView struct {
	ArtistID string
	Platform model.PlatformCode
	Profile  model.Profile
}

func (s *server) addProfile(c *gin.Context, artist model.Artist) error {
	err := s.Catalog.AddProfileLink(c.Request.Context(), artist, getFormValue(c, catalog.FieldLink))
	if rejected, isRejected := asRejectedForm(c, err); isRejected {
		return s.renderArtist(c, artist, rejected)
	}
	if err != nil {
		return err
	}
	s.setNotice(c, toneGreen, "Profile added.")
	return redirectTo(c, getArtistPath(artist.ID))
}

func (s *server) showProfileRemoval(c *gin.Context, artist model.Artist) error {
	platforms, err := s.Store.ListArtistProfiles(c.Request.Context(), artist.ID)
	if err != nil {
		return err
	}
	for _, platform := range platforms {
		for _, profile := range platform.Profiles {
			if string(platform.Platform) == c.Query("platform") && profile.ID == c.Query("profile") {
				return s.renderPage(c, "artists/remove_profile", profileView{ArtistID: artist.ID, Platform: platform.Platform, Profile: profile})
			}
		}
	}
	return model.ErrNotFound
}

func (s *server) removeProfile(c *gin.Context, artist model.Artist) error {
	if err := s.Catalog.RemoveProfile(c.Request.Context(), artist, model.PlatformCode(c.Query("platform")), c.Query("profile")); err != nil {
		return err
	}
	s.setNotice(c, toneGreen, "Profile removed.")
	return redirectTo(c, getArtistPath(artist.ID))
}
