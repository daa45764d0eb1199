package model

import "time"

// Release is a single, EP or album in an artist's catalog.
type Release struct {
	ID           string
	ArtistID     string
	Title        string
	Type         ReleaseType
	UPC          UPC
	OriginalDate ReleaseDate
	// CoverKey is the cover's object key in the bucket, or empty.
	CoverKey string
	// DistributorID is nil while the release follows the artist's distributor.
	DistributorID *string
	// IsAwaitingLaunch is true from an import before the release date until the
	// release is live everywhere. Only such a release can raise a no-show alert.
	IsAwaitingLaunch bool
	CreatedAt        time.Time

	Tracks   []Track
	Listings []Listing
}

// Track is one recording at one position of a release.
type Track struct {
	ID        string
	ReleaseID string
	Title     string
	ISRC      ISRC
	Position  int
}

// IsUpcoming reports whether the release date has yet to begin in some time zone.
func (release Release) IsUpcoming(now time.Time) bool {
	return !release.OriginalDate.HasBegunEverywhere(now)
}

// Recordings returns the title and ISRC of each loaded track.
func (release Release) Recordings() []Recording {
	recordings := make([]Recording, len(release.Tracks))
	for index, track := range release.Tracks {
		recordings[index] = Recording{Title: track.Title, ISRC: track.ISRC}
	}
	return recordings
}

// GetListing returns the loaded listing on platform, or the zero value.
func (release Release) GetListing(platform PlatformCode) Listing {
	for _, listing := range release.Listings {
		if listing.Platform == platform {
			return listing
		}
	}
	return Listing{}
}

// GetCoverPath returns the path at which the server serves a cover, or "" for an empty coverKey.
func GetCoverPath(coverKey string) string {
	if coverKey == "" {
		return ""
	}
	return "/covers/" + coverKey
}
