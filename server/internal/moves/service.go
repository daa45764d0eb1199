// Package moves runs the user's side of Move Guard: starting, reading, confirming
// and ending a move. Checks fill in what each platform shows.
package moves

import (
	"context"
	"fmt"
	"time"

	"github.com/samber/lo"

	"stillspin.app/server/internal/detection"
	"stillspin.app/server/internal/events"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

// Service returns model.ErrNotFound for another account's move, and
// model.ErrInvalidState for a change to a move that has ended.
type Service struct {
	store  *store.Store
	events *events.Bus
	now    func() time.Time
}

// NewService returns a service that publishes each change on bus.
func NewService(database *store.Store, bus *events.Bus, now func() time.Time) *Service {
	return &Service{store: database, events: bus, now: now}
}

// Get returns one of the account's moves.
func (s *Service) Get(ctx context.Context, accountID, moveID string) (Progress, error) {
	move, err := s.store.GetMove(ctx, accountID, moveID)
	if err != nil {
		return Progress{}, err
	}
	artist, err := s.store.GetArtist(ctx, accountID, move.ArtistID)
	if err != nil {
		return Progress{}, err
	}
	return newProgress(artist, move, s.now()), nil
}

// List returns an artist's moves, newest first.
func (s *Service) List(ctx context.Context, accountID, artistID string, request store.PageRequest) (store.Page[Progress], error) {
	artist, err := s.store.GetArtist(ctx, accountID, artistID)
	if err != nil {
		return store.Page[Progress]{}, err
	}
	page, err := s.store.ListMoves(ctx, artistID, request)
	items := lo.Map(page.Items, func(move model.Move, _ int) Progress { return newProgress(artist, move, s.now()) })
	return store.Page[Progress]{Items: items, NextCursor: page.NextCursor}, err
}

// ConfirmPlatform records that the user has seen the new version on a waiting or found platform.
func (s *Service) ConfirmPlatform(ctx context.Context, accountID, moveID string, platform model.PlatformCode) (Progress, error) {
	return s.changeActiveMove(ctx, accountID, moveID, model.TopicMoves, func(tx *store.Store, artist model.Artist, move model.Move) error {
		rows := detection.ListDisplayedMovePlatforms(artist, move, s.now())
		row, isVisible := lo.Find(rows, func(row model.MovePlatform) bool { return row.Platform == platform })
		if !isVisible {
			return fmt.Errorf("confirm %s, which move %s does not watch: %w", platform, moveID, model.ErrInvalidState)
		}
		row, err := detection.ConfirmMovePlatform(row, s.now())
		if err != nil {
			return err
		}
		if err := tx.UpdateMovePlatforms(ctx, []model.MovePlatform{row}); err != nil {
			return err
		}
		return RefreshStates(ctx, tx, artist)
	})
}

// RefreshStates recomputes the state of the artist's active moves. Call it, under the
// artist's lock, after changing their rows or the platforms that count toward them.
func RefreshStates(ctx context.Context, tx *store.Store, artist model.Artist) error {
	activeMoves, err := tx.ListActiveMoves(ctx, artist.ID)
	if err != nil {
		return err
	}
	for _, move := range activeMoves {
		state := detection.GetMoveState(detection.ListVisibleMovePlatforms(artist, move))
		if state == move.State {
			continue
		}
		move.State = state
		if err := tx.UpdateMoveState(ctx, move); err != nil {
			return err
		}
	}
	return nil
}

type moveChange func(tx *store.Store, artist model.Artist, move model.Move) error

// changeActiveMove runs change under the artist's lock, publishes topic and returns the result.
func (s *Service) changeActiveMove(
	ctx context.Context, accountID, moveID string, topic model.EventTopic, change moveChange,
) (Progress, error) {
	unlockedMove, err := s.store.GetMove(ctx, accountID, moveID)
	if err != nil {
		return Progress{}, err
	}
	err = s.store.RunInTransaction(ctx, func(tx *store.Store) error {
		artist, err := tx.LockArtist(ctx, unlockedMove.ArtistID)
		if err != nil {
			return err
		}
		move, err := tx.GetMove(ctx, accountID, moveID)
		if err != nil {
			return err
		}
		if move.EndedAt != nil {
			return fmt.Errorf("change move %s in state %s: %w", moveID, move.State, model.ErrInvalidState)
		}
		return change(tx, artist, move)
	})
	if err != nil {
		return Progress{}, err
	}
	s.events.Publish(ctx, accountID, model.Event{Topic: topic, ArtistID: unlockedMove.ArtistID})
	return s.Get(ctx, accountID, moveID)
}
