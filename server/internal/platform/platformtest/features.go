package platformtest

import "stillspin.app/server/internal/model"

// features describes what one platform shows, which selects the contract cases that apply to its adapter.
type features struct {
	// ShowsUnplayableAlbum means that an album without a playable track is absent.
	ShowsUnplayableAlbum bool
	// ShowsUnplayableTrack means that each track of a live album is playable or unplayable.
	ShowsUnplayableTrack bool
	// CountsUnplayableTracks means that an album's track count includes them.
	CountsUnplayableTracks bool
	// AppliesMarket means that an album withheld from the market is absent there.
	AppliesMarket bool
	// ShowsMarketBlock means that such a lookup also reports the block as its cause.
	ShowsMarketBlock bool
	// ShowsGuestAppearances means that a scan includes other artists' albums with a track that credits the profile.
	ShowsGuestAppearances bool
	// MatchesByTitle means that the platform shows neither UPCs nor ISRCs.
	MatchesByTitle bool
	// ProfilePageSize is the number of one-track releases on a page of the profile.
	ProfilePageSize int
	// TrackPageSize is the number of tracks on a page of an album, or 0 when tracks are not listed.
	TrackPageSize int
}

var featuresByPlatform = map[model.PlatformCode]features{
	model.PlatformSpotify: {
		CountsUnplayableTracks: true,
		ShowsUnplayableAlbum:   true,
		ShowsUnplayableTrack:   true,
		AppliesMarket:          true,
		ShowsGuestAppearances:  true,
		ProfilePageSize:        10,
		TrackPageSize:          50,
	},
	model.PlatformAppleMusic: {
		CountsUnplayableTracks: true,
		ShowsUnplayableAlbum:   true,
		ShowsUnplayableTrack:   true,
		AppliesMarket:          true,
		ShowsGuestAppearances:  true,
		ProfilePageSize:        100,
		TrackPageSize:          300,
	},
	model.PlatformYouTubeMusic: {
		ShowsUnplayableAlbum: true,
		ShowsUnplayableTrack: true,
		AppliesMarket:        true,
		ShowsMarketBlock:     true,
		MatchesByTitle:       true,
		ProfilePageSize:      50,
		TrackPageSize:        50,
	},
	model.PlatformAmazonMusic: {
		CountsUnplayableTracks: true,
		ShowsUnplayableAlbum:   true,
		ShowsUnplayableTrack:   true,
		AppliesMarket:          true,
		ShowsMarketBlock:       true,
		ShowsGuestAppearances:  true,
		ProfilePageSize:        100,
		TrackPageSize:          100,
	},
	model.PlatformDeezer: {
		CountsUnplayableTracks: true,
		ShowsUnplayableAlbum:   true,
		ShowsUnplayableTrack:   true,
		AppliesMarket:          true,
		ShowsMarketBlock:       true,
		ProfilePageSize:        25,
		TrackPageSize:          25,
	},
	model.PlatformTidal: {
		CountsUnplayableTracks: true,
		ShowsUnplayableAlbum:   true,
		ShowsUnplayableTrack:   true,
		AppliesMarket:          true,
		ProfilePageSize:        20,
		TrackPageSize:          20,
	},
	model.PlatformSoundCloud: {
		ShowsUnplayableAlbum: true,
		ShowsUnplayableTrack: true,
		ProfilePageSize:      200,
		TrackPageSize:        200,
	},
	model.PlatformPandora: {
		AppliesMarket:   true,
		MatchesByTitle:  true,
		ProfilePageSize: 50,
	},
}
