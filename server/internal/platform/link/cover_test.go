package link

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestIsCoverURL_AcceptsOnlyHTTPSOnImageHosts(t *testing.T) {
	cases := map[string]bool{
		"https://i.scdn.co/image/ab67":                        true,
		"https://is1-ssl.mzstatic.com/image/640x640bb.jpg":    true,
		"https://cdn-images.dzcdn.net/images/cover/1.jpg":     true,
		"https://resources.tidal.com/images/1/1280x1280.jpg":  true,
		"http://i.scdn.co/image/ab67":                         false,
		"https://i.scdn.co:8443/image/ab67":                   false,
		"https://user@i.scdn.co/image/ab67":                   false,
		"https://i.scdn.co.example.com/image/ab67":            false,
		"https://notscdn.co/image/ab67":                       false,
		"https://example.com/?url=https://i.scdn.co/image/ab": false,
		"": false,
	}
	for coverURL, expected := range cases {
		t.Run(coverURL, func(t *testing.T) {
			assert.Equal(t, expected, IsCoverURL(coverURL))
		})
	}
}
