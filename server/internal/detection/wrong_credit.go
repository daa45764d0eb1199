package detection

import (
	"cmp"
	"slices"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/titlematch"
)

// applyProfileScan reports each foreign release on the artist's profiles and stores the scan.
func (evaluator *evaluator) applyProfileScan() {
	scan := evaluator.input.Observation.ProfileScan
	if scan == nil || evaluator.isOlderThan(evaluator.state.ArtistPlatform.ScannedAt) {
		return
	}
	alerts := evaluator.listForeignReleases(scan.Editions)
	evaluator.findings.present = append(evaluator.findings.present, alerts...)

	stored := &evaluator.result.ArtistPlatform
	if scan.Failure != nil {
		stored.ScanFailureReason = scan.Failure.Reason
		stored.ScannedEditions = lo.UniqBy(slices.Concat(scan.Editions, stored.ScannedEditions), getEditionID)
		return
	}
	stored.ScannedEditions, stored.ScannedAt, stored.ScanFailureReason = scan.Editions, &evaluator.input.ObservedAt, ""
	evaluator.closeForeignReleaseAlerts(scan.Editions, alerts)
}

// closeForeignReleaseAlerts closes the alerts that a complete scan did not raise again. A release
// that is still on the profile has become the artist's own, so it is not reported as gone.
func (evaluator *evaluator) closeForeignReleaseAlerts(editions []model.Edition, presentAlerts []model.Alert) {
	presentProblems := lo.KeyBy(presentAlerts, getProblemKey)
	for _, alert := range evaluator.state.Alerts {
		if alert.Kind != model.KindForeignRelease || lo.HasKey(presentProblems, getProblemKey(alert)) {
			continue
		}
		isOnProfile := slices.ContainsFunc(editions, func(edition model.Edition) bool { return getForeignSubject(edition) == alert.Subject })
		if isOnProfile {
			evaluator.findings.addWithdrawn(alert)
		} else {
			evaluator.findings.addEnded(alert)
		}
	}
}

// listForeignReleases returns one alert per release, which can have several editions.
func (evaluator *evaluator) listForeignReleases(editions []model.Edition) []model.Alert {
	catalog := newCatalogIndex(evaluator.state.Releases, evaluator.result.Listings, evaluator.state.Claims)
	unknownEditions := lo.Reject(editions, func(edition model.Edition, _ int) bool {
		return catalog.containsEdition(edition) || evaluator.isMoveCandidate(edition)
	})
	var alerts []model.Alert
	for _, releaseEditions := range lo.PartitionBy(unknownEditions, getForeignSubject) {
		recordings := lo.FlatMap(releaseEditions, func(edition model.Edition, _ int) []model.Recording {
			return evaluator.listForeignRecordings(edition, catalog)
		})
		if len(recordings) > 0 {
			alerts = append(alerts, evaluator.newForeignReleaseAlert(releaseEditions[0], lo.Uniq(recordings)))
		}
	}
	return alerts
}

func (evaluator *evaluator) listForeignRecordings(edition model.Edition, catalog catalogIndex) []model.Recording {
	isMainArtist := evaluator.includesArtistProfile(edition.ProfileIDs())
	if len(edition.Profiles) == 0 {
		// Apple Music lists no profile for a compilation.
		isMainArtist = evaluator.namesArtist(edition)
	}
	tracks := edition.Tracks
	if len(tracks) == 0 && !catalog.containsReleaseTitle(edition.Title) {
		tracks = []model.EditionTrack{{Title: edition.Title}}
	}
	return lo.FilterMap(tracks, func(track model.EditionTrack, _ int) (model.Recording, bool) {
		recording := model.Recording{Title: track.Title, ISRC: track.ISRC}
		isCredited := isMainArtist || evaluator.includesArtistProfile(track.ProfileIDs)
		// Artists upload demos and mixes to SoundCloud themselves, without an ISRC.
		isOwnUpload := evaluator.state.ArtistPlatform.Platform == model.PlatformSoundCloud && track.ISRC == ""
		return recording, isCredited && !isOwnUpload && !catalog.containsRecording(recording)
	})
}

func (evaluator *evaluator) newForeignReleaseAlert(edition model.Edition, recordings []model.Recording) model.Alert {
	profiles := evaluator.state.ArtistPlatform.Profiles
	profile := lo.FindOrElse(profiles, lo.FirstOrEmpty(profiles), func(profile model.Profile) bool {
		return slices.Contains(edition.ProfileIDs(), profile.ID)
	})
	alert := newAlert(model.KindForeignRelease, evaluator.state.Artist.ID, evaluator.state.ArtistPlatform.Platform, getForeignSubject(edition))
	alert.Evidence = withRecordings(model.Evidence{
		URL:             edition.URL,
		FoundTitle:      model.RemoveStoreSuffix(edition.Title),
		FoundUPC:        edition.UPC,
		FoundArtistName: edition.ArtistName,
		ProfileURL:      profile.URL,
		MatchedBy:       model.MatchedByISRC,
	}, recordings)
	if recordings[0].ISRC == "" {
		alert.Evidence.MatchedBy = model.MatchedByTitle
	}
	return alert
}

// getForeignSubject avoids the edition's ID, which a platform can replace.
func getForeignSubject(edition model.Edition) string {
	return hashKey(cmp.Or(string(edition.UPC), titlematch.GetKey(edition.Title), edition.ID))
}

func getEditionID(edition model.Edition) string {
	return edition.ID
}
