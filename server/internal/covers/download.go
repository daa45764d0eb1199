package covers

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"slices"
	"time"

	"stillspin.app/server/internal/platform/link"
)

const (
	maxImageBytes   = 5 << 20
	downloadTimeout = 15 * time.Second
)

var (
	ErrHostNotAllowed = errors.New("URL is not HTTPS on a platform's image host")
	ErrImageTooLarge  = errors.New("image exceeds the size limit")
	ErrNotRasterImage = errors.New("content is not a raster image")
)

// SVG is excluded because it can contain scripts.
var rasterContentTypes = []string{"image/jpeg", "image/png", "image/webp", "image/gif"}

// Image is a raster image with the content type that its bytes indicate.
type Image struct {
	ContentType string
	Data        []byte
}

// imageHostTransport checks the host of every request, which includes each redirect.
type imageHostTransport struct {
	next http.RoundTripper
}

func (transport imageHostTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	if !link.IsCoverURL(request.URL.String()) {
		return nil, ErrHostNotAllowed
	}
	return transport.next.RoundTrip(request)
}

// DownloadImage returns the image at imageURL without storing it.
func (bucket *Bucket) DownloadImage(ctx context.Context, imageURL string) (Image, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, imageURL, nil)
	if err != nil {
		return Image{}, fmt.Errorf("download image: %w", err)
	}
	response, err := bucket.imageClient.Do(request)
	if err != nil {
		return Image{}, fmt.Errorf("download image: %w", err)
	}
	defer response.Body.Close()

	image, err := readImage(response)
	if err != nil {
		return Image{}, fmt.Errorf("download image %s: %w", imageURL, err)
	}
	return image, nil
}

func readImage(response *http.Response) (Image, error) {
	if response.StatusCode != http.StatusOK {
		return Image{}, fmt.Errorf("unexpected status %d", response.StatusCode)
	}
	data, err := io.ReadAll(io.LimitReader(response.Body, maxImageBytes+1))
	if err != nil {
		return Image{}, err
	}
	if len(data) > maxImageBytes {
		return Image{}, ErrImageTooLarge
	}
	contentType := http.DetectContentType(data)
	if !slices.Contains(rasterContentTypes, contentType) {
		return Image{}, ErrNotRasterImage
	}
	return Image{ContentType: contentType, Data: data}, nil
}
