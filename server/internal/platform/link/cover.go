package link

import (
	"net/url"
	"slices"
	"strings"
)

// imageDomains are the platforms' image hosts. Subdomains are included.
var imageDomains = []string{
	"scdn.co", "spotifycdn.com",
	"mzstatic.com",
	"ytimg.com",
	"media-amazon.com",
	"dzcdn.net",
	"resources.tidal.com",
	"sndcdn.com",
	"p-cdn.com",
}

// IsCoverURL reports whether coverURL is HTTPS, on the default port and without
// credentials, on one of the platforms' image hosts.
func IsCoverURL(coverURL string) bool {
	address, err := url.Parse(coverURL)
	if err != nil || address.Scheme != "https" || address.User != nil || address.Host != address.Hostname() {
		return false
	}
	host := strings.ToLower(address.Host)
	return slices.ContainsFunc(imageDomains, func(domain string) bool {
		return host == domain || strings.HasSuffix(host, "."+domain)
	})
}
