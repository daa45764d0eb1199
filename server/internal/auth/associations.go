package auth

import (
	"crypto/sha256"
	"encoding/base64"
	"encoding/hex"
	"fmt"
	"strings"

	"github.com/samber/lo"
)

const (
	// applicationID is both the iOS bundle identifier and the Android package name.
	applicationID      = "app.stillspin"
	appLinkPathPattern = "/open/*"
)

// appIdentity names the signed builds that can use the domain's passkeys and links.
type appIdentity struct {
	appleAppIDs              []string
	androidCertificateHashes [][]byte
}

func parseAppIdentity(config Config) (appIdentity, error) {
	apps := appIdentity{appleAppIDs: []string{}}
	if config.AppleTeamID != "" {
		apps.appleAppIDs = []string{config.AppleTeamID + "." + applicationID}
	}
	for _, fingerprint := range config.AndroidCertificateFingerprints {
		hash, err := hex.DecodeString(strings.ReplaceAll(strings.TrimSpace(fingerprint), ":", ""))
		if err != nil || len(hash) != sha256.Size {
			return appIdentity{}, fmt.Errorf("ANDROID_CERTIFICATE_FINGERPRINTS has %q, expected %d hexadecimal bytes", fingerprint, sha256.Size)
		}
		apps.androidCertificateHashes = append(apps.androidCertificateHashes, hash)
	}
	return apps, nil
}

// listAndroidOrigins returns the origins that Android puts in a passkey response.
func (apps appIdentity) listAndroidOrigins() []string {
	return lo.Map(apps.androidCertificateHashes, func(hash []byte, _ int) string {
		return "android:apk-key-hash:" + base64.RawURLEncoding.EncodeToString(hash)
	})
}

// BuildAppleAssociation returns the JSON content of apple-app-site-association.
func (s *Service) BuildAppleAssociation() map[string]any {
	return map[string]any{
		"webcredentials": map[string]any{"apps": s.apps.appleAppIDs},
		"applinks": map[string]any{
			"details": []map[string]any{{
				"appIDs":     s.apps.appleAppIDs,
				"components": []map[string]string{{"/": appLinkPathPattern}},
			}},
		},
	}
}

// BuildAndroidAssociation returns the JSON content of assetlinks.json. The app's
// manifest limits the links that it opens.
func (s *Service) BuildAndroidAssociation() []map[string]any {
	fingerprints := lo.Map(s.apps.androidCertificateHashes, func(hash []byte, _ int) string {
		return strings.ReplaceAll(fmt.Sprintf("% X", hash), " ", ":")
	})
	return []map[string]any{{
		"relation": []string{"delegate_permission/common.handle_all_urls", "delegate_permission/common.get_login_creds"},
		"target": map[string]any{
			"namespace":                "android_app",
			"package_name":             applicationID,
			"sha256_cert_fingerprints": fingerprints,
		},
	}}
}
