package website

import (
	"cmp"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"

	"stillspin.app/server/internal/alerttext"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/reference"
	"stillspin.app/server/internal/store"
)

// artistSubpaths has the pages that belong to one artist.
var artistSubpaths = map[model.WebPage]string{
	model.WebPageDistributor: "/distributor",
	model.WebPageProfiles:    "#profiles",
	model.WebPageImport:      "/import",
	model.WebPageReleases:    "/releases",
}

type setupStep struct {
	Title   string
	Caption string
	Path    string
	IsDone  bool
}

type setupView struct {
	Steps        []setupStep
	PendingCount int
	// NextPath leads to the first pending step, or is empty.
	NextPath string
}

func (s *server) showHome(c *gin.Context) error {
	setup, err := s.loadSetup(c, getAccount(c))
	if err != nil {
		return err
	}
	nextPath := artistsPath
	if setup.PendingCount > 0 {
		nextPath = setupPath
	}
	return redirectTo(c, nextPath)
}

func (s *server) showSetup(c *gin.Context) error {
	setup, err := s.loadSetup(c, getAccount(c))
	if err != nil {
		return err
	}
	return s.renderPage(c, "general/setup", setup)
}

// continueSetup redirects to the first pending step, or to donePath when none is left.
func (s *server) continueSetup(c *gin.Context, donePath string) error {
	// The session's account predates the change that this request made.
	account, err := s.Store.GetAccount(c.Request.Context(), getAccount(c).ID)
	if err != nil {
		return err
	}
	setup, err := s.loadSetup(c, account)
	if err != nil {
		return err
	}
	return redirectTo(c, cmp.Or(setup.NextPath, donePath))
}

func (s *server) loadSetup(c *gin.Context, account model.Account) (setupView, error) {
	roster, err := s.Store.GetRosterTotals(c.Request.Context(), account.ID)
	if err != nil {
		return setupView{}, err
	}
	steps := buildSetupSteps(account, roster, s.Now())
	pendingSteps := lo.Reject(steps, func(step setupStep, _ int) bool { return step.IsDone })
	return setupView{Steps: steps, PendingCount: len(pendingSteps), NextPath: lo.FirstOrEmpty(pendingSteps).Path}, nil
}

func buildSetupSteps(account model.Account, roster store.RosterTotals, now time.Time) []setupStep {
	plan := setupStep{Title: "Start your plan", Caption: "Checks run while a plan is active", Path: planPath}
	if !account.IsReadOnly(now) {
		plan.IsDone, plan.Caption = true, account.PlanName
	}
	if dayCount := countTrialDaysLeft(account, now); dayCount > 0 {
		plan.Caption += " · " + alerttext.FormatCount(dayCount, "day") + " left"
	}

	artist := setupStep{Title: "Add an artist", Caption: "Whose music we should watch", Path: artistsPath}
	if roster.ArtistCount > 0 {
		artist.IsDone = true
		artist.Caption = alerttext.FormatCount(roster.ArtistCount, "artist")
		if roster.ArtistCount == 1 {
			artist.Caption = roster.ArtistName
		}
	}

	distributor := setupStep{Title: "Choose your distributor", Caption: "So reports reach the right people", Path: "/web/distributor"}
	if roster.DistributorID != nil {
		chosen, _ := reference.FindDistributor(*roster.DistributorID)
		distributor.IsDone, distributor.Caption = true, chosen.Name
	}

	releases := setupStep{Title: "Import your releases", Caption: "Paste a link or upload a file", Path: "/web/import"}
	if roster.ReleaseCount > 0 {
		releases.IsDone, releases.Caption = true, alerttext.FormatCount(roster.ReleaseCount, "release")
	}
	return []setupStep{plan, artist, distributor, releases}
}

func (s *server) newPageRedirect(target model.WebPage) func(*gin.Context) error {
	return func(c *gin.Context) error { return s.redirectToPage(c, getAccount(c), target) }
}

// redirectToPage leads to target for the query's artist or else the current one. When
// the account has no artist yet, it leads to the setup step that comes first.
func (s *server) redirectToPage(c *gin.Context, account model.Account, target model.WebPage) error {
	artists, err := s.Store.ListArtists(c.Request.Context(), account.ID)
	if err != nil {
		return err
	}
	artistID := cmp.Or(c.Query("artist"), lo.FromPtr(account.Prefs.CurrentArtistID))
	artist := lo.FindOrElse(artists, lo.FirstOrEmpty(artists), func(artist model.Artist) bool { return artist.ID == artistID })
	subpath, needsArtist := artistSubpaths[target]

	switch {
	case target == model.WebPagePlan:
		return redirectTo(c, planPath)
	case target == model.WebPageAlerts:
		artistID := artist.ID
		if c.Query("artist") == "" {
			artistID = ""
		}
		return redirectTo(c, getAlertsPath(artistID))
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
