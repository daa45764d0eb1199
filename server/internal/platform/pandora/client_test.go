package pandora_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/platformtest"
)

func TestObserve_MarketOutsideTheUSIsUnsupported(t *testing.T) {
	request := newRequest(storedAlbumID)
	request.Market = "DE"

	failure := platformtest.RequireInconclusive(t, lookUp(t, request))

	assert.Equal(t, model.ReasonMarketUnsupported, failure.Reason)
}

func TestObserve_MissNeedsANullEntityAndAnEmptySearch(t *testing.T) {
	cases := []struct {
		name, entity, search string
		expected             model.Outcome
	}{
		{"both", `{"data":{"entity":null}}`, emptySearch, model.OutcomeAbsent},
		{"entity with an error", `{"data":{"entity":null},"errors":[{"path":["entity"]}]}`, emptySearch, model.OutcomeInconclusive},
		{"no entity member", `{"data":{}}`, emptySearch, model.OutcomeInconclusive},
		{"empty entity", `{"data":{"entity":{}}}`, emptySearch, model.OutcomeInconclusive},
		{"search result without a name", `{"data":{"entity":null}}`, formatSearch("", `{"id":"AL:1"}`), model.OutcomeInconclusive},
		{"null search", `{"data":{"entity":null}}`, `{"data":{"search":null}}`, model.OutcomeInconclusive},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			lookup := lookUp(t, newRequest(storedAlbumID), stub{"entities(", nullBatch}, stub{"entity(", testCase.entity}, stub{"search(", testCase.search})

			assert.Equal(t, testCase.expected, lookup.Outcome)
		})
	}
}

func TestObserve_ErrorAboutOneEntityLeavesTheOthersConclusive(t *testing.T) {
	album := formatAlbum(storedAlbumID, "Glass", "AR:1", "Marlowe Vane")
	batch := `{"data":{"entities":[null,` + album + `]},"errors":[{"path":["entities",0],"extensions":{"code":"UPSTREAM_ERROR_SERVICE"}}]}`

	lookup := lookUp(t, newRequest(storedAlbumID), stub{"entities(", batch})

	assert.Equal(t, model.MatchedByTitle, platformtest.RequireFound(t, lookup).MatchedBy)
}

func TestObserve_SelectsSearchResultByNames(t *testing.T) {
	cases := []struct {
		name       string
		albums     []string
		expectedID string
	}{
		{"another title", []string{formatAlbum("AL:1", "Tide", "AR:1", "Marlowe Vane")}, ""},
		{"another artist", []string{formatAlbum("AL:1", "Glass", "AR:2", "Marlowe Vane Trio")}, ""},
		{"format label", []string{formatAlbum("AL:1", "Glass (Single)", "AR:1", "Marlowe Vane")}, "AL:1"},
		{"joint credit", []string{formatAlbum("AL:1", "Glass", "AR:2", "Juno Park & Marlowe Vane")}, "AL:1"},
		{"namesake first", []string{formatAlbum("AL:1", "Glass", "AR:2", "Marlowe Vane"), formatAlbum("AL:2", "Glass", "AR:1", "Marlowe Vane")}, "AL:2"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			lookup := lookUp(t, newRequest(""), stub{"search(", formatSearch("", testCase.albums...)})

			require.Nil(t, lookup.Failure)
			assert.Equal(t, testCase.expectedID, lo.FromPtr(lookup.Edition).ID)
		})
	}
}

func TestObserve_TwoNamesakesWithTheTitleRequireProfile(t *testing.T) {
	request := newRequest("")
	request.ProfileIDs = nil
	search := formatSearch("", formatAlbum("AL:1", "Glass", "AR:2", "Marlowe Vane"), formatAlbum("AL:2", "Glass", "AR:1", "Marlowe Vane"))

	failure := platformtest.RequireInconclusive(t, lookUp(t, request, stub{"search(", search}))

	assert.Equal(t, model.ReasonProfileRequired, failure.Reason)
}

func TestObserve_EscapesQuotesInTheQuery(t *testing.T) {
	request := newRequest("")
	request.ArtistName = `The "Vanes"`

	platformtest.RequireAbsent(t, lookUp(t, request, stub{`query: "The \"Vanes\"`, emptySearch}))
}

func TestGetProfile_ReturnsArtist(t *testing.T) {
	fixture := platformtest.NewFixture(t, platformCode)

	profile, err := fixture.Client.GetProfile(t.Context(), "US", fixture.ProfileID())

	require.NoError(t, err)
	assert.Equal(t, "Marlowe Vane", profile.Name)
}

func TestGetProfile_UnknownIDIsNotFound(t *testing.T) {
	_, err := platformtest.NewFixture(t, platformCode).Client.GetProfile(t.Context(), "US", "AR:1")

	assert.ErrorIs(t, err, platform.ErrNotFound)
}

func TestObserve_RechecksNewVersionThatLeftTheSearchResults(t *testing.T) {
	request := newRequest(storedAlbumID)
	request.Releases[0].FindOtherEditions, request.Releases[0].NewEditionID = true, "AL:2"
	batch := `{"data":{"entities":[` + formatAlbum(storedAlbumID, "Glass", "AR:1", "Marlowe Vane") + `]}}`
	newVersion := `{"data":{"entity":` + formatAlbum("AL:2", "Glass", "AR:1", "Marlowe Vane") + `}}`

	lookup := lookUp(t, request, stub{"entities(", batch}, stub{"entity(", newVersion}, stub{"search(", emptySearch})

	assert.Len(t, lookup.OtherEditions, 1)
}

func TestObserve_SearchResultWithoutTrackCountIsInconclusive(t *testing.T) {
	search := formatSearch("", `{"id":"AL:1","name":"Glass","trackCount":null,"artist":{"id":"AR:1","name":"Marlowe Vane"}}`)

	platformtest.RequireInconclusive(t, lookUp(t, newRequest(""), stub{"search(", search}))
}

func TestObserve_BatchEntityWithAnErrorIsInconclusive(t *testing.T) {
	batch := `{"data":{"entities":[{"id":"` + storedAlbumID + `","name":"Glass"}]},"errors":[{"path":["entities",0,"artist"]}]}`

	lookup := lookUp(t, newRequest(storedAlbumID), stub{"entities(", batch}, stub{"entity(", `{"errors":[{}]}`})

	platformtest.RequireInconclusive(t, lookup)
}

func TestObserve_SearchContinuesPastAPageOfOtherArtists(t *testing.T) {
	firstPage := formatSearch("next", formatAlbum("AL:1", "Glass", "AR:2", "Juno Park"))
	secondPage := formatSearch("", formatAlbum("AL:2", "Glass", "AR:1", "Marlowe Vane"))

	lookup := lookUp(t, newRequest(""), stub{`cursor: "next"`, secondPage}, stub{"search(", firstPage})

	assert.Equal(t, "AL:2", platformtest.RequireFound(t, lookup).ID)
}
