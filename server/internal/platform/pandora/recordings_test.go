package pandora_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/platformtest"
)

func readRecording(t *testing.T, name string) string {
	return platformtest.ReadRecording(t, "pandora/"+name+".json")
}

func TestRecordings_AlbumIsInTheCatalog(t *testing.T) {
	lookup := lookUp(t, newRequest(storedAlbumID), stub{"entities(", nullBatch}, stub{"entity(", readRecording(t, "entity-album")})

	assert.Equal(t, model.Edition{
		ID:         "AL:4346886",
		URL:        "https://www.pandora.com/AL:4346886",
		Title:      "Every Bad",
		ArtistName: "Porridge Radio",
		TrackCount: 11,
		MatchedBy:  model.MatchedByTitle,
	}, platformtest.RequireFound(t, lookup))
}

func TestRecordings_BatchItemsWithoutIDAreNotMatchedByPosition(t *testing.T) {
	lookup := lookUp(t, newRequest(storedAlbumID), stub{"entities(", readRecording(t, "entities-batch")}, stub{"entity(", readRecording(t, "entity-album")})

	assert.Equal(t, "Every Bad", platformtest.RequireFound(t, lookup).Title)
}

func TestRecordings_SearchContinuesPastOtherNamesWithTheCursor(t *testing.T) {
	// The recorded query did not select "id".
	search := strings.ReplaceAll(readRecording(t, "search-artists-page"), `"type"`, `"id"`)
	secondPage := formatSearch("", formatAlbum("AL:1", "Glass", "AR:1", "Marlowe Vane"))

	lookup := lookUp(t, newRequest(""), stub{`cursor: "Nw=="`, secondPage}, stub{"search(", search})

	assert.Equal(t, "AL:1", platformtest.RequireFound(t, lookup).ID)
}

func TestRecordings_ErrorsAreInconclusive(t *testing.T) {
	cases := map[string]model.UnknownReason{"error-unauthenticated": model.ReasonCredentialsRejected, "error-with-null-data": model.ReasonUnavailable}
	for name, expected := range cases {
		t.Run(name, func(t *testing.T) {
			lookup := lookUp(t, newRequest(storedAlbumID), stub{"entities(", readRecording(t, name)})

			assert.Equal(t, expected, platformtest.RequireInconclusive(t, lookup).Reason)
		})
	}
}
