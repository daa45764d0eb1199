package albumlookup

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/model"
)

func TestKeepArtistName_AppliesOnlyToOmittedName(t *testing.T) {
	previous := model.Edition{ArtistName: "Ada, Bo", Profiles: []model.Profile{{ID: "1", Name: "Ada"}, {ID: "2", Name: "Bo"}}}
	cases := map[string]struct {
		secondProfile model.Profile
		expected      string
	}{
		"name omitted":    {model.Profile{ID: "2"}, "Ada, Bo"},
		"artist renamed":  {model.Profile{ID: "2", Name: "Cy"}, "Ada, Cy"},
		"artist replaced": {model.Profile{ID: "3"}, "Ada"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			profiles := []model.Profile{previous.Profiles[0], testCase.secondProfile}
			album := Album{Edition: model.Edition{ArtistName: JoinProfileNames(profiles), Profiles: profiles}}

			album.keepArtistName(previous)

			assert.Equal(t, testCase.expected, album.ArtistName)
		})
	}
}

func TestAddOmittedTracks_NamesNoTrackWhenOthersWereReplaced(t *testing.T) {
	previous := model.Edition{TrackCount: 2, Tracks: []model.EditionTrack{{ID: "1"}, {ID: "2"}}}
	album := Album{Edition: model.Edition{TrackCount: 2, Tracks: []model.EditionTrack{{ID: "3"}}}}

	album.addOmittedTracks(previous)

	assert.Equal(t, []model.EditionTrack{{ID: "3"}}, album.Tracks)
}

func TestCopyTrackDetails_DiscardsTrackCreditsWhenAlbumCreditsChange(t *testing.T) {
	previousTrack := model.EditionTrack{ID: "1", ISRC: "QZG000001001", ProfileIDs: []string{"artist"}}
	previous := model.Edition{Profiles: []model.Profile{{ID: "artist"}}, Tracks: []model.EditionTrack{previousTrack}}
	album := Album{Edition: model.Edition{Profiles: []model.Profile{{ID: "namesake"}}, Tracks: []model.EditionTrack{{ID: "1"}}}}

	isComplete := album.copyTrackDetails(previous)

	assert.False(t, isComplete)
	assert.Empty(t, album.Tracks[0].ProfileIDs)
}

func TestAddOmittedTracks_NamesNoTrackWhenTheListIsEmpty(t *testing.T) {
	previous := model.Edition{TrackCount: 1, Tracks: []model.EditionTrack{{ID: "1"}}}
	album := Album{Edition: model.Edition{TrackCount: 1}}

	album.addOmittedTracks(previous)

	assert.Empty(t, album.Tracks)
}

func TestAddOmittedTracks_NamesNoTrackWhenTheTrackCountChanged(t *testing.T) {
	previous := model.Edition{TrackCount: 2, Tracks: []model.EditionTrack{{ID: "1"}, {ID: "2"}}}
	album := Album{Edition: model.Edition{TrackCount: 3, Tracks: []model.EditionTrack{{ID: "1"}}}}

	album.addOmittedTracks(previous)

	assert.Equal(t, []model.EditionTrack{{ID: "1"}}, album.Tracks)
}
