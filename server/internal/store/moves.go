package store

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"stillspin.app/server/internal/model"
)

// The UPC stays when the user has also imported the new version as a release of its own.
const adoptReleaseIdentifiersSQL = `
UPDATE releases SET distributor_id = @DistributorID,
    upc = CASE WHEN EXISTS (SELECT FROM releases WHERE artist_id = @ArtistID AND upc = @UPC) THEN upc ELSE @UPC END
WHERE id = @ID`

var moveKeyset = keyset[model.Move]{
	order:             "created_at DESC, id DESC",
	afterKeyCondition: "(created_at, id) < (@Time, @ID)",
	getKey:            func(move model.Move) pageKey { return pageKey{Time: move.CreatedAt, ID: uuid.MustParse(move.ID)} },
}

// CreateMove inserts move with its platforms. It returns ErrDuplicate when the release has an active move.
func (s *Store) CreateMove(ctx context.Context, move model.Move) error {
	return wrapError(s.db.WithContext(ctx).Create(&move).Error, "create move of release %s", move.ReleaseID)
}

// GetMove returns one of the account's moves with its platforms, and its release with listings.
func (s *Store) GetMove(ctx context.Context, accountID, moveID string) (model.Move, error) {
	var move model.Move
	err := s.selectMoves(ctx).Scopes(ownedByAccount(accountID)).Where("id = ?", moveID).Take(&move).Error
	return move, wrapError(err, "get move %s", moveID)
}

// ListMoves returns an artist's moves, newest first, loaded as by GetMove.
func (s *Store) ListMoves(ctx context.Context, artistID string, request PageRequest) (Page[model.Move], error) {
	page, err := moveKeyset.findPage(s.selectMoves(ctx).Where("artist_id = ?", artistID), request)
	return page, wrapError(err, "list moves of artist %s", artistID)
}

// ListActiveMoves returns the artist's moves that have not ended, loaded as by GetMove.
func (s *Store) ListActiveMoves(ctx context.Context, artistID string) ([]model.Move, error) {
	var moves []model.Move
	err := s.selectMoves(ctx).Where("artist_id = ? AND ended_at IS NULL", artistID).Find(&moves).Error
	return moves, wrapError(err, "list active moves of artist %s", artistID)
}

// FindActiveMoveID returns the ID of the release's active move, or nil.
func (s *Store) FindActiveMoveID(ctx context.Context, releaseID string) (*string, error) {
	var moveIDs []string
	err := s.db.WithContext(ctx).Model(&model.Move{}).Where("release_id = ? AND ended_at IS NULL", releaseID).Pluck("id", &moveIDs).Error
	return lo.EmptyableToPtr(lo.FirstOrEmpty(moveIDs)), wrapError(err, "find active move of release %s", releaseID)
}

// UpdateMoveState writes the move's state and end time.
func (s *Store) UpdateMoveState(ctx context.Context, move model.Move) error {
	return wrapError(s.db.WithContext(ctx).Select("state", "ended_at").Updates(&move).Error, "update state of move %s", move.ID)
}

// UpdateMovePlatforms rewrites rows whole. The caller read them under the artist's lock.
func (s *Store) UpdateMovePlatforms(ctx context.Context, rows []model.MovePlatform) error {
	return wrapError(overwriteRows(ctx, s, rows), "update %d move platforms", len(rows))
}

// UpdateMovedRelease writes the release's distributor, UPC, tracks and listings.
func (s *Store) UpdateMovedRelease(ctx context.Context, release model.Release) error {
	if err := s.db.WithContext(ctx).Exec(adoptReleaseIdentifiersSQL, release).Error; err != nil {
		return wrapError(err, "update identifiers of release %s", release.ID)
	}
	if err := overwriteRows(ctx, s, release.Tracks); err != nil {
		return wrapError(err, "update tracks of release %s", release.ID)
	}
	return s.UpdateListings(ctx, release.Listings)
}

func (s *Store) selectMoves(ctx context.Context) *gorm.DB {
	return s.db.WithContext(ctx).Scopes(preloadPlatforms).Preload("Release.Listings")
}
