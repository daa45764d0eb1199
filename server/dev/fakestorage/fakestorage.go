// Package fakestorage serves one in-memory S3 bucket on loopback. It verifies no
// signatures or checksums.
package fakestorage

import (
	"bytes"
	"io"
	"maps"
	"net/http/httptest"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/samber/lo"

	"stillspin.app/server/internal/covers"
)

// The settings that a client needs besides Storage.URL.
const (
	Bucket          = "stillspin-covers"
	Region          = "us-east-1"
	AccessKeyID     = "fake-access-key"
	SecretAccessKey = "fake-secret-key"
)

// Object is a stored file with its HTTP metadata.
type Object struct {
	Metadata map[string]string `json:"metadata"`
	Content  []byte            `json:"content"`
}

// Storage is a running S3 fake. Its methods return no errors, because the
// in-memory backend fails only when the bucket does not exist.
type Storage struct {
	URL     string
	backend *s3mem.Backend
	server  *httptest.Server
}

// Start serves an empty bucket on a free loopback port.
func Start() *Storage {
	return StartWithUploadHook(func(string, Object) error { return nil })
}

// StartWithUploadHook is Start with a function that runs before each upload is stored, and can fail it.
func StartWithUploadHook(onUpload func(key string, object Object) error) *Storage {
	backend := s3mem.New()
	lo.Must0(backend.CreateBucket(Bucket))
	server := httptest.NewServer(gofakes3.New(hookedBackend{Backend: backend, onUpload: onUpload}).Server())
	return &Storage{URL: server.URL, backend: backend, server: server}
}

// Close stops the listener.
func (storage *Storage) Close() {
	storage.server.Close()
}

// GetCoversConfig returns the settings that make a covers.Bucket store here.
func (storage *Storage) GetCoversConfig() covers.Config {
	return covers.Config{Endpoint: storage.URL, Region: Region, BucketName: Bucket, AccessKeyID: AccessKeyID, SecretAccessKey: SecretAccessKey}
}

// ListKeys returns every object key in ascending order.
func (storage *Storage) ListKeys() []string {
	list := lo.Must(storage.backend.ListBucket(Bucket, nil, gofakes3.ListBucketPage{}))
	return lo.Map(list.Contents, func(content *gofakes3.Content, _ int) string { return content.Key })
}

// GetObject returns the object at key and whether it exists.
func (storage *Storage) GetObject(key string) (Object, bool) {
	object, err := storage.backend.GetObject(Bucket, key, nil)
	if err != nil {
		return Object{}, false
	}
	defer object.Contents.Close()
	return Object{Metadata: object.Metadata, Content: lo.Must(io.ReadAll(object.Contents))}, true
}

// PutObject stores object at key without running the upload hook.
func (storage *Storage) PutObject(key string, object Object) {
	content := bytes.NewReader(object.Content)
	lo.Must(storage.backend.PutObject(Bucket, key, maps.Clone(object.Metadata), content, content.Size(), nil))
}

type hookedBackend struct {
	*s3mem.Backend
	onUpload func(key string, object Object) error
}

func (backend hookedBackend) PutObject(
	bucket, key string, metadata map[string]string, input io.Reader, size int64, conditions *gofakes3.PutConditions,
) (gofakes3.PutObjectResult, error) {
	content, err := io.ReadAll(input)
	if err != nil {
		return gofakes3.PutObjectResult{}, err
	}
	if err := backend.onUpload(key, Object{Metadata: metadata, Content: content}); err != nil {
		return gofakes3.PutObjectResult{}, err
	}
	return backend.Backend.PutObject(bucket, key, metadata, bytes.NewReader(content), size, conditions)
}
