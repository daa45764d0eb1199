package detection

import (
	"slices"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

// applyMove updates the move's row for this platform. It returns the listing and the lookup
// as the listing rules must see them: a release is live while either version is.
func (evaluator *evaluator) applyMove(
	move model.Move, release model.Release, listing model.Listing, lookup model.Lookup,
) (model.Listing, model.Lookup) {
	if lookup.Outcome == model.OutcomeInconclusive {
		return listing, lookup
	}
	previous := evaluator.state.getMovePlatform(release.ID)
	versions := evaluator.listVersions(release, lookup)
	row := evaluator.reviseOldEditions(move, previous, listing, lookup.Edition, versions)
	oldVersions, candidates := lo.FilterReject(versions, func(edition model.Edition, _ int) bool { return isOldEdition(row, edition) })

	// A duplicate with another UPC, such as a clean edition, is not the version being replaced.
	isOldVersionSeen := slices.ContainsFunc(oldVersions, func(edition model.Edition) bool {
		return !showsOtherUPC(move.Kit, edition) || isSameEdition(listing.Edition, edition)
	})
	if isOldVersionSeen || lookup.IsEditionSearchComplete {
		row.IsOldVersionLive = isOldVersionSeen
	}
	isNewVersionSeen := slices.ContainsFunc(candidates, func(edition model.Edition) bool { return isSameEdition(row.NewEdition, edition) })
	if row.NewEdition == nil || isNewVersionSeen || lookup.IsEditionSearchComplete {
		row = evaluator.selectNewVersion(move, row, candidates, isOldVersionSeen)
		evaluator.reportMismatch(row, listing)
	}
	// A takedown ends the user's confirmation of a platform that kept its ID.
	isSecondMiss := lookup.Outcome == model.OutcomeAbsent && listing.Misses.IsPending()
	if isSecondMiss && row.NewEdition == nil {
		row = clearNewVersion(row)
	}
	evaluator.result.MovePlatforms = append(evaluator.result.MovePlatforms, row)

	if lookup.Outcome == model.OutcomeAbsent && row.NewEdition != nil {
		lookup = substituteNewVersion(row, candidates)
	}
	// The move reports how a returning or mismatching version differs, so that is no detail change.
	isOrWasMismatch := row.State == model.MovePlatformMismatch || previous.State == model.MovePlatformMismatch
	isComparedByMove := previous.NewEdition == nil || isOrWasMismatch
	if isComparedByMove && lookup.Edition != nil && !isOldEdition(row, *lookup.Edition) {
		listing.Baseline = getNewVersionBaseline(listing, *lookup.Edition)
	}
	return listing, lookup
}

// listVersions returns the live deliveries of release in lookup, its listing first.
func (evaluator *evaluator) listVersions(release model.Release, lookup model.Lookup) []model.Edition {
	var versions []model.Edition
	if lookup.Edition != nil {
		versions = append(versions, *lookup.Edition)
	}
	for _, edition := range lookup.OtherEditions {
		if isVersionOf(release, edition) && !evaluator.belongsToOtherRelease(release, edition) {
			versions = append(versions, edition)
		}
	}
	return versions
}

// belongsToOtherRelease recognizes a deluxe or clean edition in the catalog, also under a new ID or UPC.
func (evaluator *evaluator) belongsToOtherRelease(release model.Release, edition model.Edition) bool {
	hasReleaseIdentifiers := edition.UPC == release.UPC || compareISRCs(release.Recordings(), edition).isEqual
	return slices.ContainsFunc(evaluator.state.Releases, func(other model.Release) bool {
		isOtherListing := isSameEdition(evaluator.state.Listings[other.ID].Edition, edition) ||
			isSameEdition(evaluator.input.Observation.Lookups[other.ID].Edition, edition)
		hasOtherISRCs := !hasReleaseIdentifiers && compareISRCs(other.Recordings(), edition).isEqual
		return other.ID != release.ID && (other.UPC == edition.UPC || isOtherListing || hasOtherISRCs)
	})
}

// reviseOldEditions handles the cases in which the IDs recorded at the start are not the old version's.
func (evaluator *evaluator) reviseOldEditions(
	move model.Move, row model.MovePlatform, listing model.Listing, found *model.Edition, versions []model.Edition,
) model.MovePlatform {
	wasAbsent := listing.State == model.ListingMissing
	isFirstAnswer := listing.Edition == nil || !listing.HasBeenLive()
	isFirstSearch := evaluator.state.ArtistPlatform.ScannedAt == nil && lo.FromPtr(listing.ObservedAt).Before(move.CreatedAt)
	if !wasAbsent && row.NewEdition == nil && (isFirstAnswer || isFirstSearch) {
		// No earlier check could have seen the listing or its duplicates, so they can predate the move.
		return recordOldEditions(row, found, versions)
	}
	if wasAbsent && move.Reason == model.MoveReupload && found != nil {
		row.OldEditionIDs = slices.DeleteFunc(slices.Clone(row.OldEditionIDs), found.HasID)
	}
	return recordOldEditions(row, nil, listOldVersionReplacements(row, listing, versions))
}

// listOldVersionReplacements returns the old version under a new ID. After a match, that is an
// equal delivery which is live beside the matched version in the check that loses the old ID.
func listOldVersionReplacements(row model.MovePlatform, listing model.Listing, versions []model.Edition) []model.Edition {
	if row.State != model.MovePlatformMatched || listing.Edition == nil || !isOldEdition(row, *listing.Edition) {
		return nil
	}
	matched, others := lo.FilterReject(versions, func(edition model.Edition, _ int) bool { return isSameEdition(row.NewEdition, edition) })
	if len(matched) == 0 || slices.ContainsFunc(others, func(edition model.Edition) bool { return isSameEdition(listing.Edition, edition) }) {
		return nil
	}
	return lo.Filter(others, func(edition model.Edition, _ int) bool { return isSameDelivery(*listing.Edition, edition) })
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

// substituteLateVersion lets a version that arrived after its move was finished replace the
// removed old one. Equal titles are not enough, because a clean edition has them too.
func (evaluator *evaluator) substituteLateVersion(release model.Release, lookup model.Lookup) model.Lookup {
	if lookup.Outcome != model.OutcomeAbsent {
		return lookup
	}
	for _, version := range evaluator.listVersions(release, lookup) {
		if !compareISRCs(release.Recordings(), version).isDifferent {
			return model.Lookup{Outcome: model.OutcomeFound, Edition: &version}
		}
	}
	return lookup
}

func (evaluator *evaluator) reportMismatch(row model.MovePlatform, listing model.Listing) {
	alert := newListingAlert(model.KindMoveMismatch, listing)
	if row.State != model.MovePlatformMismatch {
		evaluator.findings.addEnded(alert)
		return
	}
	alert.MoveID = &row.MoveID
	alert.Evidence = withChanges(model.Evidence{
		URL:        row.NewEdition.URL,
		FoundTitle: row.NewEdition.Title,
		FoundUPC:   row.NewEdition.UPC,
	}, row.Differences)
	evaluator.findings.addPresent(alert)
}

// isSwitchToNewVersion reports whether edition replaces the listing's edition because of a move.
func (evaluator *evaluator) isSwitchToNewVersion(listing model.Listing, edition model.Edition) bool {
	if listing.Edition == nil || isSameEdition(listing.Edition, edition) {
		return false
	}
	return listing.IsAwaitingNewVersion || evaluator.isNewSinceMoveStart(listing.ReleaseID, edition)
}

func (evaluator *evaluator) isMoveCandidate(edition model.Edition) bool {
	return slices.ContainsFunc(evaluator.state.Releases, func(release model.Release) bool {
		return evaluator.isNewSinceMoveStart(release.ID, edition) && isVersionOf(release, edition)
	})
}

// isNewSinceMoveStart is false for a release without an active move.
func (evaluator *evaluator) isNewSinceMoveStart(releaseID string, edition model.Edition) bool {
	return lo.HasKey(evaluator.state.Moves, releaseID) && !isOldEdition(evaluator.state.getMovePlatform(releaseID), edition)
}

func isOldEdition(row model.MovePlatform, edition model.Edition) bool {
	return slices.ContainsFunc(row.OldEditionIDs, edition.HasID)
}

func isSameEdition(stored *model.Edition, edition model.Edition) bool {
	return stored != nil && edition.HasID(stored.ID)
}

// isSameDelivery reports whether a and b can be one edition whose ID the platform replaced.
func isSameDelivery(a, b model.Edition) bool {
	return a.UPC == b.UPC && a.Provider == b.Provider && lo.ElementsMatch(a.ISRCs(), b.ISRCs())
}
