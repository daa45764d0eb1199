package website

import (
	"time"

	"github.com/gin-gonic/gin"

	"stillspin.app/server/internal/alerttext"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/reference"
	"stillspin.app/server/internal/store"
	"stillspin.app/server/internal/triage"
)

// alertActions has the update and the confirmation for each button's value.
var alertActions = map[string]struct {
	update       triage.Update
	confirmation string
}{
	"resolved":  {triage.Update{State: new(model.AlertResolved)}, "Alert marked as resolved."},
	"dismissed": {triage.Update{State: new(model.AlertDismissed)}, "Alert dismissed."},
	"mine":      {triage.Update{Claim: new(model.ClaimMine)}, "We’ll remember that it’s yours. Import it to have it watched."},
	"featured":  {triage.Update{Claim: new(model.ClaimFeatured)}, "We’ll remember that you’re featured on it."},
}

type alertGroupView struct {
	Group      model.AlertGroup
	Artist     model.Artist
	Text       alerttext.Text
	Advice     string
	Alerts     []model.Alert
	Pagination pagination
	// DetectedUntil keeps the buttons from closing alerts that joined the group after the page loaded.
	DetectedUntil string
}

// showAlertGroup also marks the group as read.
func (s *server) showAlertGroup(c *gin.Context) error {
	ctx, accountID := c.Request.Context(), getAccount(c).ID
	group, err := s.Store.GetAlertGroup(ctx, accountID, c.Param("groupID"))
	if err != nil {
		return err
	}
	if group.ReadAt == nil {
		if err := s.Triage.UpdateAlertGroup(ctx, accountID, group.ID, triage.Update{ReadAt: new(s.Now())}); err != nil {
			return err
		}
	}
	artist, err := s.getArtist(c, group.ArtistID)
	if err != nil {
		return err
	}
	alerts, err := s.Store.ListAlerts(ctx, artist, store.AlertFilter{GroupID: group.ID}, getPageRequest(c))
	if err != nil {
		return err
	}
	return s.renderPage(c, "alerts/detail", alertGroupView{
		Group:         group,
		Artist:        artist,
		Text:          alerttext.DescribeGroup(group),
		Advice:        alerttext.GetAdvice(group, reference.GetGroupDistributorName(group, artist.DistributorID)),
		Alerts:        alerts.Items,
		Pagination:    buildPagination(c, alerts.NextCursor),
		DetectedUntil: group.DetectedAt.Format(time.RFC3339Nano),
	})
}

func (s *server) closeAlertGroup(c *gin.Context) error {
	action, isKnown := alertActions[getFormValue(c, "action")]
	detectedUntil, err := parseDetectedUntil(c)
	if !isKnown || err != nil {
		return errMalformedRequest
	}
	action.update.DetectedUntil = &detectedUntil
	if err := s.Triage.UpdateAlertGroup(c.Request.Context(), getAccount(c).ID, c.Param("groupID"), action.update); err != nil {
		return err
	}
	s.setNotice(c, toneGreen, action.confirmation)
	return redirectTo(c, alertsPath)
}
