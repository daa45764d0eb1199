package catalog

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/model"
)

func TestBuildTracks_KeepsIDOfUnchangedTrack(t *testing.T) {
	release := model.Release{Tracks: []model.Track{{ID: "stored", Title: "Interlude", ISRC: "USABC2600001"}}}
	tests := map[string][]model.Recording{
		"same ISRC":               {{Title: "Intro"}, {Title: "Renamed", ISRC: "USABC2600001"}},
		"same title":              {{Title: "Intro"}, {Title: "Interlude", ISRC: "USABC2600002"}},
		"ISRC before equal title": {{Title: "Interlude", ISRC: "USABC2600002"}, {Title: "Interlude", ISRC: "USABC2600001"}},
	}

	for name, recordings := range tests {
		assert.Equal(t, "stored", BuildTracks(release, recordings)[1].ID, name)
	}
}
