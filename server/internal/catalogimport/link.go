package catalogimport

import (
	"context"
	"errors"
	"fmt"
	"regexp"
	"slices"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
)

// storableUPCPattern is the constraint on releases.upc. Platforms also hold malformed barcodes.
var storableUPCPattern = regexp.MustCompile(`^\d{12,13}$`)

var errSharedProfile = errors.New("profile is shared by many artists")

// linkContent is what a link leads to.
type linkContent struct {
	// album is nil for an artist link.
	album *model.Edition
	// profile is nil when no profile was scanned.
	profile *model.Profile
	scan    model.ProfileScan
}

// expandLink adds an item for each release behind the import's link.
func (service *Service) expandLink(ctx context.Context, artist model.Artist, catalogImport *model.CatalogImport) error {
	source, isSource := service.findSource(catalogImport.Link.Platform)
	if !isSource {
		return fmt.Errorf("platform %s is not enabled in this process", catalogImport.Link.Platform)
	}
	hasReleases, err := service.deps.Store.HasReleases(ctx, artist.ID)
	if err != nil {
		return err
	}
	alertedUPCs, err := service.listAlertedUPCs(ctx, artist.ID)
	if err != nil {
		return err
	}

	// After a first import of one album, every other release on its profile would raise a wrong-credit alert.
	content, err := source.readLink(ctx, artist, *catalogImport.Link, !hasReleases)
	if err != nil {
		service.deps.Log.InfoContext(ctx, "read import link", "platform", source.code, "error", err)
		catalogImport.State = model.ImportFailed
		catalogImport.Problem = describeLinkError(source.code, err)
		return nil
	}

	catalogImport.IsLinkPending = false
	catalogImport.Profile = content.profile
	catalogImport.RowErrors = nil
	if content.scan.Failure != nil {
		catalogImport.Problem = fmt.Sprintf("%s stopped answering, so some releases may be missing from this list.", source.code.DisplayName())
	}
	var items []model.ImportItem
	for _, item := range source.buildLinkItems(content, artist.Name, alertedUPCs) {
		if !storableUPCPattern.MatchString(string(item.UPC)) {
			catalogImport.RowErrors = append(catalogImport.RowErrors,
				fmt.Sprintf("%s shows no UPC for “%s”. Import it from another platform or add it by hand.", source.code.DisplayName(), item.Title))
			continue
		}
		items = append(items, item)
	}
	return addPendingItems(ctx, service.deps.Store, catalogImport.ID, items)
}

// listAlertedUPCs includes dismissed alerts, because dismissing a stranger's release does not make it the artist's.
func (service *Service) listAlertedUPCs(ctx context.Context, artistID string) ([]model.UPC, error) {
	alerts, err := service.deps.Store.ListCurrentAlerts(ctx, artistID, model.AllPlatforms...)
	return lo.FilterMap(alerts, func(alert model.Alert, _ int) (model.UPC, bool) {
		return alert.Evidence.FoundUPC, alert.Kind == model.KindForeignRelease
	}), err
}

func (source source) readLink(ctx context.Context, artist model.Artist, link model.ImportLink, scanAlbumProfile bool) (linkContent, error) {
	ctx, cancel := context.WithTimeout(ctx, platformTimeout)
	defer cancel()

	if link.EditionID == "" {
		profile, err := source.GetProfile(ctx, artist.Market, link.ProfileID)
		if err != nil {
			return linkContent{}, err
		}
		if profile.IsShared {
			return linkContent{}, errSharedProfile
		}
		return linkContent{profile: &profile, scan: source.scanProfile(ctx, artist, profile.ID)}, nil
	}

	album, err := source.GetEdition(ctx, artist.Market, link.EditionID)
	if err != nil {
		return linkContent{}, err
	}
	profile, isCredited := findProfileByName(album, artist.Name)
	if !isCredited || profile.IsShared || !scanAlbumProfile {
		return linkContent{album: &album}, nil
	}
	return linkContent{album: &album, profile: &profile, scan: source.scanProfile(ctx, artist, profile.ID)}, nil
}

func (source source) scanProfile(ctx context.Context, artist model.Artist, profileID string) model.ProfileScan {
	request := platform.Request{Market: artist.Market, ArtistName: artist.Name, ProfileIDs: []string{profileID}, ScanProfile: true}
	return *source.Observe(ctx, request).ProfileScan
}

func (source source) buildLinkItems(content linkContent, artistName string, alertedUPCs []model.UPC) []model.ImportItem {
	var items []model.ImportItem
	if content.album != nil {
		items = append(items, source.newItem(*content.album, artistName))
	}
	for _, edition := range content.scan.Editions {
		item := source.newItem(edition, artistName)
		isMainArtist := slices.ContainsFunc(edition.Profiles, func(profile model.Profile) bool { return profile.ID == content.profile.ID })
		switch {
		case !isMainArtist && len(edition.Profiles) > 0:
			item.Warning = model.WarningGuestAppearance
		case slices.Contains(alertedUPCs, item.UPC):
			item.Warning = model.WarningWrongCredit
		}
		items = append(items, item)
	}
	return items
}

func describeLinkError(code model.PlatformCode, err error) string {
	switch {
	case errors.Is(err, platform.ErrNotFound):
		return fmt.Sprintf("%s has no page at that link, so nothing was imported. Copy it again from the artist or album page.", code.DisplayName())
	case errors.Is(err, errSharedProfile):
		return "That page is shared by many artists, so nothing was imported. Paste a link to your own artist page or to an album."
	default:
		return fmt.Sprintf("We couldn’t ask %s just now, so nothing was imported. Try again, or paste a link from another platform.", code.DisplayName())
	}
}
