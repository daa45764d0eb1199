package devserver

import (
	"net/http"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stillspin.app/server/dev/devdb"
	"stillspin.app/server/dev/seed"
	"stillspin.app/server/internal/platform/link"
	"stillspin.app/server/internal/store/storetest"
)

// The subtests share one server, because seeding takes seconds. Each starts with a reset.
func TestRun(t *testing.T) {
	f := &fixture{databaseURL: storetest.CreateSchema(t)}
	f.startServer(t)
	t.Cleanup(func() { require.NoError(t, f.stopServer()) })
	runSubtest := func(name string, test func(*testing.T, *fixture)) {
		t.Run(name, func(t *testing.T) {
			postJSON(t, f.Console+"/reset", nil)
			test(t, f)
		})
	}

	runSubtest("LabelHasOneArtistPerLight", testLabelHasOneArtistPerLight)
	runSubtest("LabelHasEveryAlertType", testLabelHasEveryAlertType)
	runSubtest("SoloArtistIsLiveEverywhere", testSoloArtistIsLiveEverywhere)
	runSubtest("CatalogTakedownAndRestoreSendOneEmailEach", testCatalogTakedownAndRestoreSendOneEmailEach)
	runSubtest("ReleaseDayRaisesNoShow", testReleaseDayRaisesNoShow)
	runSubtest("UnknownScenarioIsRejected", testUnknownScenarioIsRejected)
	runSubtest("ImportableArtistLinksParse", testImportableArtistLinksParse)
	runSubtest("ResetRestoresDatabaseAndPlatforms", testResetRestoresDatabaseAndPlatforms)
	runSubtest("ConsoleRefusesOtherOrigin", testConsoleRefusesOtherOrigin)
	runSubtest("PreviewOpensSocketWithCookie", testPreviewOpensSocketWithCookie)
	runSubtest("RestartKeepsStandInState", testRestartKeepsStandInState)
}

func testLabelHasOneArtistPerLight(t *testing.T, f *fixture) {
	artists := f.listArtists(t, f.signIn(t, "label@example.com"))

	assert.Equal(t,
		map[string]string{"Harbor Lanterns": "red", "Velvet Atlas": "amber", "North of June": "green", "Static Orchard": "grey"},
		lo.SliceToMap(artists, func(artist artist) (string, string) { return artist.Name, artist.Status }))
}

func testLabelHasEveryAlertType(t *testing.T, f *fixture) {
	groups := getJSON[struct{ Items []object }](t, f.API+"/alert-groups?state=open", f.signIn(t, "label@example.com")).Items

	assert.ElementsMatch(t,
		[]any{"takedown", "wrong_credit", "detail_change", "move_mismatch"},
		lo.UniqMap(groups, func(group object, _ int) any { return group["type"] }))
}

func testSoloArtistIsLiveEverywhere(t *testing.T, f *fixture) {
	token := f.signIn(t, "artist@example.com")

	overview := getJSON[object](t, f.API+"/artists/"+f.listArtists(t, token)[0].ID+"/overview", token)

	assert.Subset(t, overview, object{"releaseCount": 20.0, "liveEverywhereCount": 20.0})
}

func testCatalogTakedownAndRestoreSendOneEmailEach(t *testing.T, f *fixture) {
	artistID := f.getSoloArtist(t).ID

	postJSON(t, f.Console+"/scenarios", object{"scenario": "takedown", "artistId": artistID})
	f.runChecks(t, artistID, 2)
	postJSON(t, f.Console+"/scenarios", object{"scenario": "restore", "artistId": artistID})
	f.runChecks(t, artistID, 1)

	assert.Equal(t, []string{
		"Juniper Vale: 20 releases are back on 8 platforms",
		"Juniper Vale: 20 releases gone from 8 platforms",
	}, f.listAlertSubjects(t))
}

func testReleaseDayRaisesNoShow(t *testing.T, f *fixture) {
	releases := getJSON[[]devdb.Release](t, f.Console+"/releases", "")
	upcoming, _ := lo.Find(releases, func(release devdb.Release) bool { return release.IsAwaitingLaunch })

	postJSON(t, f.Console+"/release-day", object{"upc": upcoming.UPC})
	f.runChecks(t, upcoming.ArtistID, 2)

	assert.Equal(t, []string{"North of June: Thaw hasn’t arrived on 8 platforms"}, f.listAlertSubjects(t))
}

func testUnknownScenarioIsRejected(t *testing.T, f *fixture) {
	statusCode, _ := sendRequest(t, http.MethodPost, f.Console+"/scenarios", nil, object{"scenario": "unknown"})

	assert.Equal(t, http.StatusBadRequest, statusCode)
}

func testImportableArtistLinksParse(t *testing.T, f *fixture) {
	links := getJSON[seed.ImportableArtist](t, f.Console+"/importable-artist", "").Links

	require.Len(t, links, 4)
	for code, url := range links {
		parsed, err := link.Parse(url)
		require.NoError(t, err)
		assert.Equal(t, code, parsed.Platform)
	}
}

func testResetRestoresDatabaseAndPlatforms(t *testing.T, f *fixture) {
	artistID := f.getSoloArtist(t).ID
	postJSON(t, f.Console+"/scenarios", object{"scenario": "title_change", "platform": "spotify", "artistId": artistID})
	f.runChecks(t, artistID, 1)

	postJSON(t, f.Console+"/reset", nil)

	f.runChecks(t, artistID, 1)
	assert.Empty(t, f.listMail(t))
	assert.Empty(t, getJSON[object](t, f.API+"/alert-groups", f.signIn(t, "artist@example.com"))["items"])
}

func testConsoleRefusesOtherOrigin(t *testing.T, f *fixture) {
	statusCode, _ := sendRequest(t, http.MethodPost, f.Console+"/reset", http.Header{"Origin": {"http://localhost.example"}}, nil)

	assert.Equal(t, http.StatusForbidden, statusCode)
}

func testPreviewOpensSocketWithCookie(t *testing.T, f *fixture) {
	header := http.Header{"Origin": {"http://localhost:4321"}, "Cookie": {"stillspin_preview_token=" + f.signIn(t, "new@example.com")}}

	socket, response, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(f.API, "http")+"/events", header)

	require.NoError(t, err)
	defer socket.Close()
	defer response.Body.Close()
	assert.Equal(t, http.StatusSwitchingProtocols, response.StatusCode)
}

func testRestartKeepsStandInState(t *testing.T, f *fixture) {
	artist := f.getSoloArtist(t)
	postJSON(t, f.Console+"/scenarios", object{"scenario": "takedown", "platform": "spotify", "artistId": artist.ID})

	require.NoError(t, f.stopServer())
	f.startServer(t)

	f.runChecks(t, artist.ID, 2)
	assert.Equal(t, []string{"Juniper Vale: 20 releases gone from Spotify"}, f.listAlertSubjects(t))
	_, cover := sendRequest(t, http.MethodGet, f.API+artist.CoverURL, nil, nil)
	assert.Equal(t, "image/png", http.DetectContentType(cover))
}
