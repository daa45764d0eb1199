package alerttext

import (
	"fmt"

	"stillspin.app/server/internal/model"
)

func describeCurrentGroup(group model.AlertGroup) Text {
	evidence := group.FirstAlert.Evidence
	platforms := FormatPlatforms(group.Platforms)
	switch group.Kind {
	case model.KindReleaseRemoved:
		return Text{
			Title:   fmt.Sprintf("%s gone from %s", formatReleases(group, " is", ""), platforms),
			Summary: "Missing on two checks in a row",
		}
	case model.KindMarketBlocked:
		return Text{
			Title:   fmt.Sprintf("%s blocked on %s in %s", formatReleases(group, " is", ""), platforms, formatCountry(evidence.Market)),
			Summary: "Still available in other countries",
		}
	case model.KindTrackUnplayable:
		return describeUnplayableTracks(group)
	case model.KindReleaseNoShow:
		return Text{
			Title:   fmt.Sprintf("%s arrived on %s", formatReleases(group, " hasn’t", " haven’t"), platforms),
			Summary: "Release day has begun in every time zone",
		}
	case model.KindForeignRelease:
		return Text{
			Title:   fmt.Sprintf("%s is on %s", formatForeignRelease(evidence), formatProfiles(group.Platforms)),
			Summary: summarizeForeignRelease(evidence),
		}
	case model.KindMisfiledRelease:
		return Text{
			Title:   fmt.Sprintf("%s on someone else’s profile on %s", formatReleases(group, " is", " are"), platforms),
			Summary: "Live, but not credited to your profile",
		}
	case model.KindDetailsChanged:
		return Text{
			Title:   fmt.Sprintf("%s changed on %s", formatReleases(group, "", ""), platforms),
			Summary: capitalize(formatChangedFields(evidence.Changes)),
		}
	case model.KindMoveMismatch:
		return Text{
			Title:   fmt.Sprintf("The new version of %s doesn’t match on %s", formatReleases(group, "", ""), platforms),
			Summary: "Different " + formatChangedFields(evidence.Changes),
		}
	}
	return Text{}
}

func describeEndedGroup(group model.AlertGroup) Text {
	platforms := FormatPlatforms(group.Platforms)
	releases := formatReleases(group, " is", " are")
	switch group.Kind {
	case model.KindReleaseRemoved:
		return Text{Title: fmt.Sprintf("%s back on %s", releases, platforms), Summary: "Found live again"}
	case model.KindMarketBlocked:
		return Text{
			Title:   fmt.Sprintf("%s back on %s in %s", releases, platforms, formatCountry(group.FirstAlert.Evidence.Market)),
			Summary: "No longer blocked",
		}
	case model.KindTrackUnplayable:
		return Text{
			Title:   fmt.Sprintf("%s back on %s", formatTracks(group, " is", " are"), platforms),
			Summary: "Playable again",
		}
	case model.KindReleaseNoShow:
		return Text{Title: fmt.Sprintf("%s now live on %s", releases, platforms), Summary: "Arrived late"}
	case model.KindForeignRelease:
		return Text{
			Title:   fmt.Sprintf("%s is no longer on %s", formatForeignRelease(group.FirstAlert.Evidence), formatProfiles(group.Platforms)),
			Summary: "It wasn’t there on a later check",
		}
	case model.KindMisfiledRelease:
		return Text{Title: fmt.Sprintf("%s now on %s", releases, formatProfiles(group.Platforms)), Summary: "Credited to you"}
	case model.KindDetailsChanged:
		return Text{
			Title:   fmt.Sprintf("%s changed back on %s", formatReleases(group, "", ""), platforms),
			Summary: "The earlier details are showing again",
		}
	case model.KindMoveMismatch:
		return Text{
			Title:   fmt.Sprintf("The mismatch for %s has cleared on %s", formatReleases(group, "", ""), platforms),
			Summary: "Move Guard shows where the new version stands",
		}
	}
	return Text{}
}

func describeUnplayableTracks(group model.AlertGroup) Text {
	title := fmt.Sprintf("%s won’t play on %s", formatTracks(group, "", ""), FormatPlatforms(group.Platforms))
	// The first alert's market says nothing about the group's other alerts.
	if market := group.FirstAlert.Evidence.Market; market != "" && group.AlertCount == 1 {
		return Text{Title: title + " in " + formatCountry(market), Summary: "Still available in other countries"}
	}
	return Text{Title: title, Summary: formatReleases(group, " is", " are") + " still listed"}
}

func summarizeForeignRelease(evidence model.Evidence) string {
	if evidence.MatchedBy == model.MatchedByTitle {
		return "Its title doesn’t match any of your tracks"
	}
	return "It isn’t in any of your releases"
}
