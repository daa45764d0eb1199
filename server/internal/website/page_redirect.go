package website

import (
	"cmp"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

// artistSubpaths has the pages that belong to one artist.
var artistSubpaths = map[model.WebPage]string{
	model.WebPageDistributor: "/distributor",
	model.WebPageProfiles:    "#profiles",
	model.WebPageImport:      "/import",
	model.WebPageReleases:    "/releases",
}

func (s *server) newPageRedirect(target model.WebPage) gin.HandlerFunc {
	return s.handle(func(c *gin.Context) error { return s.redirectToPage(c, getAccount(c), target) })
}

// redirectToPage leads to target for the query's artist or else the current one. When
// the account has no artist yet, it leads to the setup step that comes first.
func (s *server) redirectToPage(c *gin.Context, account model.Account, target model.WebPage) error {
	artists, err := s.Store.ListArtistNames(c.Request.Context(), account.ID)
	if err != nil {
		return err
	}
	artistID := cmp.Or(c.Query("artist"), lo.FromPtr(account.Prefs.CurrentArtistID))
	artist := lo.FindOrElse(artists, lo.FirstOrEmpty(artists), func(artist model.Artist) bool { return artist.ID == artistID })
	subpath, needsArtist := artistSubpaths[target]

	switch {
	case target == model.WebPagePlan:
		return redirectTo(c, planPath)
	case target == model.WebPageAlerts && c.Query("artist") == artist.ID:
		return redirectTo(c, getAlertsPath(artist.ID))
	case target == model.WebPageAlerts:
		return redirectTo(c, alertsPath)
	case target != model.WebPageArtists && !needsArtist:
		return redirectTo(c, setupPath)
	case len(artists) == 0 && account.IsReadOnly(s.Now()):
		s.setNotice(c, toneGrey, "First, start your plan.")
		return redirectTo(c, planPath)
	case target == model.WebPageArtists:
		return redirectTo(c, artistsPath)
	case len(artists) == 0:
		s.setNotice(c, toneGrey, "First, add an artist.")
		return redirectTo(c, artistsPath)
	default:
		return redirectTo(c, getArtistPath(artist.ID)+subpath)
	}
}
