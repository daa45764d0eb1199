package seed

import "time"

// juniperVale's releases have at least two tracks, so every scenario applies to each.
var juniperVale = artistSpec{
	number: 56, name: "Juniper Vale", distributorID: "ditto",
	releases: []releaseSpec{
		{"Glasshouse", "2026-10-02", 10, "arches", "forest"},
		{"Slow Comet", "2026-07-24", 2, "crescent", "neon"},
		{"Marmalade Sky", "2026-05-08", 2, "sunset", "apricot"},
		{"Salt Flats", "2026-01-30", 5, "dunes", "blush"},
		{"Dial Tone", "2025-10-17", 2, "equalizer", "cobalt"},
		{"Everything in Boxes", "2025-06-13", 9, "squares", "mint"},
		{"Regatta", "2025-04-04", 2, "sails", "dusk"},
		{"Heatwave", "2025-01-10", 3, "dunes", "ember"},
		{"Fifth Floor Walk-Up", "2024-09-20", 4, "stairs", "lilac"},
		{"Confetti", "2024-06-28", 2, "dots", "paper"},
		{"Night Swimming Club", "2024-03-15", 8, "waves", "cobalt"},
		{"Orbit", "2023-11-10", 2, "rings", "graphite"},
		{"Above the Treeline", "2023-08-04", 5, "mountains", "lagoon"},
		{"Two Minds", "2023-04-21", 2, "diagonal", "mustard"},
		{"Café Lumière", "2023-01-13", 2, "rays", "apricot"},
		{"Static on the Line", "2022-09-09", 10, "equalizer", "plum"},
		{"Sleepwalker", "2022-05-20", 2, "crescent", "violet"},
		{"Ice Road", "2022-01-28", 4, "waves", "glacier"},
		{"Arcade", "2021-08-13", 2, "sunset", "neon"},
		{"Bedroom Tapes", "2021-03-05", 6, "rings", "blush"},
	},
	playHistory: func(h *history) {
		h.runCheck(45 * day)
		h.runCheck(9 * time.Minute)
	},
}

var copperWren = artistSpec{
	number: 67, name: "Copper Wren", distributorID: "cdbaby",
	releases: []releaseSpec{
		{"Hedgerow", "2025-08-22", 8, "dunes", "forest"},
		{"Dawn Chorus", "2025-02-14", 1, "rays", "mint"},
		{"Migration", "2024-07-12", 4, "sails", "paper"},
		{"Wire and Wool", "2023-10-06", 2, "waves", "plum"},
	},
	playHistory: func(h *history) {
		h.runCheck(10*time.Hour + 41*time.Minute)
	},
}
