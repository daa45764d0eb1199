package soundcloud_test

import (
	"fmt"
	"strings"
	"testing"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/platformtest"
)

const (
	userURN       = "soundcloud:users:7"
	tracksPath    = "/users/" + userURN + "/tracks"
	playlistsPath = "/users/" + userURN + "/playlists"
)

var (
	glass = model.Recording{Title: "Glass", ISRC: "QZG000001001"}
	tide  = model.Recording{Title: "Tide", ISRC: "QZG000001002"}

	singleQuery = platform.ReleaseQuery{ReleaseID: "single", Title: "Glass", Recordings: []model.Recording{glass}}
	albumQuery  = platform.ReleaseQuery{ReleaseID: "album", Title: "Low Water", Recordings: []model.Recording{glass, tide}}
)

// newUploadsFixture serves a profile that has tracks and no playlist.
func newUploadsFixture(t *testing.T, tracks ...string) *platformtest.Fixture {
	fixture := platformtest.NewFixture(t, platformCode)
	fixture.Stub(tracksPath, formatPage(tracks...))
	fixture.Stub(playlistsPath, formatPage())
	return fixture
}

func formatPage(items ...string) string {
	return `{"collection":[` + strings.Join(items, ",") + `]}`
}

// formatTrack returns a track with the URN soundcloud:tracks:<number> and further JSON members.
func formatTrack(number int, recording model.Recording, members ...string) string {
	commonMembers := fmt.Sprintf(`"urn":"soundcloud:tracks:%d","title":%q,"isrc":%q,"user":{"urn":%q}`, number, recording.Title, recording.ISRC, userURN)
	return "{" + strings.Join(append(members, commonMembers), ",") + "}"
}

func newRequest(releases ...platform.ReleaseQuery) platform.Request {
	return platform.Request{Market: "US", ArtistName: platformtest.ArtistName, ProfileIDs: []string{userURN}, Releases: releases}
}

// newStoredSingleRequest returns a request for the single, stored under trackURN.
func newStoredSingleRequest(trackURN string) platform.Request {
	request := newRequest(singleQuery)
	request.Releases[0].StoredEdition = &model.Edition{ID: trackURN, Tracks: []model.EditionTrack{{ID: trackURN}}}
	return request
}
