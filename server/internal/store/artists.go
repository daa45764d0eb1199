package store

import (
	"context"

	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"stillspin.app/server/internal/model"
)

const artistOrder = "lower(name), id"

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

// ListArtists returns the account's artists by name.
func (s *Store) ListArtists(ctx context.Context, accountID string) ([]model.Artist, error) {
	var artists []model.Artist
	err := s.db.WithContext(ctx).Where("account_id = ?", accountID).Order(artistOrder).Find(&artists).Error
	return artists, wrapError(err, "list artists of account %s", accountID)
}

// ListArtistNames is ListArtists with only ID and Name, for a menu of a whole roster.
func (s *Store) ListArtistNames(ctx context.Context, accountID string) ([]model.Artist, error) {
	var artists []model.Artist
	err := s.db.WithContext(ctx).Select("id", "name").Where("account_id = ?", accountID).Order(artistOrder).Find(&artists).Error
	return artists, wrapError(err, "list artist names of account %s", accountID)
}

// ListArtistProfiles returns the artist's row for every platform, without ScannedEditions.
func (s *Store) ListArtistProfiles(ctx context.Context, artistID string) ([]model.ArtistPlatform, error) {
	var platforms []model.ArtistPlatform
	err := s.db.WithContext(ctx).Omit("scanned_editions").Where("artist_id = ?", artistID).Order("platform").Find(&platforms).Error
	return platforms, wrapError(err, "list profiles of artist %s", artistID)
}

// UpdateArtistSettings writes the columns that the user can change.
func (s *Store) UpdateArtistSettings(ctx context.Context, artist model.Artist) error {
	result := s.db.WithContext(ctx).Select("name", "distributor_id", "market", "monitoring_on", "monitored_platforms").Updates(&artist)
	return wrapError(requireAffectedRow(result), "update settings of artist %s", artist.ID)
}

// GetArtistDistributorIDs returns the distributor of each of artistIDs, by artist ID.
func (s *Store) GetArtistDistributorIDs(ctx context.Context, artistIDs []string) (map[string]*string, error) {
	var artists []model.Artist
	err := s.db.WithContext(ctx).Select("id", "distributor_id").Where("id = ANY(?)", formatIDArray(artistIDs)).Find(&artists).Error
	distributorIDs := lo.SliceToMap(artists, func(artist model.Artist) (string, *string) { return artist.ID, artist.DistributorID })
	return distributorIDs, wrapError(err, "get distributors of %d artists", len(artistIDs))
}
