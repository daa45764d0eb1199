package model

import "time"

const (
	// TrialDuration is the length of an account's one trial.
	TrialDuration = 14 * 24 * time.Hour
	// DeletionGracePeriod is how long a deletion request can be canceled.
	DeletionGracePeriod = 30 * 24 * time.Hour
)

// PlanStatus is the state of an account's subscription.
type PlanStatus string

const (
	PlanTrial    PlanStatus = "trial"
	PlanActive   PlanStatus = "active"
	PlanPastDue  PlanStatus = "past_due"
	PlanCanceled PlanStatus = "canceled"
	PlanNone     PlanStatus = "none"
)

// ThemePreference is the user's choice of colour scheme.
type ThemePreference string

const (
	ThemeSystem ThemePreference = "system"
	ThemeLight  ThemePreference = "light"
	ThemeDark   ThemePreference = "dark"
)

// Account is one user's workspace.
type Account struct {
	ID       string
	Email    string
	PlanName string
	// PlanStatus stays PlanTrial after TrialEndsAt; read it through GetPlanStatus.
	PlanStatus          PlanStatus
	TrialEndsAt         *time.Time
	DeletionRequestedAt *time.Time
	Prefs               Prefs `gorm:"embedded"`
	CreatedAt           time.Time
}

// Prefs are the settings that follow an account across devices.
type Prefs struct {
	EmailAlerts     bool
	PushOn          bool
	Theme           ThemePreference
	CurrentArtistID *string
}

// PrefsUpdate changes the prefs whose field is not nil.
type PrefsUpdate struct {
	EmailAlerts     *bool
	PushOn          *bool
	Theme           *ThemePreference
	CurrentArtistID *string
}

// NewAccount returns an account without a plan. Email alerts start on, because
// email is the only channel whose delivery time the server controls.
func NewAccount(email string) Account {
	return Account{
		ID:         NewID(),
		Email:      email,
		PlanStatus: PlanNone,
		Prefs:      Prefs{EmailAlerts: true, Theme: ThemeSystem},
	}
}

// GetPlanStatus returns the status at now, which is PlanNone for an ended trial.
func (account Account) GetPlanStatus(now time.Time) PlanStatus {
	if account.PlanStatus == PlanTrial && !now.Before(*account.TrialEndsAt) {
		return PlanNone
	}
	return account.PlanStatus
}

// IsReadOnly reports whether the plan stops checks and writes at now.
func (account Account) IsReadOnly(now time.Time) bool {
	status := account.GetPlanStatus(now)
	return status == PlanNone || status == PlanCanceled
}

// CanStartTrial reports whether the account has no plan and has never had a trial.
func (account Account) CanStartTrial() bool {
	return account.PlanStatus == PlanNone && account.TrialEndsAt == nil
}
