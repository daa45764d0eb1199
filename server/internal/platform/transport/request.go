package transport

import (
	"bytes"
	"context"
	"errors"
	"io"
	"net/http"
	"net/url"

	"github.com/cenkalti/backoff/v5"

	"stillspin.app/server/internal/model"
)

const (
	maxAttemptCount  = 3
	maxResponseBytes = 16 << 20
	userAgent        = "Stillspin/1"
)

type request struct {
	method string
	url    *url.URL
	body   []byte
	// rejectedToken is the access token that the platform refused for this request.
	rejectedToken string
}

// Response is a completely read HTTP response.
type Response struct {
	StatusCode int
	Header     http.Header
	Body       []byte
}

// sendWithRetries retries transient failures, and a rejected access token once.
func (client *Client) sendWithRetries(ctx context.Context, request request) ([]byte, error) {
	delays := backoff.NewExponentialBackOff()
	delays.InitialInterval = client.options.RetryDelay

	return backoff.Retry(ctx, func() ([]byte, error) {
		body, accessToken, err := client.sendOnce(ctx, request)
		if asError(err).IsTokenRejected && accessToken != "" && request.rejectedToken == "" {
			request.rejectedToken = accessToken
			body, _, err = client.sendOnce(ctx, request)
		}
		if err != nil && !asError(err).IsRetryable {
			return nil, backoff.Permanent(err)
		}
		return body, err
	}, backoff.WithBackOff(delays), backoff.WithMaxTries(maxAttemptCount))
}

func (client *Client) sendOnce(ctx context.Context, request request) (body []byte, accessToken string, err error) {
	if err := client.waitForRateLimit(ctx); err != nil {
		return nil, "", err
	}
	httpRequest, err := client.newHTTPRequest(ctx, request)
	if err != nil {
		return nil, "", err
	}
	if client.api.Credential != nil {
		accessToken, err = client.api.Credential.authorize(client, httpRequest, request.rejectedToken)
		if err != nil {
			return nil, "", err
		}
	}
	if err := client.consumeQuota(ctx, request.url.Path); err != nil {
		return nil, "", err
	}
	response, err := client.readResponse(httpRequest)
	if err != nil {
		return nil, "", err
	}
	err = client.classifyResponse(response)
	if asError(err).Reason == model.ReasonQuotaExhausted {
		err = errors.Join(err, client.exhaustQuota(ctx, request.url.Path))
	}
	return response.Body, accessToken, err
}

func (client *Client) newHTTPRequest(ctx context.Context, request request) (*http.Request, error) {
	httpRequest, err := http.NewRequestWithContext(ctx, request.method, request.url.String(), bytes.NewReader(request.body))
	if err != nil {
		return nil, convertNetworkError(err)
	}
	httpRequest.Header.Set("User-Agent", userAgent)
	httpRequest.Header.Set("Accept", "application/json")
	if request.body != nil {
		httpRequest.Header.Set("Content-Type", "application/json")
	}
	for name, values := range client.api.Header {
		httpRequest.Header[http.CanonicalHeaderKey(name)] = values
	}
	return httpRequest, nil
}

func (client *Client) readResponse(httpRequest *http.Request) (Response, error) {
	response, err := client.httpClient.Do(httpRequest)
	if err != nil {
		return Response{}, convertNetworkError(err)
	}
	defer response.Body.Close()

	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes+1))
	if err != nil {
		return Response{}, convertNetworkError(err)
	}
	if len(body) > maxResponseBytes {
		return Response{}, NewError(model.ReasonInvalidResponse, "response body exceeds %d bytes", maxResponseBytes)
	}
	return Response{StatusCode: response.StatusCode, Header: response.Header, Body: body}, nil
}
