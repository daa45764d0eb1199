package soundcloud_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/platformtest"
)

func TestGetProfile_ResolvesPermalink(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	expected := model.Profile{ID: fixture.ProfileID(), Name: "Marlowe Vane", URL: "https://soundcloud.com/marlowe-vane"}

	profile, err := fixture.Client.GetProfile(t.Context(), "US", "marlowe-vane")

	require.NoError(t, err)
	assert.Equal(t, expected, profile)
}

func TestGetProfile_UnknownPermalinkIsNotFound(t *testing.T) {
	_, err := platformtest.NewFixture(t, platformCode).Client.GetProfile(t.Context(), "US", "nobody")

	assert.ErrorIs(t, err, platform.ErrNotFound)
}

func TestObserve_NameAndTitleAloneDoNotIdentifyAProfile(t *testing.T) {
	fixture := newUploadsFixture(t, formatTrack(1, model.Recording{Title: "Glass"}))
	fixture.Stub("/users", formatPage(`{"urn":"`+userURN+`","username":"Marlowe Vane"}`))
	request := newRequest(singleQuery)
	request.ProfileIDs = nil

	failure := platformtest.RequireInconclusive(t, fixture.LookUp(request))

	assert.Equal(t, model.ReasonProfileRequired, failure.Reason)
}

func TestObserve_InferredProfileProvesNothingAboutUnseenRelease(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	request := fixture.NewRequest(fakeplatform.GenerateRelease(platformtest.ArtistName, 77, 1), fixture.PublishRelease(1))
	request.ProfileIDs = nil

	assert.Equal(t, model.ReasonProfileRequired, platformtest.RequireInconclusive(t, fixture.LookUp(request)).Reason)
}

func TestObserve_TwoNamesakesWithTheISRCRequireProfile(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	release := fixture.PublishRelease(1)
	fixture.Apply(fakeplatform.ScenarioNamesakeProfile, release)
	fixture.Apply(fakeplatform.ScenarioMoveMatch, release)
	request := fixture.NewRequest(release)
	request.ProfileIDs = nil

	assert.Equal(t, model.ReasonProfileRequired, platformtest.RequireInconclusive(t, fixture.LookUp(request)).Reason)
}
