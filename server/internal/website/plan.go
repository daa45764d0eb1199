package website

import (
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"stillspin.app/server/internal/model"
)

const deletionPhrase = "DELETE"

type planView struct {
	Status        model.PlanStatus
	TrialDaysLeft int
	SupportEmail  string
}

func (s *server) showPlan(c *gin.Context) error {
	account, now := getAccount(c), s.Now()
	if account.DeletionRequestedAt != nil {
		return s.renderPage(c, "plan/deletion_pending", account.DeletionRequestedAt.Add(model.DeletionGracePeriod))
	}
	return s.renderPage(c, "plan/status", planView{
		Status:        account.GetPlanStatus(now),
		TrialDaysLeft: countTrialDaysLeft(account, now),
		SupportEmail:  s.config.SupportEmail,
	})
}

func (s *server) startTrial(c *gin.Context) error {
	if err := s.Accounts.StartTrial(c.Request.Context(), getAccount(c).ID); err != nil {
		return err
	}
	s.setNotice(c, toneGreen, "Your free trial has started.")
	return s.continueSetup(c, planPath)
}

func (s *server) showDeletionForm(c *gin.Context) error {
	return s.renderDeletionForm(c, form{})
}

func (s *server) renderDeletionForm(c *gin.Context, values form) error {
	return s.renderForm(c, "plan/deletion", s.Now().Add(model.DeletionGracePeriod), values)
}

func (s *server) requestDeletion(c *gin.Context) error {
	if strings.TrimSpace(getFormValue(c, "confirmation")) != deletionPhrase {
		message := "Type DELETE in capital letters. Nothing was changed."
		return s.renderDeletionForm(c, form{values: c.Request.PostForm, errors: map[string]string{"confirmation": message}})
	}
	if err := s.Accounts.RequestDeletion(c.Request.Context(), getAccount(c).ID); err != nil {
		return err
	}
	s.deleteCookie(c, sessionCookie)
	purgeDay := formatDay(s.Now().Add(model.DeletionGracePeriod))
	s.setNotice(c, toneGrey, "Your account will be deleted on "+purgeDay+". Sign in before then to cancel.")
	return redirectTo(c, signInPath)
}

func (s *server) cancelDeletion(c *gin.Context) error {
	if err := s.Accounts.CancelDeletion(c.Request.Context(), getAccount(c).ID); err != nil {
		return err
	}
	s.setNotice(c, toneGreen, "Deletion canceled. You can sign in to the app again.")
	return redirectTo(c, planPath)
}

// countTrialDaysLeft returns 0 outside a trial.
func countTrialDaysLeft(account model.Account, now time.Time) int {
	if account.GetPlanStatus(now) != model.PlanTrial {
		return 0
	}
	return countDays(account.TrialEndsAt.Sub(now))
}
