package youtube

import (
	"regexp"
	"slices"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/titlematch"
	"stillspin.app/server/internal/platform/trackedition"
)

var editionSuffixPattern = regexp.MustCompile(`( [(\[][^(\[]*[)\]]| - [^-]*)$`)

// groupTracks splits tracks into deliveries. Tracks of one delivery can have different
// dates, so dates split a group only when a repeated title shows that it holds several.
func groupTracks(tracks []artTrack) [][]artTrack {
	var groups [][]artTrack
	for _, sameRelease := range lo.PartitionBy(tracks, func(track artTrack) [2]string { return [2]string{track.provider, track.releaseKey} }) {
		if len(splitRepeatedTitles(sameRelease)) == 1 {
			groups = append(groups, sameRelease)
			continue
		}
		for _, sameDate := range lo.PartitionBy(sameRelease, func(track artTrack) model.ReleaseDate { return track.date }) {
			groups = append(groups, splitCopies(sameDate)...)
		}
	}
	return groups
}

// splitCopies separates deliveries with the same titles, such as an explicit and a clean
// edition, or a single and the later album of its name. It leaves alone an album in which
// a few other tracks share a title.
func splitCopies(tracks []artTrack) [][]artTrack {
	if copies := splitRepeatedTitles(tracks); len(copies) > 1 && titlematch.IsSimilarLength(len(copies[0]), len(copies[1])) {
		return copies
	}
	titleTracks := lo.Filter(tracks, func(track artTrack, _ int) bool { return track.titleKey == track.releaseKey })
	return lo.PartitionBy(tracks, func(track artTrack) bool { return len(titleTracks) > 1 && track.videoID == titleTracks[0].videoID })
}

// splitRepeatedTitles puts the nth track with each title into the nth group.
func splitRepeatedTitles(tracks []artTrack) [][]artTrack {
	counts := map[string]int{}
	return lo.PartitionBy(tracks, func(track artTrack) int {
		counts[track.titleKey]++
		return counts[track.titleKey]
	})
}

// findMatchingGroups returns the live deliveries of the release, the most complete
// first, each in the release's track order.
func findMatchingGroups(tracks []artTrack, query platform.ReleaseQuery) [][]artTrack {
	releaseKeys := []string{titlematch.GetKey(query.Title), titlematch.GetKey(lo.FromPtr(query.StoredEdition).Title)}
	shortReleaseKey := titlematch.GetKey(editionSuffixPattern.ReplaceAllString(query.Title, ""))
	recordingKeys := listRecordingKeys(query)
	countRecordings := func(group []artTrack) int {
		return lo.CountBy(group, func(track artTrack) bool { return slices.Contains(recordingKeys, track.titleKey) })
	}

	groups := lo.Filter(groupTracks(tracks), func(group []artTrack, _ int) bool {
		releaseKey := group[0].releaseKey
		if releaseKey == "" || !slices.ContainsFunc(group, artTrack.isPlayable) {
			return false
		}
		if slices.Contains(releaseKeys, releaseKey) {
			return len(recordingKeys) == 0 || titlematch.IsSameTrackList(countRecordings(group), len(group), len(recordingKeys))
		}
		// A description can lack "(Deluxe)". Requiring every track keeps the standard edition out.
		return releaseKey == shortReleaseKey && len(group) == len(recordingKeys) && countRecordings(group) == len(group)
	})
	for _, group := range groups {
		slices.SortStableFunc(group, func(a, b artTrack) int {
			return slices.Index(recordingKeys, a.titleKey) - slices.Index(recordingKeys, b.titleKey)
		})
	}
	slices.SortStableFunc(groups, func(a, b []artTrack) int { return countRecordings(b) - countRecordings(a) })
	return groups
}

func listRecordingKeys(query platform.ReleaseQuery) []string {
	return lo.Compact(lo.Map(query.Recordings, func(recording model.Recording, _ int) string { return titlematch.GetKey(recording.Title) }))
}

// buildEdition describes tracks, at least one of which is playable. stored is the
// edition that they belonged to before, or the zero value.
func buildEdition(tracks []artTrack, stored model.Edition, request platform.Request) model.Edition {
	selectText := func(storedText string, getText func(artTrack) string) string {
		return trackedition.SelectValue(storedText, lo.Map(tracks, func(track artTrack, _ int) string { return getText(track) }))
	}
	firstPlayable, _ := lo.Find(tracks, artTrack.isPlayable)
	edition := model.Edition{
		ID:         stored.ID,
		URL:        "https://music.youtube.com/watch?v=" + firstPlayable.videoID,
		Title:      selectText(stored.Title, func(track artTrack) string { return track.releaseTitle }),
		ArtistName: selectText(stored.ArtistName, func(track artTrack) string { return lo.FirstOrEmpty(track.artistNames) }),
		Date:       model.ReleaseDate(selectText(string(stored.Date), func(track artTrack) string { return string(track.date) })),
		Provider:   selectText(stored.Provider, func(track artTrack) string { return track.provider }),
		Profiles:   listProfiles(tracks, request),
		TrackCount: len(tracks),
		MatchedBy:  model.MatchedByTitle,
		Tracks: lo.Map(tracks, func(track artTrack, _ int) model.EditionTrack {
			return model.EditionTrack{ID: track.videoID, Title: track.title, Playability: track.playability}
		}),
	}
	if edition.ID == "" {
		edition.ID = trackedition.SelectID(edition.Tracks, request.ScannedEditions)
	}
	return edition
}

// listProfiles leaves out a collaborator's channel. A video has one channel, so
// being filed there does not show that the artist's credit is missing.
func listProfiles(tracks []artTrack, request platform.Request) []model.Profile {
	tracks = lo.UniqBy(tracks, func(track artTrack) string { return track.channelID })
	return lo.FilterMap(tracks, func(track artTrack, _ int) (model.Profile, bool) {
		profile := convertChannel(track.channelID, track.channelTitle)
		hasArtistName := isTopicChannel(track.channelTitle) && model.IsSameText(profile.Name, request.ArtistName)
		return profile, hasArtistName || profile.IsShared || slices.Contains(request.ProfileIDs, profile.ID)
	})
}
