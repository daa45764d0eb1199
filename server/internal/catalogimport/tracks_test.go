package catalogimport

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/model"
)

func TestMergeTracks_MatchesByISRCThenByTitle(t *testing.T) {
	type tracks = []model.Recording
	tests := map[string]struct{ base, other, expected tracks }{
		"fills title":     {tracks{{ISRC: "A"}}, tracks{{Title: "One", ISRC: "A"}}, tracks{{Title: "One", ISRC: "A"}}},
		"fills ISRC":      {tracks{{Title: "One"}}, tracks{{Title: "ONE", ISRC: "A"}}, tracks{{Title: "One", ISRC: "A"}}},
		"keeps base ISRC": {tracks{{Title: "One", ISRC: "A"}}, tracks{{Title: "One", ISRC: "B"}}, tracks{{Title: "One", ISRC: "A"}}},
		"matches a title once": {
			tracks{{Title: "Skit"}},
			tracks{{Title: "Skit", ISRC: "A"}, {Title: "Skit", ISRC: "B"}},
			tracks{{Title: "Skit", ISRC: "A"}, {Title: "Skit", ISRC: "B"}},
		},
		"appends equal title with another ISRC": {
			tracks{{Title: "Skit", ISRC: "A"}},
			tracks{{Title: "Skit", ISRC: "A"}, {Title: "Skit", ISRC: "B"}},
			tracks{{Title: "Skit", ISRC: "A"}, {Title: "Skit", ISRC: "B"}},
		},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, mergeTracks(test.base, test.other))
		})
	}
}
