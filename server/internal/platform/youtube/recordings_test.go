package youtube_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/platformtest"
)

const recordedVideoID = "3BFTio5296w"

func readRecording(t *testing.T, name string) string {
	return platformtest.ReadRecording(t, "youtube-music/"+name+".json")
}

// readArtTrackRecording adds the part that the recorded request did not ask for.
func readArtTrackRecording(t *testing.T) string {
	return strings.Replace(readRecording(t, "videos-art-track"), `"snippet"`, `"contentDetails":{},"snippet"`, 1)
}

func TestRecordings_SearchLeadsToTheArtTrack(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub(searchPath, readRecording(t, "search-videos-mixed"))
	fixture.Stub(videosPath, readArtTrackRecording(t))
	request := platform.Request{Market: "US", ArtistName: "Rick Astley", Releases: []platform.ReleaseQuery{{Title: "Whenever You Need Somebody"}}}

	edition := platformtest.RequireFound(t, fixture.LookUp(request))

	assert.Equal(t, recordedVideoID, edition.ID)
}

func TestRecordings_DescriptionGivesTheDetails(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub(videosPath, readArtTrackRecording(t))

	edition := platformtest.RequireFound(t, fixture.LookUp(newSingleRequest(fixture, recordedVideoID)))

	assert.Equal(t, "Whenever You Need Somebody", edition.Title)
	assert.Equal(t, "Rick Astley", edition.ArtistName)
	assert.Equal(t, model.ReleaseDate("2022-05-20"), edition.Date)
	assert.Equal(t, "BMG Rights Management (UK) Ltd.", edition.Provider)
}

func TestRecordings_VideoResponsesThatAreInconclusive(t *testing.T) {
	cases := []struct {
		name     string
		status   int
		expected model.UnknownReason
	}{
		{"videos-art-track", http.StatusOK, model.ReasonUnverifiable},
		{"error-403-quota-exceeded", http.StatusForbidden, model.ReasonQuotaExhausted},
		{"error-400-key-invalid", http.StatusBadRequest, model.ReasonCredentialsRejected},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			fixture := platformtest.NewFixture(t, platformCode)
			fixture.StubStatus(videosPath, testCase.status, readRecording(t, testCase.name))

			failure := platformtest.RequireInconclusive(t, fixture.LookUp(newSingleRequest(fixture, recordedVideoID)))

			assert.Equal(t, testCase.expected, failure.Reason)
		})
	}
}

func TestRecordings_QuotaErrorStopsRequestsUntilTheReset(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.StubStatus(videosPath, http.StatusForbidden, readRecording(t, "error-403-quota-exceeded"))

	fixture.LookUp(newSingleRequest(fixture, recordedVideoID))
	fixture.LookUp(newSingleRequest(fixture, recordedVideoID))

	assert.Equal(t, []string{videosPath}, fixture.ListRequestPaths())
}

func TestRecordings_EmptyVideoListIsAbsent(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub(videosPath, readRecording(t, "videos-empty"))

	platformtest.RequireAbsent(t, fixture.LookUp(newSingleRequest(fixture, recordedVideoID)))
}

func TestRecordings_OnlyTopicChannelsAreProfiles(t *testing.T) {
	cases := map[string][]string{"ChvrchesVEVO": {}, "Neil Young": {"UC6JhadLTf6g6f-ZdeEaAqBQ"}, "James Taylor": {"UCZJikx4babgeliqeRPnE9rA"}}
	for artistName, expected := range cases {
		t.Run(artistName, func(t *testing.T) {
			fixture := platformtest.NewFixture(t, platformCode)
			fixture.Stub(videosPath, readRecording(t, "videos-batch-durations"))
			stored := model.Edition{ID: "_mTRvJ9fugM", Tracks: []model.EditionTrack{{ID: "_mTRvJ9fugM"}, {ID: "h_uyq8oGDvU"}, {ID: "LvXoB1S45j0"}}}
			request := platform.Request{Market: "US", ArtistName: artistName, Releases: []platform.ReleaseQuery{{StoredEdition: &stored}}}

			edition := platformtest.RequireFound(t, fixture.LookUp(request))

			assert.Equal(t, expected, edition.ProfileIDs())
		})
	}
}

func TestRecordings_UploadsWithoutArtTracksProveNothing(t *testing.T) {
	statusesByName := map[string]int{
		"playlist-items-uploads-page":  http.StatusOK,
		"playlist-items-private-video": http.StatusOK,
		"error-404-playlist-not-found": http.StatusNotFound,
	}
	for name, status := range statusesByName {
		t.Run(name, func(t *testing.T) {
			fixture := platformtest.NewFixture(t, platformCode)
			fixture.StubStatus(uploadsPath, status, readRecording(t, name))

			scan := fixture.Scan(fixture.NewRequest())

			assert.Empty(t, scan.Editions)
			assert.Equal(t, model.ReasonUnverifiable, lo.FromPtr(scan.Failure).Reason)
		})
	}
}

func TestRecordings_DerivedUploadsPlaylistIsTheChannelsOwn(t *testing.T) {
	require.Regexp(t, `(?s)"UCzORJV8l3FWY4cFO8ot-F2w".*"UUzORJV8l3FWY4cFO8ot-F2w"`, readRecording(t, "channels-uploads-playlist"))
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub(uploadsPath+"?playlistId=UUzORJV8l3FWY4cFO8ot-F2w", `{"items":[]}`)

	scan := fixture.Scan(platform.Request{Market: "US", ProfileIDs: []string{"UCzORJV8l3FWY4cFO8ot-F2w"}})

	assert.Nil(t, scan.Failure)
}

func TestRecordings_ChannelListWithoutItemsIsNotFound(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub(channelsPath, readRecording(t, "channels-no-items-key"))

	_, err := fixture.Client.GetProfile(t.Context(), "US", fixture.ProfileID())

	assert.ErrorIs(t, err, platform.ErrNotFound)
}
