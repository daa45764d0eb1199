package platformtest

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/model"
)

func (contract contract) testScan(t *testing.T) {
	fixture := NewFixture(t, contract.code)
	request := fixture.NewRepeatRequest(fixture.PublishRelease(2))
	fixture.PublishRelease(2)

	scan := fixture.Scan(request)

	assert.Nil(t, scan.Failure)
	assert.ElementsMatch(t, []string{"Release 1", "Release 2"}, ListTitles(scan.Editions))
	if fixture.Client.Capabilities().HasISRC {
		isrcs := lo.FlatMap(scan.Editions, func(edition model.Edition, _ int) []model.ISRC { return edition.ISRCs() })
		assert.ElementsMatch(t, []model.ISRC{"QZG000001001", "QZG000001002", "QZG000002001", "QZG000002002"}, isrcs)
	}
}

func (contract contract) testGuestAppearance(t *testing.T) {
	fixture := NewFixture(t, contract.code)
	release := fakeplatform.GenerateRelease("Other Artist", 1, 2)
	release.Tracks[1].GuestNames = []string{ArtistName}
	fixture.Platforms.Publish(release, contract.code)

	scan := fixture.Scan(fixture.NewRequest())

	require.Len(t, scan.Editions, 1)
	assert.Equal(t, []string{fixture.Catalog.EnsureProfile("Other Artist").ID}, scan.Editions[0].Tracks[0].ProfileIDs)
	assert.Contains(t, scan.Editions[0].Tracks[1].ProfileIDs, fixture.ProfileID())
}

func (contract contract) testScanAfterRemoval(t *testing.T) {
	fixture := NewFixture(t, contract.code)
	request := fixture.NewRepeatRequest(fixture.PublishRelease(2))
	foreignRelease := fixture.PublishRelease(2)
	request.ScannedEditions = IndexEditions(fixture.Scan(request))
	fixture.Apply(fakeplatform.ScenarioTakedown, foreignRelease)

	scan := fixture.Scan(request)

	assert.Equal(t, []string{"Release 1"}, ListTitles(scan.Editions))
}

func (contract contract) testScanWithoutProfile(t *testing.T) {
	fixture := NewFixture(t, contract.code)
	request := fixture.NewRequest(fixture.PublishRelease(2))
	request.ProfileIDs, request.ScanProfile = nil, true

	observation := fixture.Observe(request)

	assert.Nil(t, observation.ProfileScan)
}

func (contract contract) testScanOfDeletedProfile(t *testing.T) {
	fixture := NewFixture(t, contract.code)
	request := fixture.NewRequest()
	request.ProfileIDs = []string{"404"}

	assert.NotNil(t, fixture.Scan(request).Failure)
}

func (contract contract) testProfilePages(t *testing.T) {
	fixture := NewFixture(t, contract.code)
	releases := fixture.PublishReleases(contract.ProfilePageSize+1, 1)

	scan := fixture.Scan(fixture.NewRequest())

	assert.Nil(t, scan.Failure)
	assert.Len(t, scan.Editions, len(releases))
}

func (contract contract) testLaterPageScan(t *testing.T) {
	fixture := NewFixture(t, contract.code)
	fixture.PublishReleases(contract.ProfilePageSize+1, 1)
	reasonsByFault := map[fakeplatform.Fault]model.UnknownReason{
		fakeplatform.FaultLaterPage:      model.ReasonUnavailable,
		fakeplatform.FaultEmptyLaterPage: model.ReasonInvalidResponse,
	}
	for fault, expected := range reasonsByFault {
		fixture.Platforms.SetFault(contract.code, fault)

		scan := fixture.Scan(fixture.NewRequest())

		assert.Equal(t, expected, lo.FromPtr(scan.Failure).Reason, fault)
	}
}

func (contract contract) testLaterPageLookups(t *testing.T) {
	fixture := NewFixture(t, contract.code)
	releases := fixture.PublishReleases(contract.ProfilePageSize+1, 1)
	fixture.Platforms.SetFault(contract.code, fakeplatform.FaultLaterPage)
	// In either sort order, one of these two is on the second page.
	request := fixture.NewRequest(releases[0], releases[len(releases)-1])

	lookups := fixture.Observe(request).Lookups

	for _, query := range request.Releases {
		assert.Contains(t, []model.Outcome{model.OutcomeFound, model.OutcomeInconclusive}, lookups[query.ReleaseID].Outcome)
	}
}
