package seed

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/accounts"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/moves"
	"stillspin.app/server/internal/store"
	"stillspin.app/server/internal/triage"
)

const (
	checkInterval     = time.Hour
	confirmationDelay = 10 * time.Minute
	moveLeadTime      = 14 * day
)

// history plays one artist's past, oldest step first. It keeps the first error,
// so that a sequence of steps reads without error checks.
type history struct {
	seeder
	ctx             context.Context
	artist          model.Artist
	releasesByTitle map[string]model.Release
	err             error
}

func (h *history) recordError(err error) {
	h.err = cmp.Or(h.err, err)
}

// runCheck sets the clock to age before the present, where it stays for the following steps.
func (h *history) runCheck(age time.Duration) {
	h.clock.setAge(age)
	_, err := h.app.Checks.RunArtistCheck(h.ctx, h.artist.ID)
	h.recordError(err)
}

func (h *history) applyScenario(scenario fakeplatform.Scenario, title string, codes ...model.PlatformCode) {
	for _, code := range codes {
		h.recordError(h.platforms.Apply(scenario, code, h.releasesByTitle[title].UPC))
	}
}

// confirmTakedown runs the last check that finds the releases live and the two that miss them, ending at age.
func (h *history) confirmTakedown(age time.Duration, scenario fakeplatform.Scenario, titles []string, codes ...model.PlatformCode) {
	h.runCheck(age + confirmationDelay + checkInterval)
	for _, title := range titles {
		h.applyScenario(scenario, title, codes...)
	}
	h.runCheck(age + confirmationDelay)
	h.runCheck(age)
}

func (h *history) publishForeignSingle(title string, number int, codes ...model.PlatformCode) {
	release := fakeplatform.GenerateRelease(h.artist.Name, number, 1)
	release.Title = title
	release.Tracks[0].Title = title
	release.Date = model.NewReleaseDate(h.clock.Now())
	h.platforms.Publish(release, codes...)
}

// getNewestUnreadGroup returns the group that the last check raised.
func (h *history) getNewestUnreadGroup() model.AlertGroup {
	page, err := h.app.Store.ListAlertGroups(h.ctx, h.artist.AccountID, store.AlertFilter{ArtistID: h.artist.ID}, store.PageRequest{Limit: 1})
	h.recordError(err)
	if len(page.Items) == 0 || page.Items[0].ReadAt != nil {
		h.recordError(fmt.Errorf("no unread alert at %s", h.clock.Now()))
		return model.AlertGroup{}
	}
	return page.Items[0]
}

func (h *history) readNewestAlert() model.AlertGroup {
	group := h.getNewestUnreadGroup()
	h.recordError(h.app.Triage.UpdateAlertGroup(h.ctx, h.artist.AccountID, group.ID, triage.Update{ReadAt: new(h.clock.Now())}))
	return group
}

func (h *history) startMove(title, newDistributorID string) {
	_, err := h.app.Moves.Start(h.ctx, h.artist.AccountID, moves.Request{
		ReleaseID:        h.releasesByTitle[title].ID,
		Reason:           model.MoveDistributorSwitch,
		NewDistributorID: newDistributorID,
		ExpectedDate:     model.NewReleaseDate(h.clock.Now().Add(moveLeadTime)),
	})
	h.recordError(err)
}

func (h *history) markNotDelivered(title string, code model.PlatformCode) {
	h.recordError(h.app.Checks.SetNotDelivered(h.ctx, h.artist.AccountID, h.releasesByTitle[title].ID, code, true))
}

func (h *history) stopMonitoring() {
	h.recordError(h.app.Accounts.UpdateArtist(h.ctx, h.artist.AccountID, h.artist.ID, accounts.ArtistUpdate{MonitoringOn: new(false)}))
}
