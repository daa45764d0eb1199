package notify

import (
	"context"

	"stillspin.app/server/internal/alerttext"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

type deletionEmailContent struct {
	PurgeDate  string
	CancelLink link
}

func (outbox *Outbox) sendDeletionEmail(ctx context.Context, _ *store.Store, account model.Account, entry model.OutboxEntry) error {
	// The user can cancel the deletion while the entry waits for the SMTP server.
	if account.DeletionRequestedAt == nil {
		return nil
	}
	purgeDate := model.NewReleaseDate(account.DeletionRequestedAt.Add(model.DeletionGracePeriod))
	return outbox.dependencies.Mailer.sendEmail(ctx, account.Email, email{
		ID:           entry.ID,
		Subject:      "Your Stillspin account will be deleted",
		TemplateName: "deletion",
		Content: deletionEmailContent{
			PurgeDate:  alerttext.FormatReleaseDate(purgeDate),
			CancelLink: link{Label: "Keep my account", URL: outbox.dependencies.PublicURL + "/web/plan"},
		},
	})
}
