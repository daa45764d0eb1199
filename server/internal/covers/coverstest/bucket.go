// Package coverstest provides a cover bucket for tests, whose downloads never leave the process.
package coverstest

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"stillspin.app/server/dev/fakestorage"
	"stillspin.app/server/internal/covers"
)

const (
	// ImageURL is on an allowed host.
	ImageURL = "https://i.scdn.co/image/cover"
	// PNG is the signature by which content is recognized as a PNG image.
	PNG = "\x89PNG\r\n\x1a\n"
)

// NewBucket returns a bucket on its own fake storage. imageHost answers every download.
func NewBucket(t testing.TB, imageHost http.Handler) (*covers.Bucket, *fakestorage.Storage) {
	storage := fakestorage.Start()
	t.Cleanup(storage.Close)
	return covers.NewBucket(storage.GetCoversConfig(), handlerTransport{imageHost}), storage
}

// ServeContent returns an image host that answers with content.
func ServeContent(content string) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) { _, _ = io.WriteString(writer, content) })
}

type handlerTransport struct {
	handler http.Handler
}

func (transport handlerTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	recorder := httptest.NewRecorder()
	transport.handler.ServeHTTP(recorder, request)
	return recorder.Result(), nil
}
