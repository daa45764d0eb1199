package store

import (
	"context"
	"time"

	"gorm.io/gorm/clause"

	"stillspin.app/server/internal/model"
)

// CreateWebLink inserts link.
func (s *Store) CreateWebLink(ctx context.Context, link model.WebLink) error {
	return wrapError(s.db.WithContext(ctx).Create(&link).Error, "create web link")
}

// ConsumeWebLink deletes and returns a link that has not expired at now.
func (s *Store) ConsumeWebLink(ctx context.Context, tokenHash []byte, now time.Time) (model.WebLink, error) {
	var link model.WebLink
	result := s.db.WithContext(ctx).Clauses(clause.Returning{}).Where("token_hash = ? AND expires_at > ?", tokenHash, now).Delete(&link)
	return link, wrapError(requireAffectedRow(result), "consume web link")
}
