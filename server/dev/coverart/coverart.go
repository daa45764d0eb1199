// Package coverart draws the seed releases' covers and stands in for the
// platforms' image hosts.
package coverart

import (
	"fmt"
	"image/png"
	"net/http"
	"net/http/httptest"
)

// imageOrigin is a host that cover downloads allow. Transport answers for it in this process.
const imageOrigin = "https://i.scdn.co"

// RoutePattern is the http.ServeMux pattern of ServeImage.
const RoutePattern = "GET /image/{motif}/{palette}"

// Cover is a motif in a palette.
type Cover struct {
	Motif   string
	Palette string
}

// GetPath returns the path that matches RoutePattern.
func (cover Cover) GetPath() string {
	return fmt.Sprintf("/image/%s/%s", cover.Motif, cover.Palette)
}

// GetURL returns the address that the fake platforms report for the cover.
func (cover Cover) GetURL() string {
	return imageOrigin + cover.GetPath()
}

// ServeImage answers with a cover as PNG.
func ServeImage(writer http.ResponseWriter, request *http.Request) {
	drawMotif, isKnownMotif := motifs[request.PathValue("motif")]
	colors, isKnownPalette := palettes[request.PathValue("palette")]
	if !isKnownMotif || !isKnownPalette {
		http.NotFound(writer, request)
		return
	}
	surface := newCanvas(colors.background)
	drawMotif(surface, colors)
	writer.Header().Set("Content-Type", "image/png")
	encoder := png.Encoder{CompressionLevel: png.BestSpeed}
	_ = encoder.Encode(writer, surface.image)
}

// Transport is an http.RoundTripper that serves covers without opening a connection.
type Transport struct{}

// RoundTrip answers 404 for any address that is not a cover's.
func (Transport) RoundTrip(request *http.Request) (*http.Response, error) {
	routes := http.NewServeMux()
	routes.HandleFunc(RoutePattern, ServeImage)
	recorder := httptest.NewRecorder()
	routes.ServeHTTP(recorder, request.Clone(request.Context()))
	return recorder.Result(), nil
}
