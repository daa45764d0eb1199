package api

import (
	"context"
	"net/http"

	"stillspin.app/server/internal/api/contract"
	"stillspin.app/server/internal/events"
	"stillspin.app/server/internal/model"
)

func (s *server) StreamEvents(ctx context.Context, _ contract.StreamEventsRequestObject) (contract.StreamEventsResponseObject, error) {
	return socketResponse{hub: s.Hub, request: getGinContext(ctx).Request, session: getSession(ctx)}, nil
}

// socketResponse upgrades the connection. Only a response object gets the strict server's writer.
type socketResponse struct {
	hub     *events.Hub
	request *http.Request
	session model.Session
}

func (response socketResponse) VisitStreamEventsResponse(writer http.ResponseWriter) error {
	response.hub.ServeSocket(writer, response.request, response.session.AccountID, response.session.ID)
	return nil
}
