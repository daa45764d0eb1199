package accounts

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

const trialPlanName = "Trial"

var planStatuses = []model.PlanStatus{model.PlanTrial, model.PlanActive, model.PlanPastDue, model.PlanCanceled, model.PlanNone}

// StartTrial starts the account's one trial. It returns model.ErrInvalidState when
// the account has a plan or has had a trial.
func (s *Service) StartTrial(ctx context.Context, accountID string) error {
	err := s.changeAccount(ctx, accountID, func(tx *store.Store, account model.Account) error {
		if !account.CanStartTrial() {
			return fmt.Errorf("start trial of account %s: %w", accountID, model.ErrInvalidState)
		}
		return tx.UpdatePlan(ctx, s.applyPlan(account, trialPlanName, model.PlanTrial))
	})
	if err != nil {
		return err
	}
	s.events.Publish(ctx, accountID, model.Event{Topic: model.TopicWorkspace})
	return nil
}

// SetPlan gives an account the plan that an operator chose. An empty planName keeps
// the stored name, and model.PlanTrial starts a new trial.
func (s *Service) SetPlan(ctx context.Context, emailText, planName string, status model.PlanStatus) error {
	if !slices.Contains(planStatuses, status) {
		return &model.ValidationError{Field: "status", Message: fmt.Sprintf("Choose one of %v.", planStatuses)}
	}
	email, err := model.ParseEmail(emailText)
	if err != nil {
		return err
	}
	account, err := s.store.GetAccountByEmail(ctx, email)
	if err != nil {
		return err
	}
	if err := s.store.UpdatePlan(ctx, s.applyPlan(account, planName, status)); err != nil {
		return err
	}
	s.events.Publish(ctx, account.ID, model.Event{Topic: model.TopicWorkspace})
	return nil
}

func (s *Service) applyPlan(account model.Account, planName string, status model.PlanStatus) model.Account {
	account.PlanName = cmp.Or(strings.TrimSpace(planName), account.PlanName)
	account.PlanStatus = status
	if status == model.PlanTrial {
		account.TrialEndsAt = new(s.now().Add(model.TrialDuration))
	}
	return account
}
