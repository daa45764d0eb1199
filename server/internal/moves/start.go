package moves

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"stillspin.app/server/internal/detection"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

// ErrMoveActive means that the release already has a move that has not ended.
var ErrMoveActive = errors.New("release has an active move")

var errExpectedDate = &model.ValidationError{Field: "expectedDate", Message: "Choose the day on which you expect the new version."}

// Request is the start form. The caller has validated NewDistributorID.
type Request struct {
	ReleaseID        string
	Reason           model.MoveReason
	NewDistributorID string
	ExpectedDate     model.ReleaseDate
}

// Start freezes the release's move kit and begins to watch for its new version.
func (s *Service) Start(ctx context.Context, accountID string, request Request) (Progress, error) {
	if !model.NormalizeReleaseDate(string(request.ExpectedDate)).HasDayPrecision() {
		return Progress{}, errExpectedDate
	}
	release, err := s.store.GetRelease(ctx, accountID, request.ReleaseID)
	if err != nil {
		return Progress{}, err
	}
	var move model.Move
	err = s.store.RunInTransaction(ctx, func(tx *store.Store) error {
		artist, err := tx.LockArtist(ctx, release.ArtistID)
		if err != nil {
			return err
		}
		if move, err = s.buildMove(ctx, tx, artist, request); err != nil {
			return err
		}
		return tx.CreateMove(ctx, move)
	})
	if errors.Is(err, store.ErrDuplicate) {
		return Progress{}, fmt.Errorf("start move of release %s: %w", release.ID, ErrMoveActive)
	}
	if err != nil {
		return Progress{}, err
	}
	s.events.Publish(ctx, accountID, model.Event{Topic: model.TopicMoves, ArtistID: move.ArtistID})
	return s.Get(ctx, accountID, move.ID)
}

// buildMove has a row for every platform, so that one can be turned on during the move.
func (s *Service) buildMove(ctx context.Context, tx *store.Store, artist model.Artist, request Request) (model.Move, error) {
	release, err := tx.GetRelease(ctx, artist.AccountID, request.ReleaseID)
	if err != nil {
		return model.Move{}, err
	}
	move := model.Move{
		ID:               model.NewID(),
		ArtistID:         artist.ID,
		ReleaseID:        release.ID,
		Reason:           request.Reason,
		OldDistributorID: cmp.Or(release.DistributorID, artist.DistributorID),
		NewDistributorID: request.NewDistributorID,
		ExpectedDate:     request.ExpectedDate,
		State:            model.MoveWatching,
		CreatedAt:        s.now(),
		Kit: model.MoveKit{
			Title:        release.Title,
			ArtistName:   artist.Name,
			UPC:          release.UPC,
			OriginalDate: release.OriginalDate,
			Recordings:   release.Recordings(),
		},
	}
	for _, listing := range release.Listings {
		artistPlatform, err := tx.GetArtistPlatform(ctx, artist.ID, listing.Platform)
		if err != nil {
			return model.Move{}, err
		}
		move.Platforms = append(move.Platforms, detection.StartMovePlatform(release, listing, artistPlatform.ScannedEditions))
	}
	return move, nil
}
