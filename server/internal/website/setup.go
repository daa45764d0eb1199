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
	if setup.PendingCount > 0 {
		return redirectTo(c, setupPath)
	}
	return redirectTo(c, artistsPath)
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
	progress, err := s.Store.GetSetupProgress(c.Request.Context(), account.ID)
	if err != nil {
		return setupView{}, err
	}
	steps := buildSetupSteps(account, progress, s.Now())
	pendingSteps := lo.Reject(steps, func(step setupStep, _ int) bool { return step.IsDone })
	return setupView{Steps: steps, PendingCount: len(pendingSteps), NextPath: lo.FirstOrEmpty(pendingSteps).Path}, nil
}

func buildSetupSteps(account model.Account, progress store.SetupProgress, now time.Time) []setupStep {
	plan := setupStep{Title: "Start your plan", Caption: "Checks run while a plan is active", Path: planPath}
	if !account.IsReadOnly(now) {
		plan.IsDone, plan.Caption = true, account.PlanName
	}
	if dayCount := countTrialDaysLeft(account, now); dayCount > 0 {
		plan.Caption += " · " + alerttext.FormatCount(dayCount, "day") + " left"
	}

	artist := setupStep{Title: "Add an artist", Caption: "Whose music we should watch", Path: artistsPath}
	if progress.ArtistCount > 0 {
		artist.IsDone = true
		artist.Caption = alerttext.FormatCount(progress.ArtistCount, "artist")
		if progress.ArtistCount == 1 {
			artist.Caption = progress.ArtistName
		}
	}

	distributor := setupStep{Title: "Choose your distributor", Caption: "So reports reach the right people", Path: "/web/distributor"}
	if progress.DistributorID != nil {
		chosen, _ := reference.FindDistributor(*progress.DistributorID)
		distributor.IsDone, distributor.Caption = true, chosen.Name
	}

	releases := setupStep{Title: "Import your releases", Caption: "Paste a link or upload a file", Path: "/web/import"}
	if progress.ReleaseCount > 0 {
		releases.IsDone, releases.Caption = true, alerttext.FormatCount(progress.ReleaseCount, "release")
	}
	return []setupStep{plan, artist, distributor, releases}
}
