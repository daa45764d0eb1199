package store

import (
	"context"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"stillspin.app/server/internal/model"
)

// CreateArtist inserts artist with a row for every platform.
func (s *Store) CreateArtist(ctx context.Context, artist *model.Artist) error {
	platforms := make([]model.ArtistPlatform, len(model.AllPlatforms))
	for index, platform := range model.AllPlatforms {
		platforms[index] = model.ArtistPlatform{ArtistID: artist.ID, Platform: platform}
	}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(artist).Error; err != nil {
			return err
		}
		return tx.Create(platforms).Error
	})
	return wrapError(err, "create artist %s", artist.ID)
}

// GetArtist returns one of the account's artists.
func (s *Store) GetArtist(ctx context.Context, accountID, artistID string) (model.Artist, error) {
	var artist model.Artist
	err := s.db.WithContext(ctx).Where("id = ? AND account_id = ?", artistID, accountID).Take(&artist).Error
	return artist, wrapError(err, "get artist %s", artistID)
}

// LockArtist returns the artist and holds its row lock until the transaction ends.
// Every transaction that writes an artist's listings, alerts or moves takes this
// lock first, which serializes them and rules out deadlocks between them.
func (s *Store) LockArtist(ctx context.Context, artistID string) (model.Artist, error) {
	var artist model.Artist
	err := s.db.WithContext(ctx).
		Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).
		Where("id = ?", artistID).
		Take(&artist).Error
	return artist, wrapError(err, "lock artist %s", artistID)
}
