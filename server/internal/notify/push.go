package notify

import (
	"context"

	"github.com/samber/lo"

	"stillspin.app/server/internal/alerttext"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/store"
)

func (outbox *Outbox) createPushMessages(ctx context.Context, tx *store.Store, account model.Account, entry model.OutboxEntry) error {
	if !account.Prefs.PushOn || account.DeletionRequestedAt != nil {
		return nil
	}
	content, err := loadDigest(ctx, tx, entry)
	if err != nil {
		return err
	}
	devices, err := tx.ListDevices(ctx, account.ID)
	if err != nil {
		return err
	}
	// A group with both a new problem and a return keeps its first item, the problem.
	items := lo.UniqBy(content.Items, getPushTargetID)
	messages := lo.CrossJoinBy2(items, devices, func(item digestItem, device model.Device) model.PushMessage {
		message := buildPushMessage(content.Artist, item)
		message.SessionID = device.SessionID
		message.CreatedAt = outbox.dependencies.Now()
		return message
	})
	if len(messages) == 0 {
		return nil
	}
	return tx.CreatePushMessages(ctx, messages)
}

func getPushTargetID(item digestItem) string {
	if item.isLaunch() {
		return item.Release.ID
	}
	return item.Group.ID
}

func buildPushMessage(artist model.Artist, item digestItem) model.PushMessage {
	message := model.PushMessage{
		ID:       model.NewID(),
		ArtistID: artist.ID,
		Title:    item.Title,
		Body:     alerttext.CollapseWhitespace(artist.Name) + " · " + item.Summary,
	}
	if item.isLaunch() {
		message.ReleaseID = &item.Release.ID
	} else {
		message.AlertGroupID = &item.Group.ID
	}
	return message
}
