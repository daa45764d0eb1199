package check_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/check/checktest"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/store/storetest"
)

// failingClient replaces the lookups of the releases in reasons with inconclusive ones.
type failingClient struct {
	platform.Client
	reasons map[string]model.UnknownReason
}

func (client failingClient) Observe(ctx context.Context, request platform.Request) model.Observation {
	observation := client.Client.Observe(ctx, request)
	for releaseID, reason := range client.reasons {
		observation.Lookups[releaseID] = model.Lookup{Outcome: model.OutcomeInconclusive, Failure: &model.Failure{Reason: reason}}
	}
	return observation
}

func TestCommit_PartlyAnsweredPlatformIsDoneWithMostFrequentReason(t *testing.T) {
	t.Parallel()
	f, _ := checktest.NewLiveFixture(t, model.PlatformSpotify)
	f.Clients[model.PlatformSpotify] = failingClient{Client: f.Clients[model.PlatformSpotify], reasons: map[string]model.UnknownReason{
		f.AddRelease(2).ID: "timeout", f.AddRelease(3).ID: "rate_limited", f.AddRelease(4).ID: "rate_limited",
	}}
	f.AddRelease(5)
	f.AddRelease(6)

	result := f.RunChecks(1).Platforms[0]

	assert.Equal(t, model.CheckDone, result.State)
	assert.Equal(t, model.ReasonRateLimited, result.UnknownReason)
}

func TestCommit_IgnoresPlatformTurnedOffMeanwhile(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t, model.PlatformSpotify)
	f.Apply(fakeplatform.ScenarioTitleChange, model.PlatformSpotify, release)
	requestCheck(t, f, release)
	runAfterNextObservation(f, model.PlatformSpotify, func(platform.Request) { f.SetMonitoredPlatforms(model.PlatformDeezer) })

	runQueuedJobs(t, f)

	assert.Zero(t, storetest.CountRows(t, f.DatabaseURL, "alerts"))
}

func TestCommit_IgnoresMissOfIdentifierReplacedMeanwhile(t *testing.T) {
	t.Parallel()
	statements := map[string]string{
		"UPC":        "UPDATE releases SET upc = '700000000016'",
		"edition ID": `UPDATE listings SET edition = edition || '{"id": "new"}'`,
	}
	for name, statement := range statements {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f, release := checktest.NewLiveFixture(t, model.PlatformSpotify)
			f.Apply(fakeplatform.ScenarioTakedown, model.PlatformSpotify, release)
			requestCheck(t, f, release)
			runAfterNextObservation(f, model.PlatformSpotify, func(platform.Request) { storetest.ExecuteSQL(t, f.DatabaseURL, statement) })

			runQueuedJobs(t, f)

			assert.Zero(t, f.GetListing(release, model.PlatformSpotify).Misses.MissCount)
		})
	}
}

func TestCommit_LaterFirstMissDoesNotPostponeConfirmation(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t, model.PlatformSpotify, model.PlatformDeezer)
	f.Apply(fakeplatform.ScenarioTakedown, model.PlatformSpotify, release)
	f.RunChecks(1)
	f.Apply(fakeplatform.ScenarioTakedown, model.PlatformDeezer, release)
	f.Clock.Advance(4 * time.Minute)

	requestCheck(t, f, release)
	runQueuedJobs(t, f)

	assert.Equal(t, new(f.Now().Add(6*time.Minute)), f.GetArtistSummary().ConfirmationAt)
}

func TestCommit_SchedulesNoConfirmationWithoutMiss(t *testing.T) {
	t.Parallel()

	f, _ := checktest.NewLiveFixture(t, model.PlatformSpotify)

	assert.Nil(t, f.GetArtistSummary().ConfirmationAt)
}

func TestCommit_SchedulesNoConfirmationWithMonitoringOff(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t, model.PlatformSpotify)
	turnMonitoringOff(f)
	f.Apply(fakeplatform.ScenarioTakedown, model.PlatformSpotify, release)

	requestCheck(t, f, release)
	runQueuedJobs(t, f)

	assert.Nil(t, f.GetArtistSummary().ConfirmationAt)
}

func TestCommit_NewVersionWithAnotherDateIsMismatch(t *testing.T) {
	t.Parallel()
	f, release := checktest.NewLiveFixture(t, model.PlatformSpotify)
	startMove(t, f, release)
	newVersion := f.GenerateDelivery(1)
	newVersion.UPC, newVersion.Date = "700000000016", "2025-06-01"
	f.Platforms.Publish(newVersion)

	f.RunChecks(1)

	assert.Equal(t, model.MoveMismatch, getActiveMove(t, f).State)
}
