package fakeplatform

import (
	"errors"
	"fmt"
	"slices"

	"stillspin.app/server/dev/fakeplatform/catalog"
	"stillspin.app/server/internal/model"
)

// Scenario names a change to what the platforms show.
type Scenario string

const (
	// ScenarioTakedown removes every edition with the UPC.
	ScenarioTakedown Scenario = "takedown"
	// ScenarioRestore ends the platform's fault and, given a UPC, undoes every scenario on that release.
	ScenarioRestore Scenario = "restore"
	// ScenarioWrongCredit adds a foreign release, the same on each platform, to the artist's profile.
	ScenarioWrongCredit Scenario = "wrong_credit"
	// ScenarioTitleChange appends ChangedTitleSuffix to the published title.
	ScenarioTitleChange Scenario = "title_change"
	// ScenarioDateChange sets the date to seven days after the published date.
	ScenarioDateChange Scenario = "date_change"
	// ScenarioTrackRemoved removes the last published track and lowers the track count.
	ScenarioTrackRemoved Scenario = "track_removed"
	// ScenarioTrackUnplayable makes the last track unplayable and keeps the track count.
	ScenarioTrackUnplayable Scenario = "track_unplayable"
	// ScenarioNamesakeProfile files the release under another artist with the same name.
	ScenarioNamesakeProfile Scenario = "namesake_profile"
	// ScenarioMarketBlock withholds the release from BlockedMarket only.
	ScenarioMarketBlock Scenario = "market_block"
	// ScenarioIDReplaced gives the album and its tracks new IDs.
	ScenarioIDReplaced Scenario = "id_replaced"
	// ScenarioMoveMatch adds an edition from MoveProvider with the same UPC, ISRCs and date.
	ScenarioMoveMatch Scenario = "move_match"
	// ScenarioMoveMismatch adds an edition from MoveProvider with another UPC and other ISRCs.
	ScenarioMoveMismatch Scenario = "move_mismatch"
	// ScenarioMoveOldRemoved removes the editions that MoveProvider did not deliver.
	ScenarioMoveOldRemoved Scenario = "move_old_removed"
	// ScenarioOutage sets FaultServerError.
	ScenarioOutage Scenario = "outage"
	// ScenarioRateLimit sets FaultRateLimit.
	ScenarioRateLimit Scenario = "rate_limit"
)

// Scenarios lists every scenario in display order.
var Scenarios = []Scenario{
	ScenarioTakedown, ScenarioRestore, ScenarioWrongCredit, ScenarioTitleChange, ScenarioDateChange,
	ScenarioTrackRemoved, ScenarioTrackUnplayable, ScenarioNamesakeProfile, ScenarioMarketBlock,
	ScenarioIDReplaced, ScenarioMoveMatch, ScenarioMoveMismatch, ScenarioMoveOldRemoved,
	ScenarioOutage, ScenarioRateLimit,
}

// The reasons for which Apply changes nothing.
var (
	ErrUnknownScenario = errors.New("unknown scenario")
	ErrUnknownPlatform = errors.New("unknown platform")
	ErrUnknownRelease  = errors.New("no release with this UPC was published on the platform")
	ErrOnlyTrack       = errors.New("the release has only one track")
)

var faultScenarios = map[Scenario]Fault{
	ScenarioOutage:    FaultServerError,
	ScenarioRateLimit: FaultRateLimit,
	ScenarioRestore:   FaultNone,
}

var releaseScenarios = map[Scenario]func(content *catalog.Catalog, published catalog.Album){
	ScenarioTakedown:        removeEditions,
	ScenarioRestore:         restoreRelease,
	ScenarioWrongCredit:     addForeignRelease,
	ScenarioTitleChange:     changeTitle,
	ScenarioDateChange:      changeDate,
	ScenarioTrackRemoved:    removeLastTrack,
	ScenarioTrackUnplayable: disableLastTrack,
	ScenarioNamesakeProfile: creditNamesake,
	ScenarioMarketBlock:     blockMarket,
	ScenarioIDReplaced:      replaceIDs,
	ScenarioMoveMatch:       addMatchingEdition,
	ScenarioMoveMismatch:    addMismatchingEdition,
	ScenarioMoveOldRemoved:  removeOldEditions,
}

// RequiresUPC reports whether the scenario cannot be applied without a release.
func (scenario Scenario) RequiresUPC() bool {
	_, setsFault := faultScenarios[scenario]
	return !setsFault
}

// Apply runs scenario on one platform or on AllPlatforms. upc can be empty unless
// the scenario requires it. Every error describes invalid input.
func (platforms *Platforms) Apply(scenario Scenario, code model.PlatformCode, upc model.UPC) error {
	if !slices.Contains(Scenarios, scenario) {
		return fmt.Errorf("%w %q", ErrUnknownScenario, scenario)
	}
	if code != AllPlatforms && !code.IsValid() {
		return fmt.Errorf("%w %q", ErrUnknownPlatform, code)
	}
	if scenario.RequiresUPC() || (scenario == ScenarioRestore && upc != "") {
		if err := platforms.changeRelease(scenario, code, model.NormalizeUPC(string(upc))); err != nil {
			return fmt.Errorf("apply %s to UPC %q: %w", scenario, upc, err)
		}
	}
	if fault, setsFault := faultScenarios[scenario]; setsFault {
		platforms.SetFault(code, fault)
	}
	return nil
}

func (platforms *Platforms) changeRelease(scenario Scenario, code model.PlatformCode, upc model.UPC) error {
	publishedAlbums := map[*catalog.Catalog]catalog.Album{}
	for _, server := range platforms.selectServers(code) {
		album, isPublished := server.content.GetPublishedAlbum(upc)
		if !isPublished {
			continue
		}
		if scenario == ScenarioTrackRemoved && len(album.Tracks) == 1 {
			return ErrOnlyTrack
		}
		publishedAlbums[server.content] = album
	}
	if len(publishedAlbums) == 0 {
		return ErrUnknownRelease
	}
	for content, album := range publishedAlbums {
		releaseScenarios[scenario](content, album)
	}
	return nil
}
