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
	var messages []model.PushMessage
	// A group with both a new problem and a return keeps its first item, the problem.
	for _, item := range lo.UniqBy(content.Items, getPushTargetID) {
		for _, device := range devices {
			message := buildPushMessage(content.Artist, item)
			message.SessionID, message.CreatedAt = device.SessionID, outbox.dependencies.Now()
			messages = append(messages, message)
		}
	}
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
		Body:     alerttext.MarkLeftToRight(artist.Name) + " · " + item.Summary,
	}
	if item.isLaunch() {
		message.ReleaseID = &item.Release.ID
	} else {
		message.AlertGroupID = &item.Group.ID
	}
	return message
}
