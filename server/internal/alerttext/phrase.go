package alerttext

import (
	"fmt"
	"regexp"
	"strings"

	"github.com/samber/lo"
	"golang.org/x/text/language"
	"golang.org/x/text/language/display"

	"stillspin.app/server/internal/model"
)

const maxNamedPlatformCount = 2

var countryWithArticlePattern = regexp.MustCompile(`^(United |Netherlands|Philippines|Bahamas|Gambia|Maldives)|( Islands| Republic)$`)

// FormatPlatforms names one or two platforms and counts more.
func FormatPlatforms(platforms []model.PlatformCode) string {
	if len(platforms) > maxNamedPlatformCount {
		return FormatCount(len(platforms), "platform")
	}
	return JoinPlatformNames(platforms)
}

// JoinPlatformNames returns "Spotify, Deezer and TIDAL".
func JoinPlatformNames(platforms []model.PlatformCode) string {
	return joinWords(lo.Map(platforms, func(code model.PlatformCode, _ int) string { return code.DisplayName() }))
}

func formatProfiles(platforms []model.PlatformCode) string {
	if len(platforms) == 1 {
		return fmt.Sprintf("your %s profile", platforms[0].DisplayName())
	}
	return "your profile on " + FormatPlatforms(platforms)
}

// formatReleases returns the release's title with singularSuffix, or the release count with pluralSuffix.
func formatReleases(group model.AlertGroup, singularSuffix, pluralSuffix string) string {
	if group.ReleaseCount > 1 {
		return FormatCount(group.ReleaseCount, "release") + pluralSuffix
	}
	return CollapseWhitespace(group.FirstAlert.Release.Title) + singularSuffix
}

// formatTracks relies on FirstAlert having the most tracks of the group's alerts.
func formatTracks(group model.AlertGroup, singularSuffix, pluralSuffix string) string {
	recordings := group.FirstAlert.Evidence.Recordings
	switch len(recordings) {
	case 0:
		return "A track" + singularSuffix
	case 1:
		return quoteTitle(recordings[0].Title) + singularSuffix
	default:
		return quoteTitle(recordings[0].Title) + " and " + FormatCount(len(recordings)-1, "other track") + pluralSuffix
	}
}

func formatForeignRelease(evidence model.Evidence) string {
	if evidence.FoundTitle == "" {
		return "Someone else’s release"
	}
	return quoteTitle(evidence.FoundTitle)
}

func formatChangedFields(changes []model.FieldChange) string {
	if len(changes) == 0 {
		return "release details"
	}
	return joinWords(lo.Map(changes, func(change model.FieldChange, _ int) string { return fieldNames[change.Field] }))
}

// formatCountry returns the English name of an ISO 3166-1 code as it follows "in".
func formatCountry(market string) string {
	region, err := language.ParseRegion(market)
	if err != nil {
		return "your country"
	}
	name := display.English.Regions().Name(region)
	if countryWithArticlePattern.MatchString(name) {
		return "the " + name
	}
	return name
}

func quoteTitle(title string) string {
	return "“" + CollapseWhitespace(title) + "”"
}

func joinWords(words []string) string {
	lastIndex := len(words) - 1
	if lastIndex < 1 {
		return strings.Join(words, "")
	}
	return strings.Join(words[:lastIndex], ", ") + " and " + words[lastIndex]
}

// capitalize expects text that starts with an ASCII letter.
func capitalize(text string) string {
	return strings.ToUpper(text[:1]) + text[1:]
}
