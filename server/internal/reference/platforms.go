package reference

import "stillspin.app/server/internal/model"

// Platform holds the addresses at which an artist reaches one platform.
type Platform struct {
	Code             model.PlatformCode
	DashboardLabel   string
	DashboardURL     string
	CopyrightChannel ReportChannel
	// WrongProfileChannel is empty where a mapping request goes through the distributor.
	WrongProfileChannel ReportChannel
}

// ReportChannel is where a platform accepts one kind of report. Either field can be empty.
type ReportChannel struct {
	Email string
	URL   string
}

// Platforms is in the order of model.AllPlatforms.
var Platforms = []Platform{
	{
		Code:           model.PlatformSpotify,
		DashboardLabel: "Spotify for Artists",
		DashboardURL:   "https://artists.spotify.com",
		CopyrightChannel: ReportChannel{
			Email: "infringement-claim@spotify.com",
			URL:   "https://www.spotify.com/us/legal/intellectual-property-policy/",
		},
		WrongProfileChannel: ReportChannel{URL: "https://artists.spotify.com/c/content-mismatch"},
	},
	{
		Code:             model.PlatformAppleMusic,
		DashboardLabel:   "Apple Music for Artists",
		DashboardURL:     "https://artists.apple.com",
		CopyrightChannel: ReportChannel{URL: "https://www.apple.com/legal/intellectual-property/dispute-forms/index.html"},
	},
	{
		Code:           model.PlatformYouTubeMusic,
		DashboardLabel: "YouTube Studio",
		DashboardURL:   "https://studio.youtube.com",
		CopyrightChannel: ReportChannel{
			Email: "copyright@youtube.com",
			URL:   "https://support.google.com/youtube/answer/2807622",
		},
	},
	{
		Code:           model.PlatformAmazonMusic,
		DashboardLabel: "Amazon Music for Artists",
		DashboardURL:   "https://artists.amazonmusic.com",
		CopyrightChannel: ReportChannel{
			Email: "copyright@amazon.com",
			URL:   "https://account-status.amazon.com/gp/help/music/report/copyright",
		},
	},
	{
		Code:             model.PlatformDeezer,
		DashboardLabel:   "Deezer for Creators",
		DashboardURL:     "https://creators.deezer.com",
		CopyrightChannel: ReportChannel{Email: "dmca@deezer.com"},
	},
	{
		Code:           model.PlatformTidal,
		DashboardLabel: "TIDAL Artist Home",
		DashboardURL:   "https://artists.tidal.com",
		// No form or agent address is known, so the user is sent to the terms.
		CopyrightChannel: ReportChannel{URL: "https://tidal.com/terms"},
	},
	{
		Code:           model.PlatformSoundCloud,
		DashboardLabel: "SoundCloud for Artists",
		DashboardURL:   "https://artists.soundcloud.com",
		CopyrightChannel: ReportChannel{
			Email: "copyrightagent@soundcloud.com",
			URL:   "https://soundcloud.com/pages/copyright",
		},
	},
	{
		Code:                model.PlatformPandora,
		DashboardLabel:      "Pandora AMP",
		DashboardURL:        "https://amp.pandora.com",
		CopyrightChannel:    ReportChannel{URL: "https://www.pandora.com/legal/intellectual-property/"},
		WrongProfileChannel: ReportChannel{Email: "amp-support@pandora.com"},
	},
}
