package deezer

import (
	"cmp"
	"context"
	"errors"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/albumlookup"
)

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
	for index, track := range object.Tracks.Data {
		if edition.Tracks[index].Playability, err = source.getPlayability(ctx, market, track); err != nil {
			return nil, err
		}
	}
	return &albumlookup.Album{
		Edition:     edition,
		Playability: albumlookup.CombinePlayability(edition.Tracks),
		IsPartial:   len(edition.Tracks) < edition.TrackCount,
	}, nil
}

// readUnavailableAlbum requests only the first track, to tell a market block from a removal.
func (source source) readUnavailableAlbum(ctx context.Context, market string, object albumObject) (*albumlookup.Album, error) {
	album := &albumlookup.Album{Edition: toEdition(object), Playability: model.Unplayable}
	if len(object.Tracks.Data) == 0 {
		return album, nil
	}
	firstTrack := object.Tracks.Data[0]
	firstTrack.IsReadable = cmp.Or(firstTrack.IsReadable, object.IsAvailable)
	playability, err := source.getPlayability(ctx, market, firstTrack)
	// A playable first track does not make the album available: a pre-release has advance tracks.
	if playability != model.Playable {
		album.Playability = playability
	}
	return album, err
}

func (source source) getPlayability(ctx context.Context, market string, track trackObject) (model.Playability, error) {
	listedPlayability := model.PlayabilityUnknown
	if market == source.egressCountry {
		listedPlayability = albumlookup.ToPlayability(track.IsReadable)
	}
	if listedPlayability == model.Playable {
		return model.Playable, nil
	}
	detail, err := source.getTrack(ctx, track.ID.String())
	if err != nil && !errors.Is(err, platform.ErrNotFound) {
		return model.PlayabilityUnknown, err
	}
	if detail.ID != track.ID || detail.AvailableCountries == nil {
		return listedPlayability, nil
	}
	playability := toCountryPlayability(detail.AvailableCountries, market)
	if playability == model.Playable && listedPlayability == model.Unplayable {
		// The two fields contradict each other when the configured egress country is wrong.
		return model.PlayabilityUnknown, nil
	}
	return playability, nil
}
