package reports

import (
	"encoding/json"
	"errors"
	"fmt"
	"reflect"
	"slices"
	"strings"
	"time"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
)

// ErrIncomplete means that a report lacks something that it needs beyond the draft state.
var ErrIncomplete = errors.New("report is incomplete")

var nextStates = map[model.ReportState][]model.ReportState{
	model.ReportDraft:      {model.ReportDraft, model.ReportReady, model.ReportSentByUser},
	model.ReportReady:      {model.ReportDraft, model.ReportReady, model.ReportSentByUser},
	model.ReportSentByUser: {model.ReportSentByUser, model.ReportClosed},
	model.ReportClosed:     {model.ReportClosed},
}

// Update changes the fields that are not nil.
type Update struct {
	Body           *string
	DeliveryMethod *model.DeliveryMethod
	Facts          *json.RawMessage
	FollowedUpAt   *time.Time
	IsBodyEdited   *bool
	Platforms      *[]model.PlatformCode
	Recipient      *string
	ReleaseIDs     *[]string
	State          *model.ReportState
	Step           *int
	Subject        *string
}

func (update Update) applyTo(stored model.Report, now time.Time) (model.Report, error) {
	report := stored
	report.ReleaseIDs = lo.FromPtrOr(update.ReleaseIDs, stored.ReleaseIDs)
	report.Platforms = lo.FromPtrOr(update.Platforms, stored.Platforms)
	report.Step = lo.FromPtrOr(update.Step, stored.Step)
	report.State = lo.FromPtrOr(update.State, stored.State)
	report.Facts = lo.FromPtrOr(update.Facts, stored.Facts)
	report.DeliveryMethod = lo.FromPtrOr(update.DeliveryMethod, stored.DeliveryMethod)
	report.Recipient = strings.TrimSpace(lo.FromPtrOr(update.Recipient, stored.Recipient))
	report.Subject = lo.FromPtrOr(update.Subject, stored.Subject)
	report.Body = lo.FromPtrOr(update.Body, stored.Body)
	report.IsBodyEdited = lo.FromPtrOr(update.IsBodyEdited, stored.IsBodyEdited)
	report.UpdatedAt = now
	if report.State == model.ReportSentByUser && stored.SentAt == nil {
		report.SentAt = &now
	}
	if update.FollowedUpAt != nil {
		report.FollowedUpAt = new(model.ClampClientTime(*update.FollowedUpAt, now))
	}

	if err := validateTransition(stored, report); err != nil {
		return model.Report{}, err
	}
	return report, validateContent(report)
}

func validateTransition(stored, report model.Report) error {
	switch {
	case !slices.Contains(nextStates[stored.State], report.State):
		return fmt.Errorf("change report from %s to %s: %w", stored.State, report.State, model.ErrInvalidState)
	case stored.SentAt != nil && !hasSameContent(stored, report):
		return fmt.Errorf("edit report in state %s: %w", stored.State, model.ErrInvalidState)
	case report.SentAt == nil && report.FollowedUpAt != nil:
		return fmt.Errorf("follow up report in state %s: %w", report.State, model.ErrInvalidState)
	default:
		return nil
	}
}

func validateContent(report model.Report) error {
	_, recipientErr := model.ParseEmail(report.Recipient)
	switch {
	case report.Kind == model.ReportCopy && len(report.Platforms) > 1:
		return &model.ValidationError{Field: "platforms", Message: "A copyright notice goes to one platform."}
	case report.State == model.ReportDraft:
		return nil
	case strings.TrimSpace(report.Body) == "":
		return fmt.Errorf("%w: body is empty", ErrIncomplete)
	case report.DeliveryMethod == model.DeliveryEmail && recipientErr != nil:
		return fmt.Errorf("%w: recipient is not an email address", ErrIncomplete)
	case len(report.Platforms) == 0:
		return fmt.Errorf("%w: platforms is empty", ErrIncomplete)
	case len(report.ReleaseIDs) == 0 && report.Kind != model.ReportWrongProfile:
		return fmt.Errorf("%w: releaseIds is empty", ErrIncomplete)
	default:
		return nil
	}
}

func hasSameContent(a, b model.Report) bool {
	return slices.Equal(a.ReleaseIDs, b.ReleaseIDs) &&
		slices.Equal(a.Platforms, b.Platforms) &&
		isSameJSON(a.Facts, b.Facts) &&
		a.DeliveryMethod == b.DeliveryMethod &&
		a.Recipient == b.Recipient &&
		a.Subject == b.Subject &&
		a.Body == b.Body
}

// isSameJSON compares decoded values, because jsonb keeps neither key order nor spacing.
func isSameJSON(a, b json.RawMessage) bool {
	var valueA, valueB any
	return json.Unmarshal(a, &valueA) == nil && json.Unmarshal(b, &valueB) == nil && reflect.DeepEqual(valueA, valueB)
}
