package soundcloud_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/platformtest"
)

func TestObserve_ScanOmitsUploadsWithoutISRC(t *testing.T) {
	fixture := newUploadsFixture(t, formatTrack(2, tide), formatTrack(1, model.Recording{Title: "Sunday Mix"}))

	scan := fixture.Scan(newRequest())

	assert.Equal(t, []string{"Tide"}, platformtest.ListTitles(scan.Editions))
}

func TestObserve_EmptyTrackListBesideLiveReleaseFailsScan(t *testing.T) {
	fixture := newUploadsFixture(t)
	fixture.Stub(storedTrackPath, formatTrack(1, glass))

	assert.NotNil(t, fixture.Scan(newStoredSingleRequest(storedURN)).Failure)
}
