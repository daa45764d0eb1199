package detection

import (
	"slices"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

// NeedsEditionSearch reports whether the lookup of a release must also find its other editions.
func (state PlatformState) NeedsEditionSearch(releaseID string) bool {
	listing := state.Listings[releaseID]
	return lo.HasKey(state.Moves, releaseID) || (listing.IsAwaitingNewVersion && !listing.State.IsLive())
}

// applyMove updates the move's row for this platform. It returns the listing and the lookup
// as the listing rules must see them: a release is live while either version is.
func (e *evaluator) applyMove(move model.Move, release model.Release, listing model.Listing, lookup model.Lookup) (model.Listing, model.Lookup) {
	if lookup.Outcome == model.OutcomeInconclusive {
		return listing, lookup
	}
	previous := e.getMovePlatform(move)
	versions := e.listVersions(release, lookup)
	row := reviseOldEditions(move.Reason, previous, listing, lookup.Edition, versions)
	oldVersions, candidates := lo.FilterReject(versions, func(edition model.Edition, _ int) bool { return isOldEdition(row, edition) })

	// A duplicate with another UPC, such as a clean edition, is not the version being replaced.
	isOldVersionSeen := slices.ContainsFunc(oldVersions, func(edition model.Edition) bool {
		return edition.UPC == "" || edition.UPC == move.Kit.UPC || isSameEdition(listing.Edition, edition)
	})
	if isOldVersionSeen || lookup.IsEditionSearchComplete {
		row.IsOldVersionLive = isOldVersionSeen
	}
	isNewVersionSeen := slices.ContainsFunc(candidates, func(edition model.Edition) bool { return isSameEdition(row.NewEdition, edition) })
	if row.NewEdition == nil || isNewVersionSeen || lookup.IsEditionSearchComplete {
		row = e.selectNewVersion(move, row, candidates, isOldVersionSeen)
		e.reportMismatch(row, listing)
	}
	e.result.MovePlatforms = append(e.result.MovePlatforms, row)

	if lookup.Outcome == model.OutcomeAbsent && row.NewEdition != nil {
		lookup = substituteNewVersion(row, candidates)
	}
	// The move reports how a returning or mismatching version differs, so that is no detail change.
	isComparedByMove := previous.NewEdition == nil || previous.State == model.MovePlatformMismatch || row.State == model.MovePlatformMismatch
	if isComparedByMove && lookup.Edition != nil && !isOldEdition(row, *lookup.Edition) {
		listing.Baseline = getNewVersionBaseline(listing, *lookup.Edition)
	}
	return listing, lookup
}

// getNewVersionBaseline returns nil, which makes edition its own baseline, unless edition
// shows the same details as the old version: then an unresolved change is still there.
func getNewVersionBaseline(listing model.Listing, edition model.Edition) *model.Snapshot {
	if listing.Edition != nil && NewSnapshot(*listing.Edition) == NewSnapshot(edition) {
		return listing.Baseline
	}
	return nil
}

func (e *evaluator) getMovePlatform(move model.Move) model.MovePlatform {
	row, _ := lo.Find(move.Platforms, func(row model.MovePlatform) bool { return row.Platform == e.state.ArtistPlatform.Platform })
	return row
}

// listVersions returns the live deliveries of release in lookup, its listing first.
func (e *evaluator) listVersions(release model.Release, lookup model.Lookup) []model.Edition {
	var versions []model.Edition
	if lookup.Edition != nil {
		versions = append(versions, *lookup.Edition)
	}
	for _, edition := range lookup.OtherEditions {
		isOtherRelease := slices.ContainsFunc(e.state.Releases, func(other model.Release) bool {
			return other.ID != release.ID && (other.UPC == edition.UPC || isSameEdition(e.state.Listings[other.ID].Edition, edition))
		})
		if !isOtherRelease && isVersionOf(release, edition) {
			versions = append(versions, edition)
		}
	}
	return versions
}

// reviseOldEditions handles the two cases in which the IDs recorded at the start are not the old version's.
func reviseOldEditions(reason model.MoveReason, row model.MovePlatform, listing model.Listing, found *model.Edition, versions []model.Edition) model.MovePlatform {
	wasAbsent := listing.State == model.ListingMissing
	if !wasAbsent && row.NewEdition == nil && (listing.Edition == nil || !listing.HasBeenLive()) {
		// This is the platform's first answer, so whatever it shows can predate the move.
		return recordOldEditions(row, found, versions)
	}
	if wasAbsent && reason == model.MoveReupload && found != nil {
		row.OldEditionIDs = slices.DeleteFunc(slices.Clone(row.OldEditionIDs), found.HasID)
	}
	return row
}

// substituteNewVersion returns the lookup for a release whose listing is gone and whose new version is known.
func substituteNewVersion(row model.MovePlatform, candidates []model.Edition) model.Lookup {
	if len(candidates) == 0 {
		// The search that would have shown the new version failed.
		return model.Lookup{Outcome: model.OutcomeInconclusive, Failure: &model.Failure{Reason: model.ReasonUnverifiable}}
	}
	edition := lo.FindOrElse(candidates, candidates[0], func(edition model.Edition) bool { return isSameEdition(row.NewEdition, edition) })
	return model.Lookup{Outcome: model.OutcomeFound, Edition: &edition}
}

// substituteLateVersion lets a version that arrived after its move was finished replace the removed old one.
func (e *evaluator) substituteLateVersion(release model.Release, lookup model.Lookup) model.Lookup {
	if versions := e.listVersions(release, lookup); lookup.Outcome == model.OutcomeAbsent && len(versions) > 0 {
		return model.Lookup{Outcome: model.OutcomeFound, Edition: &versions[0]}
	}
	return lookup
}

func (e *evaluator) reportMismatch(row model.MovePlatform, listing model.Listing) {
	alert := newListingAlert(model.KindMoveMismatch, listing)
	if row.State != model.MovePlatformMismatch {
		e.findings.addEnded(alert)
		return
	}
	alert.MoveID = &row.MoveID
	alert.Evidence = withChanges(model.Evidence{
		URL:        row.NewEdition.URL,
		FoundTitle: row.NewEdition.Title,
		FoundUPC:   row.NewEdition.UPC,
	}, row.Differences)
	e.findings.addPresent(alert)
}

// isSwitchToNewVersion reports whether edition replaces the listing's edition because of a move.
func (e *evaluator) isSwitchToNewVersion(listing model.Listing, edition model.Edition) bool {
	if listing.Edition == nil || isSameEdition(listing.Edition, edition) {
		return false
	}
	move, isMoving := e.state.Moves[listing.ReleaseID]
	return listing.IsAwaitingNewVersion || (isMoving && !isOldEdition(e.getMovePlatform(move), edition))
}

func (e *evaluator) isMoveCandidate(edition model.Edition) bool {
	return slices.ContainsFunc(e.state.Releases, func(release model.Release) bool {
		move, isMoving := e.state.Moves[release.ID]
		return isMoving && !isOldEdition(e.getMovePlatform(move), edition) && isVersionOf(release, edition)
	})
}

func isOldEdition(row model.MovePlatform, edition model.Edition) bool {
	return slices.ContainsFunc(row.OldEditionIDs, edition.HasID)
}

func isSameEdition(stored *model.Edition, edition model.Edition) bool {
	return stored != nil && edition.HasID(stored.ID)
}
