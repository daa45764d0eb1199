package deezer

import (
	"cmp"
	"context"
	"slices"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/albumlookup"
)

// trackAvailability is what Deezer shows about one track in a market.
type trackAvailability struct {
	playability    model.Playability
	hasAlternative bool
}

// readAlbum converts object and determines its playability in market. Deezer has no
// market parameter: an album response describes the server's country, and only a
// request per track lists the countries in which that track plays.
func (source source) readAlbum(ctx context.Context, market string, object albumObject) (*albumlookup.Album, error) {
	if market == source.egressCountry && albumlookup.ToPlayability(object.IsAvailable) == model.Unplayable {
		return source.readUnavailableAlbum(ctx, market, object)
	}
	var err error
	if len(object.Tracks.Data) < object.TrackCount {
		if object.Tracks.Data, err = source.listTracks(ctx, object.ID.String()); err != nil {
			return nil, err
		}
	}
	edition := toEdition(object)
	var substitutedIndexes []int
	for index, track := range object.Tracks.Data {
		availability, err := source.getAvailability(ctx, market, track)
		if err != nil {
			return nil, err
		}
		edition.Tracks[index].Playability = availability.playability
		if availability.hasAlternative {
			substitutedIndexes = append(substitutedIndexes, index)
		}
	}
	// An alternative track does not keep the album live, but listeners can play it, so it is no miss either.
	playability := albumlookup.CombinePlayability(edition.Tracks)
	for _, index := range substitutedIndexes {
		edition.Tracks[index].Playability = model.PlayabilityUnknown
	}
	return &albumlookup.Album{Edition: edition, Playability: playability, IsPartial: len(edition.Tracks) < edition.TrackCount}, nil
}

// readUnavailableAlbum requests only the first track, to tell a market block from a removal.
func (source source) readUnavailableAlbum(ctx context.Context, market string, object albumObject) (*albumlookup.Album, error) {
	album := &albumlookup.Album{Edition: toEdition(object), Playability: model.Unplayable}
	if len(object.Tracks.Data) == 0 {
		return album, nil
	}
	firstTrack := object.Tracks.Data[0]
	firstTrack.IsReadable = cmp.Or(firstTrack.IsReadable, object.IsAvailable)
	availability, err := source.getAvailability(ctx, market, firstTrack)
	// A playable first track does not make the album available: a pre-release has advance tracks.
	if availability.playability != model.Playable {
		album.Playability = availability.playability
	}
	return album, err
}

func (source source) getAvailability(ctx context.Context, market string, track trackObject) (trackAvailability, error) {
	listedPlayability := model.PlayabilityUnknown
	if market == source.egressCountry {
		listedPlayability = albumlookup.ToPlayability(track.IsReadable)
	}
	if listedPlayability == model.Playable {
		return trackAvailability{playability: model.Playable}, nil
	}
	detail, err := source.getTrack(ctx, track.ID.String())
	if err != nil || detail.ID != track.ID {
		return trackAvailability{playability: listedPlayability}, ignoreNotFound(err)
	}
	return trackAvailability{
		playability:    applyCountryList(listedPlayability, detail, market),
		hasAlternative: listedPlayability == model.Unplayable && detail.Alternative != nil,
	}, nil
}

// applyCountryList decides from the track's countries, unless they contradict its "readable" field.
func applyCountryList(listedPlayability model.Playability, track trackObject, market string) model.Playability {
	includesMarket := slices.Contains(track.AvailableCountries, market)
	switch {
	case track.AvailableCountries == nil:
		return listedPlayability
	case includesMarket && listedPlayability == model.Unplayable:
		// The configured egress country is wrong.
		return model.PlayabilityUnknown
	case includesMarket:
		return model.Playable
	case len(track.AvailableCountries) > 0:
		return model.BlockedInMarket
	case lo.FromPtr(track.IsReadable):
		return model.PlayabilityUnknown
	default:
		return model.Unplayable
	}
}
