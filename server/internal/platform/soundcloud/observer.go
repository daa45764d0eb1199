package soundcloud

import (
	"context"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/trackedition"
	"stillspin.app/server/internal/platform/transport"
)

// observer holds the state of one Observe call.
type observer struct {
	client  *Client
	request platform.Request
	content profileContent
	// claimedURNs are the tracks and playlists that belong to a release already.
	claimedURNs map[string]bool
}

func (observer *observer) observe(ctx context.Context) model.Observation {
	request := observer.request
	for _, edition := range request.ListClaimedEditions() {
		observer.claimEdition(edition)
	}

	observation := model.Observation{Lookups: map[string]model.Lookup{}}
	for _, query := range trackedition.SortLongestFirst(request.Releases) {
		observation.Lookups[query.ReleaseID] = observer.lookUpRelease(ctx, query)
	}
	if request.HasProfileToScan() {
		observation.ProfileScan = observer.scanProfiles(observation.Lookups)
	}
	return observation
}

func (observer *observer) lookUpRelease(ctx context.Context, query platform.ReleaseQuery) model.Lookup {
	listing, err := observer.refreshEdition(ctx, query)
	if err != nil {
		return transport.NewInconclusiveLookup(err)
	}
	if listing == nil {
		listing = observer.findListing(query)
	}

	var editions []model.Edition
	if listing != nil {
		observer.claimEdition(*listing)
		editions = append(editions, *listing)
	} else if err := observer.validateAbsence(query); err != nil {
		return transport.NewInconclusiveLookup(err)
	}
	if query.FindOtherEditions {
		versionMatcher := matcher{query: query, artistName: observer.request.ArtistName, acceptsOtherISRCs: true}
		editions = append(editions, observer.findEditions(versionMatcher)...)
	}
	return platform.NewLookup(query, editions, true)
}

// validateAbsence returns an error when finding no edition does not prove that the release is absent.
func (observer *observer) validateAbsence(query platform.ReleaseQuery) error {
	switch {
	case query.Title == "" && len(query.Recordings) == 0:
		return transport.ErrNamesRequired
	case query.StoredEdition != nil:
		return nil
	case len(observer.request.ProfileIDs) == 0:
		return errProfileRequired
	default:
		return observer.content.missingProfileErr
	}
}

func (observer *observer) claimEdition(edition model.Edition) {
	for _, urn := range append(trackedition.ListTrackIDs(edition), edition.ID) {
		observer.claimedURNs[urn] = true
	}
}
