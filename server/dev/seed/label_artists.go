package seed

import (
	"time"

	"stillspin.app/server/dev/fakeplatform"
	"stillspin.app/server/internal/model"
)

// harborLanterns is red, with every alert type, three reports and a move that mismatches.
var harborLanterns = artistSpec{
	number: 12, name: "Harbor Lanterns", distributorID: "distrokid",
	releases: []releaseSpec{
		{"Low Tide Radio", "2026-09-18", 10, "sunset", "dusk"},
		{"Paper Mountains", "2026-06-05", 1, "mountains", "paper"},
		{"Second Moon", "2026-02-13", 5, "rings", "plum"},
		{"Undertow", "2025-11-07", 2, "waves", "lagoon"},
		{"Rooms We Rented", "2025-03-21", 9, "squares", "mustard"},
		{"Half Light", "2024-10-11", 4, "diagonal", "violet"},
		{"Slack Water", "2024-05-17", 1, "sails", "glacier"},
		{"Foghorn Lullaby", "2023-12-01", 2, "crescent", "forest"},
		{"The Long Pier", "2023-04-14", 8, "stairs", "blush"},
		{"Gull Season", "2022-08-26", 1, "dunes", "ember"},
		{"Tin Roof Choir", "2022-02-04", 2, "equalizer", "graphite"},
		{"First Crossing", "2021-06-18", 4, "arches", "mint"},
	},
	playHistory: func(h *history) {
		h.runCheck(30 * day)

		h.confirmTakedown(9*day+3*time.Hour, fakeplatform.ScenarioTrackUnplayable, []string{"Half Light"}, model.PlatformSpotify)
		h.createReport(model.ReportSentByUser, h.readNewestAlert(), "Half Light")

		h.startMove("Rooms We Rented", "cdbaby")
		h.applyScenario(fakeplatform.ScenarioMoveMatch, "Rooms We Rented",
			model.PlatformSpotify, model.PlatformAppleMusic, model.PlatformYouTubeMusic, model.PlatformAmazonMusic, model.PlatformDeezer)
		h.applyScenario(fakeplatform.ScenarioMoveMismatch, "Rooms We Rented", model.PlatformTidal)
		h.runCheck(3*day + 97*time.Minute)
		h.readNewestAlert()

		h.applyScenario(fakeplatform.ScenarioTitleChange, "Second Moon", model.PlatformAppleMusic)
		h.applyScenario(fakeplatform.ScenarioDateChange, "Second Moon", model.PlatformAppleMusic)
		h.runCheck(2*day + 312*time.Minute)
		h.readNewestAlert()

		earlyTitles := []string{"Gull Season", "Tin Roof Choir", "First Crossing"}
		h.confirmTakedown(day+141*time.Minute, fakeplatform.ScenarioTakedown, earlyTitles, model.PlatformAmazonMusic)
		h.createReport(model.ReportSentByUser, h.readNewestAlert(), earlyTitles...)

		h.publishForeignSingle("Midnight Drive", 901, model.PlatformSpotify)
		h.runCheck(5*time.Hour + 8*time.Minute)

		h.confirmTakedown(62*time.Minute, fakeplatform.ScenarioTakedown, []string{"Low Tide Radio"}, model.PlatformDeezer)
		h.createReport(model.ReportDraft, h.getNewestUnreadGroup(), "Low Tide Radio")
		h.runCheck(12 * time.Minute)
	},
}

// velvetAtlas is amber, with both kinds of wrong credit and a move that is still waiting.
var velvetAtlas = artistSpec{
	number: 23, name: "Velvet Atlas", distributorID: "ditto",
	releases: []releaseSpec{
		{"Meridian Hotel", "2026-08-07", 9, "diagonal", "neon"},
		{"Night Bus to Lisbon", "2026-03-27", 1, "crescent", "cobalt"},
		{"Soft Borders", "2025-09-12", 5, "dots", "lilac"},
		{"Dust and Neon", "2025-01-24", 2, "dunes", "apricot"},
		{"Legend Not to Scale", "2024-04-05", 8, "arches", "plum"},
	},
	playHistory: func(h *history) {
		h.runCheck(24 * day)

		h.applyScenario(fakeplatform.ScenarioNamesakeProfile, "Night Bus to Lisbon", model.PlatformSpotify)
		h.runCheck(4*day + 203*time.Minute)
		h.readNewestAlert()
		h.startMove("Soft Borders", "tunecore")

		h.publishForeignSingle("Rain Sounds for Focus", 902, model.PlatformSpotify, model.PlatformAppleMusic, model.PlatformDeezer)
		h.runCheck(9*time.Hour + 7*time.Minute)
		h.runCheck(7 * time.Minute)
	},
}

// northOfJune is green, with an upcoming release, a listing marked as not
// delivered, and a sent report whose problem has ended.
var northOfJune = artistSpec{
	number: 34, name: "North of June", distributorID: "routenote",
	releases: []releaseSpec{
		{"Thaw", upcomingDate, 4, "waves", "forest"},
		{"Porch Light", "2026-07-10", 1, "rays", "mustard"},
		{"Field Notes", "2025-10-03", 8, "dunes", "mint"},
		{"Longest Day", "2025-06-20", 2, "sunset", "blush"},
		{"Cabin Demos", "2024-11-15", 4, "mountains", "glacier"},
	},
	playHistory: func(h *history) {
		h.applyScenario(fakeplatform.ScenarioTakedown, "Thaw", fakeplatform.AllPlatforms)
		h.applyScenario(fakeplatform.ScenarioTakedown, "Cabin Demos", model.PlatformPandora)
		h.runCheck(18 * day)
		h.markNotDelivered("Cabin Demos", model.PlatformPandora)

		h.confirmTakedown(5*day+4*time.Hour, fakeplatform.ScenarioTakedown, []string{"Field Notes"}, model.PlatformTidal)
		h.createReport(model.ReportSentByUser, h.readNewestAlert(), "Field Notes")
		h.applyScenario(fakeplatform.ScenarioRestore, "Field Notes", model.PlatformTidal)
		h.runCheck(2*day + 38*time.Minute)
		h.runCheck(16 * time.Minute)
	},
}

// staticOrchard is grey.
var staticOrchard = artistSpec{
	number: 45, name: "Static Orchard", distributorID: "tunecore",
	releases: []releaseSpec{
		{"Test Pattern", "2025-05-09", 7, "squares", "apricot"},
		{"Windfall", "2024-09-27", 1, "dots", "forest"},
		{"Grafted", "2024-01-19", 4, "equalizer", "paper"},
	},
	playHistory: func(h *history) {
		h.runCheck(6*time.Hour + 24*time.Minute)
		h.stopMonitoring()
	},
}
