package albumlookup

import (
	"slices"
	"strings"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

// ListPaddedBarcodes returns upc with 12, 13 and 14 digits, for a search that compares strings.
func ListPaddedBarcodes(upc model.UPC) []string {
	return lo.Uniq([]string{upc.PadTo(12), upc.PadTo(13), upc.PadTo(14)})
}

// ToPlayability converts an optional "is playable" field.
func ToPlayability(isPlayable *bool) model.Playability {
	switch {
	case isPlayable == nil:
		return model.PlayabilityUnknown
	case *isPlayable:
		return model.Playable
	default:
		return model.Unplayable
	}
}

// CombinePlayability returns an album's playability from that of its tracks. One
// playable track makes it playable, and it is unplayable only on evidence about every track.
func CombinePlayability(tracks []model.EditionTrack) model.Playability {
	precedence := []model.Playability{model.Playable, model.PlayabilityUnknown, model.BlockedInMarket, model.Unplayable}
	return lo.FindOrElse(precedence, model.PlayabilityUnknown, func(playability model.Playability) bool {
		return containsPlayability(tracks, playability)
	})
}

// JoinProfileNames returns the known names as one artist credit.
func JoinProfileNames(profiles []model.Profile) string {
	names := lo.Map(profiles, func(profile model.Profile, _ int) string { return profile.Name })
	return strings.Join(lo.Compact(names), ", ")
}

// IsVariousArtists recognizes the compilation profile where the platform documents no ID for it.
func IsVariousArtists(profileName string) bool {
	return strings.EqualFold(profileName, "Various Artists")
}

func containsPlayability(tracks []model.EditionTrack, playability model.Playability) bool {
	return slices.ContainsFunc(tracks, func(track model.EditionTrack) bool { return track.Playability == playability })
}
