package applemusic

import (
	"encoding/json"
	"net/http"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/transport"
)

// classifyResponse accepts a 404 only with Apple's error object, because that status also stands for an empty list.
func classifyResponse(response transport.Response) error {
	if response.StatusCode != http.StatusNotFound {
		return nil
	}
	var body errorResponse
	if json.Unmarshal(response.Body, &body) != nil || len(body.Errors) == 0 {
		return transport.NewError(model.ReasonInvalidResponse, "HTTP 404 without an error object")
	}
	return platform.ErrNotFound
}
