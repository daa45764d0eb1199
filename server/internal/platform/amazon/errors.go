package amazon

import (
	"encoding/json"
	"net/http"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/transport"
)

type errorResponse struct {
	Error struct {
		Code string `json:"code"`
	} `json:"error"`
}

// classifyResponse accepts only an error code as "not found", because a gateway sends 404 for an unknown route too.
func classifyResponse(response transport.Response) error {
	var body errorResponse
	_ = json.Unmarshal(response.Body, &body) // A body in another form has no error code.
	code := body.Error.Code
	switch {
	case response.StatusCode == http.StatusOK && code != "":
		return transport.NewError(model.ReasonInvalidResponse, "error object inside HTTP 200")
	case response.StatusCode != http.StatusNotFound:
		return nil
	case code == "RESOURCE_NOT_FOUND" || code == "NOT_FOUND":
		return platform.ErrNotFound
	default:
		return transport.NewError(model.ReasonInvalidResponse, "HTTP 404 without a not-found error code")
	}
}
