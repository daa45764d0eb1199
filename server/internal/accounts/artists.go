package accounts

import (
	"context"

	"stillspin.app/server/internal/check"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

// CreateArtist adds an artist that is monitored on every platform.
func (s *Service) CreateArtist(ctx context.Context, accountID, nameText string) (model.Artist, error) {
	name, err := parseArtistName(nameText)
	if err != nil {
		return model.Artist{}, err
	}
	artist := model.NewArtist(accountID, name)
	if err := s.store.CreateArtist(ctx, &artist); err != nil {
		return model.Artist{}, err
	}
	s.events.Publish(ctx, accountID, model.Event{Topic: model.TopicWorkspace, ArtistID: artist.ID})
	return artist, nil
}

// UpdateArtist changes an artist's settings together with the miss counts, schedule,
// moves and alert groups that depend on them.
func (s *Service) UpdateArtist(ctx context.Context, accountID, artistID string, update ArtistUpdate) error {
	if _, err := s.store.GetArtist(ctx, accountID, artistID); err != nil {
		return err
	}
	err := s.store.RunInTransaction(ctx, func(tx *store.Store) error {
		before, err := tx.LockArtist(ctx, artistID)
		if err != nil {
			return err
		}
		after, err := update.applyTo(before)
		if err != nil {
			return err
		}
		if err := tx.UpdateArtistSettings(ctx, after); err != nil {
			return err
		}
		return check.ApplyArtistSettings(ctx, tx, before, after, s.now())
	})
	if err != nil {
		return err
	}

	s.events.Publish(ctx, accountID, model.Event{Topic: model.TopicWorkspace, ArtistID: artistID})
	return nil
}
