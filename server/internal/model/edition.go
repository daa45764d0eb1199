package model

import "slices"

// ReleaseType is the format of a release.
type ReleaseType string

const (
	ReleaseSingle ReleaseType = "single"
	ReleaseEP     ReleaseType = "ep"
	ReleaseAlbum  ReleaseType = "album"
)

const (
	maxSingleTrackCount = 3
	maxEPTrackCount     = 6
)

// InferReleaseType returns the type that stores give a release of trackCount tracks.
func InferReleaseType(trackCount int) ReleaseType {
	switch {
	case trackCount <= maxSingleTrackCount:
		return ReleaseSingle
	case trackCount <= maxEPTrackCount:
		return ReleaseEP
	default:
		return ReleaseAlbum
	}
}

// MatchMethod is the evidence that ties an edition to a release.
type MatchMethod string

const (
	MatchedByUPC   MatchMethod = "upc"
	MatchedByISRC  MatchMethod = "isrc"
	MatchedByTitle MatchMethod = "title"
)

// Playability is what a platform shows about one track in the artist's market.
type Playability string

const (
	// PlayabilityUnknown is neither a hit nor a miss for the track.
	PlayabilityUnknown Playability = ""
	Playable           Playability = "playable"
	// Unplayable means that the platform gives no cause.
	Unplayable Playability = "unplayable"
	// BlockedInMarket means that the platform shows the track as available in other countries.
	BlockedInMarket Playability = "blocked_in_market"
	// PlaybackRestricted is SoundCloud's "blocked": third-party playback is off, but
	// the track can still be live on the site. It is a detail change, never a miss.
	PlaybackRestricted Playability = "restricted"
)

// Edition is one release as one platform shows it. A field that the platform
// does not expose has its zero value.
type Edition struct {
	// ID is the platform's album ID. A platform without albums uses the ID of the
	// first track at discovery, and keeps it while any of those tracks remains.
	ID         string      `json:"id"`
	URL        string      `json:"url"`
	Title      string      `json:"title"`
	ArtistName string      `json:"artistName"`
	Profiles   []Profile   `json:"profiles,omitempty"`
	UPC        UPC         `json:"upc,omitempty"`
	Date       ReleaseDate `json:"date,omitempty"`
	Type       ReleaseType `json:"type,omitempty"`
	// TrackCount includes unplayable tracks and excludes videos.
	TrackCount int            `json:"trackCount"`
	Tracks     []EditionTrack `json:"tracks,omitempty"`
	CoverURL   string         `json:"coverUrl,omitempty"`
	// Provider is the company that delivered the edition.
	Provider  string      `json:"provider,omitempty"`
	MatchedBy MatchMethod `json:"matchedBy,omitempty"`
}

// EditionTrack is one track of an Edition.
type EditionTrack struct {
	ID    string `json:"id"`
	Title string `json:"title"`
	ISRC  ISRC   `json:"isrc,omitempty"`
	// ProfileIDs is empty when the platform gives no credits per track.
	ProfileIDs  []string    `json:"profileIds,omitempty"`
	Playability Playability `json:"playability,omitempty"`
}

// Profile is an artist page on a platform.
type Profile struct {
	ID   string `json:"id"`
	Name string `json:"name"`
	URL  string `json:"url,omitempty"`
	// IsShared marks Various Artists and YouTube's shared Topic channels.
	IsShared bool `json:"isShared,omitempty"`
}

// HasID reports whether editionID identifies the edition. On a platform without
// albums, any of its tracks can have given it its ID.
func (edition Edition) HasID(editionID string) bool {
	return edition.ID == editionID || slices.ContainsFunc(edition.Tracks, func(track EditionTrack) bool { return track.ID == editionID })
}

// ISRCs returns the known ISRCs in track order.
func (edition Edition) ISRCs() []ISRC {
	isrcs := make([]ISRC, 0, len(edition.Tracks))
	for _, track := range edition.Tracks {
		if track.ISRC != "" {
			isrcs = append(isrcs, track.ISRC)
		}
	}
	return isrcs
}

// ProfileIDs returns the ID of each profile that the edition credits.
func (edition Edition) ProfileIDs() []string {
	return listProfileIDs(edition.Profiles)
}

func listProfileIDs(profiles []Profile) []string {
	profileIDs := make([]string, len(profiles))
	for index, profile := range profiles {
		profileIDs[index] = profile.ID
	}
	return profileIDs
}
