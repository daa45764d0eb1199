package store

import (
	"context"

	"github.com/google/uuid"

	"stillspin.app/server/internal/model"
)

const deleteReportSQL = `
WITH deleted AS (DELETE FROM reports WHERE id = ? RETURNING id, artist_id)
INSERT INTO deleted_reports (account_id, report_id)
SELECT artists.account_id, deleted.id FROM deleted JOIN artists ON artists.id = deleted.artist_id`

// A recurrence is a new alert in another group, so is_present looks the problem up by its key.
const listAlertCausesSQL = `
SELECT group_id, release_id, platform, cause_ended_at IS NOT NULL AS has_ended,
       EXISTS (
           SELECT FROM alerts AS newest
           WHERE (newest.artist_id, newest.platform, newest.type, newest.subject)
                   = (alerts.artist_id, alerts.platform, alerts.type, alerts.subject)
             AND newest.is_current AND newest.cause_ended_at IS NULL
       ) AS is_present
FROM alerts
WHERE group_id = ANY(?)`

var reportKeyset = keyset[model.Report]{
	order:             "updated_at DESC, id DESC",
	afterKeyCondition: "(updated_at, id) < (@Time, @ID)",
	getKey: func(report model.Report) pageKey {
		return pageKey{Time: report.UpdatedAt, ID: uuid.MustParse(report.ID)}
	},
}

// AlertCause is what checks know about the problem behind one alert. Both flags
// are false when the alert was withdrawn without a check seeing the problem end.
type AlertCause struct {
	GroupID   string
	ReleaseID *string
	Platform  model.PlatformCode
	HasEnded  bool
	// IsPresent is also true when the problem ended and came back.
	IsPresent bool
}

// CreateReport inserts report. It returns ErrDuplicate when any account has used its ID.
func (s *Store) CreateReport(ctx context.Context, report model.Report) error {
	return wrapError(s.db.WithContext(ctx).Create(&report).Error, "create report %s", report.ID)
}

// GetReport returns one of the account's reports.
func (s *Store) GetReport(ctx context.Context, accountID, reportID string) (model.Report, error) {
	var report model.Report
	err := s.db.WithContext(ctx).Scopes(ownedByAccount(accountID)).Where("id = ?", reportID).Take(&report).Error
	return report, wrapError(err, "get report %s", reportID)
}

// ListReports returns an artist's reports, most recently updated first.
func (s *Store) ListReports(ctx context.Context, artistID string, request PageRequest) (Page[model.Report], error) {
	page, err := reportKeyset.findPage(s.db.WithContext(ctx).Where("artist_id = ?", artistID), request)
	return page, wrapError(err, "list reports of artist %s", artistID)
}

// UpdateReport writes every column of an existing report.
func (s *Store) UpdateReport(ctx context.Context, report model.Report) error {
	return wrapError(requireAffectedRow(s.db.WithContext(ctx).Select("*").UpdateColumns(&report)), "update report %s", report.ID)
}

// DeleteReport replaces a report with a tombstone.
func (s *Store) DeleteReport(ctx context.Context, reportID string) error {
	return wrapError(s.db.WithContext(ctx).Exec(deleteReportSQL, reportID).Error, "delete report %s", reportID)
}

// IsReportDeleted reports whether the account has a tombstone for reportID.
func (s *Store) IsReportDeleted(ctx context.Context, accountID, reportID string) (bool, error) {
	var tombstoneCount int64
	err := s.db.WithContext(ctx).Table("deleted_reports").
		Where("account_id = ? AND report_id = ?", accountID, reportID).
		Count(&tombstoneCount).Error
	return tombstoneCount > 0, wrapError(err, "find tombstone of report %s", reportID)
}

// ListAlertCauses returns the cause of every alert in the groups.
func (s *Store) ListAlertCauses(ctx context.Context, groupIDs []string) ([]AlertCause, error) {
	var causes []AlertCause
	err := s.db.WithContext(ctx).Raw(listAlertCausesSQL, formatIDArray(groupIDs)).Find(&causes).Error
	return causes, wrapError(err, "list alert causes of %d groups", len(groupIDs))
}
