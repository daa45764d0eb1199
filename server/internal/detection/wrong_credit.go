package detection

import (
	"cmp"
	"slices"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/titlematch"
)

// applyProfileScan reports each foreign release on the artist's profiles and stores the scan.
func (e *evaluator) applyProfileScan() {
	scan := e.input.Observation.ProfileScan
	if scan == nil || e.isOlderThan(e.state.ArtistPlatform.ScannedAt) {
		return
	}
	alerts := e.listForeignReleases(scan.Editions)
	e.findings.present = append(e.findings.present, alerts...)

	stored := &e.result.ArtistPlatform
	if scan.Failure != nil {
		stored.ScanFailureReason = scan.Failure.Reason
		stored.ScannedEditions = lo.UniqBy(slices.Concat(scan.Editions, stored.ScannedEditions), getEditionID)
		return
	}
	stored.ScannedEditions, stored.ScannedAt, stored.ScanFailureReason = scan.Editions, &e.input.ObservedAt, ""
	presentProblems := lo.KeyBy(alerts, getProblemKey)
	for _, alert := range e.state.Alerts {
		if alert.Kind == model.KindForeignRelease && !lo.HasKey(presentProblems, getProblemKey(alert)) {
			e.findings.addEnded(alert)
		}
	}
}

// listForeignReleases returns one alert per release, which can have several editions.
func (e *evaluator) listForeignReleases(editions []model.Edition) []model.Alert {
	catalog := newCatalogIndex(e.state.Releases, e.result.Listings, e.state.Claims)
	unknownEditions := lo.Reject(editions, func(edition model.Edition, _ int) bool {
		return catalog.containsEdition(edition) || e.isMoveCandidate(edition)
	})
	var alerts []model.Alert
	for _, releaseEditions := range lo.PartitionBy(unknownEditions, getForeignSubject) {
		recordings := lo.FlatMap(releaseEditions, func(edition model.Edition, _ int) []model.Recording {
			return e.listForeignRecordings(edition, catalog)
		})
		if len(recordings) > 0 {
			alerts = append(alerts, e.newForeignReleaseAlert(releaseEditions[0], lo.Uniq(recordings)))
		}
	}
	return alerts
}

func (e *evaluator) listForeignRecordings(edition model.Edition, catalog catalogIndex) []model.Recording {
	isMainArtist := len(edition.Profiles) == 0 || e.includesArtistProfile(listProfileIDs(edition))
	tracks := edition.Tracks
	if len(tracks) == 0 && !catalog.containsReleaseTitle(edition.Title) {
		tracks = []model.EditionTrack{{Title: edition.Title}}
	}
	return lo.FilterMap(tracks, func(track model.EditionTrack, _ int) (model.Recording, bool) {
		recording := model.Recording{Title: track.Title, ISRC: track.ISRC}
		isCredited := isMainArtist || e.includesArtistProfile(track.ProfileIDs)
		// Artists upload demos and mixes to SoundCloud themselves, without an ISRC.
		isOwnUpload := e.state.ArtistPlatform.Platform == model.PlatformSoundCloud && track.ISRC == ""
		return recording, isCredited && !isOwnUpload && !catalog.containsRecording(recording)
	})
}

func (e *evaluator) newForeignReleaseAlert(edition model.Edition, recordings []model.Recording) model.Alert {
	profiles := e.state.ArtistPlatform.Profiles
	profile := lo.FindOrElse(profiles, lo.FirstOrEmpty(profiles), func(profile model.Profile) bool {
		return slices.Contains(listProfileIDs(edition), profile.ID)
	})
	alert := newAlert(model.KindForeignRelease, e.state.Artist.ID, e.state.ArtistPlatform.Platform, getForeignSubject(edition))
	alert.Evidence = withRecordings(model.Evidence{
		URL:             edition.URL,
		FoundTitle:      model.RemoveStoreSuffix(edition.Title),
		FoundUPC:        edition.UPC,
		FoundArtistName: edition.ArtistName,
		ProfileURL:      profile.URL,
		MatchedBy:       lo.Ternary(recordings[0].ISRC == "", model.MatchedByTitle, model.MatchedByISRC),
	}, recordings)
	return alert
}

// getForeignSubject avoids the edition's ID, which a platform can replace.
func getForeignSubject(edition model.Edition) string {
	return hashKey(cmp.Or(string(edition.UPC), titlematch.GetKey(edition.Title), edition.ID))
}

func getEditionID(edition model.Edition) string {
	return edition.ID
}
