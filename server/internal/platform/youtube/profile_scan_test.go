package youtube_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/platformtest"
)

func TestObserve_DoesNotScanSharedChannel(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Platforms.Publish(fakeplatform.GenerateRelease("Various Artists", 1, 2))
	request := fixture.NewRequest()
	request.ProfileIDs = []string{fixture.Catalog.EnsureProfile("Various Artists").ID}

	scan := fixture.Scan(request)

	assert.Empty(t, scan.Editions)
	assert.NotNil(t, scan.Failure)
}

func TestObserve_EmptyUploadsBesideLiveReleaseFailScan(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	request := fixture.NewRepeatRequest(fixture.PublishRelease(1))
	fixture.Stub(uploadsPath, `{"items":[]}`)

	assert.NotNil(t, fixture.Scan(request).Failure)
}

func TestObserve_ScanNamesBothVersionsOfAMoveAsTheLookupDoes(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	release := fixture.PublishRelease(2)
	request := fixture.NewMoveRequest(release)
	request.ScanProfile = true
	fixture.Catalog.AddAlbum(fixture.Catalog.FindAlbumsByUPC(release.UPC)[0])

	observation := fixture.Observe(request)

	lookup := observation.Lookups[string(release.UPC)]
	require.Len(t, lookup.OtherEditions, 1)
	assert.Equal(t, []model.Edition{*lookup.Edition, lookup.OtherEditions[0]}, observation.ProfileScan.Editions)
}

func TestObserve_ChannelOfOrdinaryVideosFailsScan(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub(uploadsPath, `{"items":[{"snippet":{"videoOwnerChannelTitle":"Marlowe Vane","description":"Tour diary"}}]}`)

	assert.NotNil(t, fixture.Scan(fixture.NewRequest()).Failure)
}
