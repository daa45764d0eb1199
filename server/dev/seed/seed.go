// Package seed creates the test logins and their fictional artists. Listings and
// alerts come from real checks of the fake platforms, run on a back-dated clock.
package seed

import (
	"context"
	"fmt"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/app"
	"stillspin.app/server/internal/model"
)

// Login is a seeded account.
type Login struct {
	Email       string `json:"email"`
	Description string `json:"description"`

	planName   string
	planStatus model.PlanStatus
	artists    []artistSpec
}

// Logins lists the test logins in display order.
var Logins = []Login{
	{
		Email: "new@example.com", Description: "No plan, no artist",
		planStatus: model.PlanNone,
	},
	{
		Email: "artist@example.com", Description: "One artist, 20 releases, all live",
		planName: "Artist", planStatus: model.PlanActive, artists: []artistSpec{juniperVale},
	},
	{
		Email: "label@example.com", Description: "Four artists with alerts, reports and moves",
		planName: "Label", planStatus: model.PlanActive, artists: []artistSpec{harborLanterns, velvetAtlas, northOfJune, staticOrchard},
	},
	{
		Email: "lapsed@example.com", Description: "A catalog with a canceled plan",
		planName: "Artist", planStatus: model.PlanCanceled, artists: []artistSpec{copperWren},
	},
}

type seeder struct {
	app       *app.App
	platforms *fakeplatform.Platforms
	clock     *Clock
}

// Run fills an empty database and empty platforms. application must read the
// time from clock, and run no request or worker until Run returns.
func Run(ctx context.Context, application *app.App, platforms *fakeplatform.Platforms, clock *Clock) error {
	defer clock.setAge(0)
	seeder := seeder{app: application, platforms: platforms, clock: clock}
	for _, login := range Logins {
		if err := seeder.seedAccount(ctx, login); err != nil {
			return fmt.Errorf("seed %s: %w", login.Email, err)
		}
	}
	for _, delivery := range importableArtist.buildDeliveries() {
		platforms.Publish(delivery)
	}
	return nil
}

func (seeder seeder) seedAccount(ctx context.Context, login Login) error {
	// Checks need an active plan, so the login's own plan is set last.
	account := model.NewAccount(login.Email)
	account.PlanStatus = model.PlanActive
	if err := seeder.app.Store.CreateAccount(ctx, &account); err != nil {
		return err
	}
	for _, spec := range login.artists {
		if err := seeder.seedArtist(ctx, account.ID, spec); err != nil {
			return fmt.Errorf("seed artist %s: %w", spec.name, err)
		}
	}
	return seeder.app.Accounts.SetPlan(ctx, login.Email, login.planName, login.planStatus)
}
