package store

import (
	"context"
	"time"

	"gorm.io/gorm/clause"

	"stillspin.app/server/internal/model"
)

const claimCatalogImportSQL = `
UPDATE catalog_imports SET due_at = ?, attempt_count = attempt_count + 1
WHERE id = (
    SELECT id FROM catalog_imports
    WHERE state IN ('looking_up', 'saving') AND due_at <= ?
    ORDER BY due_at LIMIT 1
    FOR NO KEY UPDATE SKIP LOCKED
)
RETURNING *`

// CreateCatalogImport inserts catalogImport.
func (s *Store) CreateCatalogImport(ctx context.Context, catalogImport *model.CatalogImport) error {
	return wrapError(s.db.WithContext(ctx).Create(catalogImport).Error, "create import %s", catalogImport.ID)
}

// GetCatalogImport returns one of the account's imports.
func (s *Store) GetCatalogImport(ctx context.Context, accountID, importID string) (model.CatalogImport, error) {
	var catalogImport model.CatalogImport
	err := s.db.WithContext(ctx).Scopes(ownedByAccount(accountID)).Where("id = ?", importID).Take(&catalogImport).Error
	return catalogImport, wrapError(err, "get import %s", importID)
}

// FindNewestCatalogImport returns the artist's newest import, or nil.
func (s *Store) FindNewestCatalogImport(ctx context.Context, artistID string) (*model.CatalogImport, error) {
	var imports []model.CatalogImport
	err := s.db.WithContext(ctx).Where("artist_id = ?", artistID).Order("id DESC").Limit(1).Find(&imports).Error
	if len(imports) == 0 {
		return nil, wrapError(err, "find newest import of artist %s", artistID)
	}
	return &imports[0], nil
}

// ClaimCatalogImport leases the import that has been due the longest, or returns nil when none is due.
func (s *Store) ClaimCatalogImport(ctx context.Context, now, leaseEnd time.Time) (*model.CatalogImport, error) {
	var imports []model.CatalogImport
	err := s.db.WithContext(ctx).Raw(claimCatalogImportSQL, leaseEnd, now).Scan(&imports).Error
	if len(imports) == 0 {
		return nil, wrapError(err, "claim import")
	}
	return &imports[0], nil
}

// GetImportArtist returns the artist of an import, for a worker that acts for no account.
func (s *Store) GetImportArtist(ctx context.Context, catalogImport model.CatalogImport) (model.Artist, error) {
	var artist model.Artist
	err := s.db.WithContext(ctx).Where("id = ?", catalogImport.ArtistID).Take(&artist).Error
	return artist, wrapError(err, "get artist of import %s", catalogImport.ID)
}

// UpdateCatalogImport writes every column. It returns model.ErrInvalidState unless the stored state is expectedState.
func (s *Store) UpdateCatalogImport(ctx context.Context, catalogImport model.CatalogImport, expectedState model.ImportState) error {
	result := s.db.WithContext(ctx).Select("*").Where("state = ?", expectedState).Updates(&catalogImport)
	if result.Error == nil && result.RowsAffected == 0 {
		result.Error = model.ErrInvalidState
	}
	return wrapError(result.Error, "update import %s", catalogImport.ID)
}

// DeleteCatalogImportsBefore deletes the imports created before cutoff, with their items.
func (s *Store) DeleteCatalogImportsBefore(ctx context.Context, cutoff time.Time) error {
	err := s.db.WithContext(ctx).Where("created_at < ? AND state <> ?", cutoff, model.ImportSaving).Delete(&model.CatalogImport{}).Error
	return wrapError(err, "delete imports created before %s", cutoff)
}

// CreateImportItems inserts the items whose UPC their import does not have yet.
func (s *Store) CreateImportItems(ctx context.Context, items []model.ImportItem) error {
	err := s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(items).Error
	return wrapError(err, "create %d import items", len(items))
}

// GetImportItem returns one item of an import.
func (s *Store) GetImportItem(ctx context.Context, importID, itemID string) (model.ImportItem, error) {
	var item model.ImportItem
	err := s.db.WithContext(ctx).Where("id = ? AND import_id = ?", itemID, importID).Take(&item).Error
	return item, wrapError(err, "get import item %s", itemID)
}

// ListImportItems returns an import's items in order of creation.
func (s *Store) ListImportItems(ctx context.Context, importID string) ([]model.ImportItem, error) {
	var items []model.ImportItem
	err := s.db.WithContext(ctx).Where("import_id = ?", importID).Order("id").Find(&items).Error
	return items, wrapError(err, "list items of import %s", importID)
}

// ListPendingImportItems returns the first items that a worker has yet to process.
func (s *Store) ListPendingImportItems(ctx context.Context, importID string, limit int) ([]model.ImportItem, error) {
	var items []model.ImportItem
	err := s.db.WithContext(ctx).Where("import_id = ? AND is_pending", importID).Order("id").Limit(limit).Find(&items).Error
	return items, wrapError(err, "list pending items of import %s", importID)
}

// GetImportProgress counts all items during the lookup, and the selected ones during saving.
func (s *Store) GetImportProgress(ctx context.Context, catalogImport model.CatalogImport) (model.ImportProgress, error) {
	var progress model.ImportProgress
	err := s.db.WithContext(ctx).Model(&model.ImportItem{}).
		Select("count(*) FILTER (WHERE NOT is_pending) AS done_count, count(*) AS total_count").
		Where("import_id = ? AND is_selected = ?", catalogImport.ID, catalogImport.State == model.ImportSaving).
		Scan(&progress).Error
	return progress, wrapError(err, "count items of import %s", catalogImport.ID)
}

// UpdateImportItems writes every column of items.
func (s *Store) UpdateImportItems(ctx context.Context, items []model.ImportItem) error {
	return wrapError(overwriteRows(ctx, s, items), "update %d import items", len(items))
}

// DeleteImportItems deletes the items with itemIDs.
func (s *Store) DeleteImportItems(ctx context.Context, itemIDs []string) error {
	err := s.db.WithContext(ctx).Where("id IN ?", itemIDs).Delete(&model.ImportItem{}).Error
	return wrapError(err, "delete %d import items", len(itemIDs))
}
