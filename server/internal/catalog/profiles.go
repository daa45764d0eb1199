package catalog

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/samber/lo"

	"stillspin.app/server/internal/check"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/link"
	"stillspin.app/server/internal/store"
)

// FieldLink is the field that a rejected link's *model.ValidationError names.
const FieldLink = "link"

const profileLookupTimeout = 12 * time.Second

// ParseLink parses a pasted link. Its *model.ValidationError says what to paste instead.
func ParseLink(text string) (link.Link, error) {
	parsedLink, err := link.Parse(text)
	switch {
	case errors.Is(err, link.ErrShortLink):
		return parsedLink, newLinkError("That’s a short link, which doesn’t say where it leads. Open it in a browser, then paste the full address from the address bar.")
	case errors.Is(err, link.ErrPandoraToken):
		return parsedLink, newLinkError("Pandora’s share links can’t be looked up. Checks find your Pandora profile from your releases, or you can paste its ID, such as AR:12345.")
	case err != nil:
		return parsedLink, newLinkError("That isn’t a link to an artist or album page. Open the page, choose Share, and copy its link.")
	default:
		return parsedLink, nil
	}
}

// AddProfileLink adds the profile behind a pasted link to those that checks scan.
func (service *Service) AddProfileLink(ctx context.Context, artist model.Artist, text string) error {
	profileLink, err := ParseLink(text)
	if err != nil {
		return err
	}
	if profileLink.Kind != link.KindArtist {
		return newLinkError("That link leads to a release. Paste the link to your artist page.")
	}
	profile, err := service.lookUpProfile(ctx, artist.Market, profileLink)
	if err != nil {
		return err
	}
	return service.ChangeCatalog(ctx, artist, func(tx *store.Store) error {
		return AddProfile(ctx, tx, artist.ID, profileLink.Platform, profile, service.deps.Now())
	})
}

// RemoveProfile stops scanning a profile and closes the alerts that came from it.
func (service *Service) RemoveProfile(ctx context.Context, artist model.Artist, code model.PlatformCode, profileID string) error {
	return service.ChangeCatalog(ctx, artist, func(tx *store.Store) error {
		otherProfiles, err := listOtherProfiles(ctx, tx, artist.ID, code, profileID)
		if err != nil {
			return err
		}
		return check.SetProfiles(ctx, tx, artist.ID, code, otherProfiles, service.deps.Now())
	})
}

// AddProfile adds profile inside a ChangeCatalog transaction. An artist can have several on one platform.
func AddProfile(ctx context.Context, tx *store.Store, artistID string, code model.PlatformCode, profile model.Profile, now time.Time) error {
	otherProfiles, err := listOtherProfiles(ctx, tx, artistID, code, profile.ID)
	if err != nil {
		return err
	}
	return check.SetProfiles(ctx, tx, artistID, code, append(otherProfiles, profile), now)
}

func listOtherProfiles(ctx context.Context, tx *store.Store, artistID string, code model.PlatformCode, profileID string) ([]model.Profile, error) {
	platforms, err := tx.ListArtistProfiles(ctx, artistID)
	if err != nil {
		return nil, err
	}
	artistPlatform, isFound := lo.Find(platforms, func(candidate model.ArtistPlatform) bool { return candidate.Platform == code })
	if !isFound {
		return nil, fmt.Errorf("list profiles on platform %q: %w", code, model.ErrNotFound)
	}
	return lo.Reject(artistPlatform.Profiles, func(profile model.Profile, _ int) bool { return profile.ID == profileID }), nil
}

func (service *Service) lookUpProfile(ctx context.Context, market string, profileLink link.Link) (model.Profile, error) {
	platformName := profileLink.Platform.DisplayName()
	client, isEnabled := service.deps.Clients[profileLink.Platform]
	if !isEnabled {
		return model.Profile{}, newLinkError(platformName + " isn’t connected on this server, so we can’t watch profiles there.")
	}
	lookupCtx, cancel := context.WithTimeout(ctx, profileLookupTimeout)
	defer cancel()

	profile, err := client.GetProfile(lookupCtx, market, profileLink.ID)
	switch {
	case errors.Is(err, platform.ErrNotFound) && profileLink.Platform == model.PlatformYouTubeMusic:
		return profile, newLinkError("We found no music channel there. Paste the link to the channel that has your name followed by “- Topic”.")
	case errors.Is(err, platform.ErrNotFound):
		return profile, newLinkError(platformName + " has no artist at that link. Copy it again from your artist page.")
	case err != nil:
		service.deps.Log.WarnContext(ctx, "look up profile", "platform", profileLink.Platform, "error", err)
		return profile, newLinkError("We couldn’t ask " + platformName + " just now. Nothing was changed. Try again.")
	case profile.IsShared:
		return profile, newLinkError("That page is shared by many artists. Paste the link to your own artist page.")
	default:
		return profile, nil
	}
}

func newLinkError(message string) error {
	return &model.ValidationError{Field: FieldLink, Message: message}
}
