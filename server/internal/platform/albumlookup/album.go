package albumlookup

import (
	"cmp"
	"slices"
	"time"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

// Album is an edition together with what the platform shows about its availability.
type Album struct {
	model.Edition
	// Playability applies to the album as a whole, in the requested market.
	Playability model.Playability
	// IsPartial means that the platform withholds some of the tracks.
	IsPartial bool
}

// NewUnverifiedAlbum stands for a response that may describe another edition than the
// requested one. It carries no details and makes the lookup inconclusive.
func NewUnverifiedAlbum() *Album {
	return &Album{Playability: model.PlayabilityUnknown}
}

func (album *Album) isLive() bool {
	return album.Playability == model.Playable
}

func (album *Album) isUnverified() bool {
	return album.Playability == model.PlayabilityUnknown
}

// isPreRelease reports whether only advance tracks of an upcoming album are playable.
func (album *Album) isPreRelease(now time.Time) bool {
	hasWithheldTracks := album.IsPartial || containsPlayability(album.Tracks, model.Unplayable)
	return hasWithheldTracks && !album.Date.HasBegunEverywhere(now)
}

func (album *Album) creditsAny(profileIDs []string) bool {
	return lo.Some(album.ProfileIDs(), profileIDs)
}

// hasISRCs reports whether the album shows all of its tracks, and they have exactly isrcs.
func (album *Album) hasISRCs(isrcs []model.ISRC) bool {
	return !album.IsPartial && lo.ElementsMatch(album.ISRCs(), isrcs)
}

func (album *Album) hasSameProfiles(previous model.Edition) bool {
	return lo.ElementsMatch(album.ProfileIDs(), previous.ProfileIDs())
}

// copyTrackDetails reuses the ISRCs and credits of the previous result, and reports whether
// every track is unchanged, so that no track request is needed.
func (album *Album) copyTrackDetails(previous model.Edition) (isComplete bool) {
	previousTracks := lo.KeyBy(previous.Tracks, func(track model.EditionTrack) string { return track.ID })
	// Track credits can change together with those of the album.
	hasSameProfiles := album.hasSameProfiles(previous)
	isComplete = hasSameProfiles
	for index, track := range album.Tracks {
		previousTrack := previousTracks[track.ID]
		isUnchanged := previousTrack.ISRC != "" && previousTrack.Title == track.Title && previousTrack.Playability == track.Playability
		isComplete = isComplete && (track.ISRC != "" || isUnchanged)
		album.Tracks[index].ISRC = cmp.Or(track.ISRC, previousTrack.ISRC)
		if track.ProfileIDs == nil && hasSameProfiles {
			album.Tracks[index].ProfileIDs = previousTrack.ProfileIDs
		}
	}
	return isComplete
}

// addOmittedTracks lists as unplayable the previous tracks that the platform still
// counts but no longer returns, which is how TIDAL shows an unavailable track.
// A live album without any track is an incomplete response instead.
func (album *Album) addOmittedTracks(previous model.Edition) {
	if album.TrackCount != previous.TrackCount || len(album.Tracks) == 0 || len(album.Tracks) >= album.TrackCount {
		return
	}
	tracks := slices.Clone(album.Tracks)
	for index, previousTrack := range previous.Tracks {
		if !album.containsRecording(previousTrack) {
			previousTrack.Playability = model.Unplayable
			tracks = slices.Insert(tracks, min(index, len(tracks)), previousTrack)
		}
	}
	// A longer list means that tracks were also replaced, so the omitted ones cannot be named.
	if len(tracks) <= album.TrackCount {
		album.Tracks = tracks
	}
}

func (album *Album) containsRecording(other model.EditionTrack) bool {
	return slices.ContainsFunc(album.Tracks, func(track model.EditionTrack) bool {
		return track.ID == other.ID || (track.ISRC != "" && track.ISRC == other.ISRC)
	})
}

// keepArtistName keeps the previous credit when the same profiles are credited and
// either response omitted a name, so that the omission is no detail change.
func (album *Album) keepArtistName(previous model.Edition) {
	isNameOmitted := slices.ContainsFunc(slices.Concat(album.Profiles, previous.Profiles), func(profile model.Profile) bool {
		return profile.Name == ""
	})
	if isNameOmitted && album.hasSameProfiles(previous) {
		album.ArtistName, album.Profiles = previous.ArtistName, previous.Profiles
	}
}

func (album *Album) toEdition(method model.MatchMethod) model.Edition {
	edition := album.Edition
	edition.MatchedBy = method
	return edition
}

// filterLive returns each live album once.
func filterLive(albums []*Album) []*Album {
	liveAlbums := lo.Filter(albums, func(album *Album, _ int) bool { return album.isLive() })
	return lo.UniqBy(liveAlbums, func(album *Album) string { return album.ID })
}
