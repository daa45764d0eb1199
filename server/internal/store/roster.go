package store

import (
	"context"

	"github.com/google/uuid"

	"stillspin.app/server/internal/model"
)

// rosterOrder puts the artists that need attention first, and those that are not monitored last.
const rosterOrder = `CASE
    WHEN NOT monitoring_on THEN 4
    WHEN open_high_alert_count > 0 THEN 1
    WHEN open_alert_count > 0 OR has_check_failed THEN 2
    ELSE 3
END, ` + artistOrder

const getSetupProgressSQL = `
SELECT count(*) AS artist_count, sum(release_count) AS release_count, min(name) AS artist_name, min(distributor_id) AS distributor_id
FROM artists WHERE account_id = ?`

// The cursor holds only an ID, and the condition reads the rest of the sort key from that row.
var rosterKeyset = keyset[model.ArtistSummary]{
	order: rosterOrder,
	afterKeyCondition: "(" + rosterOrder + ") > (SELECT " + rosterOrder +
		" FROM artists AS previous WHERE id = @ID AND account_id = artists.account_id)",
	getKey: func(artist model.ArtistSummary) pageKey { return pageKey{ID: uuid.MustParse(artist.ID)} },
}

// SetupProgress is what an account has added so far.
type SetupProgress struct {
	ArtistCount  int
	ReleaseCount int
	// ArtistName and DistributorID are each that of any one artist.
	ArtistName    string
	DistributorID *string
}

// SearchArtists returns the account's artists whose name contains text, in rosterOrder.
func (s *Store) SearchArtists(ctx context.Context, accountID, text string, request PageRequest) (Page[model.ArtistSummary], error) {
	query := s.selectArtistSummaries(ctx, accountID).Where("strpos(lower(name), lower(?)) > 0", text)
	page, err := rosterKeyset.findPage(query, request)
	return page, wrapError(err, "search artists of account %s", accountID)
}

// GetSetupProgress returns the zero value for an account without artists.
func (s *Store) GetSetupProgress(ctx context.Context, accountID string) (SetupProgress, error) {
	var progress SetupProgress
	err := s.db.WithContext(ctx).Raw(getSetupProgressSQL, accountID).Find(&progress).Error
	return progress, wrapError(err, "get setup progress of account %s", accountID)
}
