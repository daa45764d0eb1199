package api

import (
	"context"

	"stillspin.app/server/internal/api/contract"
	"stillspin.app/server/internal/model"
)

func (s *server) RegisterDevice(ctx context.Context, request contract.RegisterDeviceRequestObject) (contract.RegisterDeviceResponseObject, error) {
	session := getSession(ctx)
	return contract.RegisterDevice204Response{}, s.Store.RegisterDevice(ctx, session.AccountID, session.ID, request.Body.Token, s.Now())
}

func (s *server) ListPushMessages(ctx context.Context, _ contract.ListPushMessagesRequestObject) (contract.ListPushMessagesResponseObject, error) {
	messages, err := s.Store.ListPushMessages(ctx, getSession(ctx).ID)
	return contract.ListPushMessages200JSONResponse{Items: convertItems(messages, convertPushMessage)}, err
}

func (s *server) AcknowledgePushMessage(ctx context.Context, request contract.AcknowledgePushMessageRequestObject) (contract.AcknowledgePushMessageResponseObject, error) {
	return contract.AcknowledgePushMessage204Response{}, s.Store.DeletePushMessage(ctx, getSession(ctx).ID, request.ID)
}

func convertPushMessage(message model.PushMessage) contract.PushMessage {
	return contract.PushMessage{
		ID:           message.ID,
		Title:        message.Title,
		Body:         message.Body,
		ArtistID:     message.ArtistID,
		AlertGroupID: message.AlertGroupID,
		ReleaseID:    message.ReleaseID,
	}
}
