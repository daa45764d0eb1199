package albumlookup

import (
	"context"
	"fmt"
	"slices"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
)

// Client reads one platform through its Source.
type Client struct {
	source   Source
	settings Settings
	// barcodeFinder is nil on a platform without UPCs.
	barcodeFinder BarcodeFinder
}

var (
	_ platform.Client        = (*Client)(nil)
	_ platform.EditionFinder = (*Client)(nil)
)

// NewClient returns a client that sends its requests through source.
func NewClient(source Source, settings Settings) *Client {
	barcodeFinder, _ := source.(BarcodeFinder)
	return &Client{source: source, settings: settings, barcodeFinder: barcodeFinder}
}

// Capabilities implements platform.Client.
func (client *Client) Capabilities() model.Capabilities {
	return model.Capabilities{
		HasUPC:          client.barcodeFinder != nil,
		HasISRC:         true,
		HasDate:         true,
		HasOriginalDate: client.settings.HasOriginalDate,
		HasProfileScan:  true,
	}
}

// Observe implements platform.Client. The lookups run first, so that a deadline
// cuts off the searches and the scan rather than the detection of a takedown.
func (client *Client) Observe(ctx context.Context, request platform.Request) model.Observation {
	observer := newObserver(client, request)
	observation := model.Observation{Lookups: observer.lookUpReleases(ctx)}
	for _, query := range request.Releases {
		lookup := observation.Lookups[query.ReleaseID]
		if query.FindOtherEditions && lookup.Outcome != model.OutcomeInconclusive {
			observation.Lookups[query.ReleaseID] = observer.addOtherEditions(ctx, query, lookup)
		}
	}
	if request.HasProfileToScan() {
		observation.ProfileScan = observer.scanProfiles(ctx, observation.Lookups)
	}
	return observation
}

// GetProfile implements platform.Client.
func (client *Client) GetProfile(ctx context.Context, market, linkID string) (model.Profile, error) {
	return client.source.GetProfile(ctx, market, linkID)
}

// GetEdition implements platform.EditionFinder.
func (client *Client) GetEdition(ctx context.Context, market, editionID string) (model.Edition, error) {
	albums, err := client.source.GetAlbums(ctx, market, []string{editionID})
	if err != nil {
		return model.Edition{}, fmt.Errorf("get album %s: %w", editionID, err)
	}
	album, isFound := albums[editionID]
	if !isFound {
		return model.Edition{}, fmt.Errorf("get album %s: %w", editionID, platform.ErrNotFound)
	}
	if album.ID == "" {
		return model.Edition{}, fmt.Errorf("get album %s: %w", editionID, errUnverifiable)
	}
	if err := client.completeTracks(ctx, market, []*Album{album}); err != nil {
		return model.Edition{}, fmt.Errorf("get tracks of album %s: %w", editionID, err)
	}
	return album.Edition, nil
}

// FindEditionsByISRC implements platform.EditionFinder.
func (client *Client) FindEditionsByISRC(ctx context.Context, market string, isrc model.ISRC) ([]model.Edition, error) {
	albums, err := newReader(client, market, nil).findByISRC(ctx, isrc)
	if err != nil {
		return nil, fmt.Errorf("find albums with ISRC %s: %w", isrc, err)
	}
	return lo.FilterMap(filterLive(albums), func(album *Album, _ int) (model.Edition, bool) {
		return album.toEdition(model.MatchedByISRC), slices.Contains(album.ISRCs(), isrc)
	}), nil
}

func (client *Client) listBarcodes(upc model.UPC) []string {
	if client.barcodeFinder == nil || upc == "" {
		return nil
	}
	return client.barcodeFinder.ListBarcodes(upc)
}

func (client *Client) completeTracks(ctx context.Context, market string, albums []*Album) error {
	completer, isNeeded := client.source.(TrackCompleter)
	if !isNeeded {
		return nil
	}
	return completer.CompleteTracks(ctx, market, albums)
}
