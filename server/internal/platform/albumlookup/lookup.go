package albumlookup

import (
	"context"
	"slices"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/transport"
)

var (
	errUnverifiable = transport.NewError(model.ReasonUnverifiable, "response describes another edition or shows no playability")
	errNoIdentifier = transport.NewError(model.ReasonUnverifiable, "release has no identifier that the platform can search for")
)

var transientReasons = []model.UnknownReason{model.ReasonTimeout, model.ReasonUnavailable, model.ReasonRateLimited}

// observer holds the state of one Observe call.
type observer struct {
	*reader
	request platform.Request
	// profileAlbums is nil until the profiles have been listed.
	profileAlbums *profileAlbums
}

// candidateSearch returns albums that are, or may be, the queried release.
type candidateSearch func(ctx context.Context, query platform.ReleaseQuery) ([]*Album, error)

func newObserver(client *Client, request platform.Request) *observer {
	previousEditions := lo.Assign(request.ScannedEditions)
	for _, edition := range request.ListStoredEditions() {
		previousEditions[edition.ID] = edition
	}
	return &observer{reader: newReader(client, request.Market, previousEditions), request: request}
}

// lookUpReleases reads the profiles before it reports a miss, because a search can miss an album that exists.
func (observer *observer) lookUpReleases(ctx context.Context) map[string]model.Lookup {
	storedQueries, newQueries := lo.FilterReject(observer.request.Releases, func(query platform.ReleaseQuery, _ int) bool {
		return query.StoredEdition != nil
	})
	lookups := make(map[string]model.Lookup, len(observer.request.Releases))

	observer.loadAlbums(ctx, lo.Map(storedQueries, func(query platform.ReleaseQuery, _ int) string { return query.StoredEdition.ID }))
	for _, query := range storedQueries {
		lookups[query.ReleaseID] = observer.lookUp(ctx, query, observer.recheckStored, observer.searchIdentifier, observer.searchProfiles)
	}

	discoverySearches := []candidateSearch{observer.searchIdentifier, observer.searchProfiles}
	if observer.request.ScanProfile {
		// The scan lists the profiles anyway, and batches of their albums cost less than a search per release.
		observer.loadAlbums(ctx, lo.FlatMap(newQueries, func(query platform.ReleaseQuery, _ int) []string {
			return observer.listProfiles(ctx).findIDs(query.Title)
		}))
		discoverySearches = []candidateSearch{observer.searchProfiles, observer.searchIdentifier}
	}
	for _, query := range newQueries {
		lookups[query.ReleaseID] = observer.lookUp(ctx, query, discoverySearches...)
	}
	return lookups
}

// lookUp runs searches in order until one gives a live album.
func (observer *observer) lookUp(ctx context.Context, query platform.ReleaseQuery, searches ...candidateSearch) model.Lookup {
	seenPlayabilities := map[model.Playability]bool{}
	for _, search := range searches {
		albums, err := search(ctx, query)
		if album := observer.selectLiveAlbum(albums); album != nil {
			// The reader compares albums by ID, so it has not compared a replacement with the stored edition.
			album.addOmittedTracks(lo.FromPtr(query.StoredEdition))
			method, _ := matchAlbum(album, query)
			return model.Lookup{Outcome: model.OutcomeFound, Edition: new(album.toEdition(method))}
		}
		if err != nil {
			return transport.NewInconclusiveLookup(err)
		}
		for _, album := range albums {
			seenPlayabilities[album.Playability] = true
		}
	}
	if seenPlayabilities[model.PlayabilityUnknown] {
		return transport.NewInconclusiveLookup(errUnverifiable)
	}
	// A profile that is deleted or permanently unreadable must not hide the takedown of its releases.
	if err := observer.listProfiles(ctx).err; slices.Contains(transientReasons, transport.GetReason(err)) {
		return transport.NewInconclusiveLookup(err)
	}
	return model.Lookup{Outcome: model.OutcomeAbsent, IsBlockedInMarket: seenPlayabilities[model.BlockedInMarket]}
}

// selectLiveAlbum prefers an album on the artist's own profile, because one UPC can have several IDs.
func (observer *observer) selectLiveAlbum(albums []*Album) *Album {
	liveAlbums := filterLive(albums)
	return lo.FindOrElse(liveAlbums, lo.FirstOrEmpty(liveAlbums), func(album *Album) bool {
		return album.creditsAny(observer.request.ProfileIDs)
	})
}

func (observer *observer) recheckStored(ctx context.Context, query platform.ReleaseQuery) ([]*Album, error) {
	return observer.getAlbums(ctx, []string{query.StoredEdition.ID})
}

func (observer *observer) searchIdentifier(ctx context.Context, query platform.ReleaseQuery) ([]*Album, error) {
	if observer.client.barcodeFinder != nil {
		return observer.searchUPC(ctx, query)
	}
	isrc, hasISRC := lo.First(query.ListISRCs())
	if !hasISRC {
		return nil, errNoIdentifier
	}
	albums, err := observer.findByISRC(ctx, isrc)
	return observer.filterByRelease(albums, query), err
}

func (observer *observer) searchUPC(ctx context.Context, query platform.ReleaseQuery) ([]*Album, error) {
	if query.UPC == "" {
		return nil, errNoIdentifier
	}
	var candidates []*Album
	for _, barcode := range observer.client.listBarcodes(query.UPC) {
		albums, err := observer.findByBarcode(ctx, barcode)
		candidates = append(candidates, albums...)
		if err != nil || slices.ContainsFunc(albums, (*Album).isLive) {
			return candidates, err
		}
	}
	return candidates, nil
}

// searchProfiles leaves a failure to list the profiles to lookUp, so that the identifier search still runs.
func (observer *observer) searchProfiles(ctx context.Context, query platform.ReleaseQuery) ([]*Album, error) {
	albums, err := observer.getAlbums(ctx, observer.listProfiles(ctx).findIDs(query.Title))
	return observer.filterByRelease(albums, query), err
}
