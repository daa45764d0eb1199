package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"strings"
	"time"

	"github.com/spf13/cobra"

	"stillspin.app/server/internal/config"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform"
	"stillspin.app/server/internal/platform/registry"
	"stillspin.app/server/internal/platform/transport"
)

const (
	probeReleaseID = "probe"
	probeTimeout   = 2 * time.Minute
)

type probeFlags struct {
	platform   string
	upc        string
	market     string
	artistName string
	title      string
	profileID  string
	isrcs      []string
}

type probeResult struct {
	Outcome model.Outcome `json:"outcome"`
	Reason  string        `json:"reason,omitempty"`
	Detail  string        `json:"detail,omitempty"`
	Listing *probeListing `json:"listing,omitempty"`
}

type probeListing struct {
	Title      string            `json:"title"`
	ArtistName string            `json:"artistName"`
	Date       model.ReleaseDate `json:"date"`
	TrackCount int               `json:"trackCount"`
	ISRCs      []model.ISRC      `json:"isrcs"`
	URL        string            `json:"url"`
}

func newProbePlatformCommand() *cobra.Command {
	var flags probeFlags
	command := &cobra.Command{
		Use:   "probe-platform",
		Short: "Look up one release on one platform, to verify its credentials",
		Example: "  stillspin probe-platform --platform spotify --upc 036000291452\n" +
			"  stillspin probe-platform --platform pandora --upc 036000291452 --artist 'Artist' --title 'Title'",
		Args: cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error { return runProbePlatform(command, flags) },
	}
	command.Flags().StringVar(&flags.platform, "platform", "", fmt.Sprintf("one of %v", model.AllPlatforms))
	command.Flags().StringVar(&flags.upc, "upc", "", "the release's UPC")
	command.Flags().StringVar(&flags.market, "market", model.DefaultMarket, "the ISO 3166-1 code of the country to check")
	command.Flags().StringVar(&flags.artistName, "artist", "", "the artist's name, for a platform without UPC lookup")
	command.Flags().StringVar(&flags.title, "title", "", "the release's title, for a platform without UPC lookup")
	command.Flags().StringVar(&flags.profileID, "profile", "", "the ID or handle in the artist's profile link, for a platform without UPC lookup")
	command.Flags().StringSliceVar(&flags.isrcs, "isrc", nil, "each track's ISRC, for a platform without UPC lookup")
	cobra.CheckErr(command.MarkFlagRequired("platform"))
	cobra.CheckErr(command.MarkFlagRequired("upc"))
	return command
}

func runProbePlatform(command *cobra.Command, flags probeFlags) error {
	code := model.PlatformCode(flags.platform)
	if !code.IsValid() {
		return fmt.Errorf("--platform is %q, expected one of %v", flags.platform, model.AllPlatforms)
	}
	request, err := buildProbeRequest(flags)
	if err != nil {
		return err
	}
	clients, err := loadPlatformClients()
	if err != nil {
		return err
	}
	client, isEnabled := clients[code]
	if !isEnabled {
		detail := fmt.Sprintf("set %s_ENABLED=true and the platform's credentials", strings.ToUpper(flags.platform))
		return printJSON(command, probeResult{Outcome: model.OutcomeInconclusive, Reason: string(model.ReasonNotConfigured), Detail: detail})
	}
	ctx, cancel := context.WithTimeout(command.Context(), probeTimeout)
	defer cancel()
	return printJSON(command, buildProbeResult(lookUpRelease(ctx, client, request, flags.profileID)))
}

func lookUpRelease(ctx context.Context, client platform.Client, request platform.Request, profileLinkID string) model.Lookup {
	if profileLinkID != "" {
		profile, err := client.GetProfile(ctx, request.Market, profileLinkID)
		if err != nil {
			return transport.NewInconclusiveLookup(fmt.Errorf("get profile %s: %w", profileLinkID, err))
		}
		request.ProfileIDs = []string{profile.ID}
	}
	return client.Observe(ctx, request).Lookups[probeReleaseID]
}

func loadPlatformClients() (platform.Clients, error) {
	settings, err := config.Parse[platform.Config](os.Environ())
	if err != nil {
		return nil, err
	}
	return registry.NewClients(settings, transport.Options{})
}

func buildProbeRequest(flags probeFlags) (platform.Request, error) {
	upc, err := model.ParseUPC(flags.upc)
	query := platform.ReleaseQuery{ReleaseID: probeReleaseID, UPC: upc, Title: flags.title}
	for _, text := range flags.isrcs {
		isrc, isrcErr := model.ParseISRC(text)
		err = errors.Join(err, isrcErr)
		query.Recordings = append(query.Recordings, model.Recording{ISRC: isrc})
	}
	// Only a single's track shares the release's title.
	if len(query.Recordings) == 1 {
		query.Recordings[0].Title = flags.title
	}
	return platform.Request{
		Market:     strings.ToUpper(flags.market),
		ArtistName: flags.artistName,
		Releases:   []platform.ReleaseQuery{query},
	}, err
}

func buildProbeResult(lookup model.Lookup) probeResult {
	result := probeResult{Outcome: lookup.Outcome}
	switch {
	case lookup.Failure != nil:
		result.Reason, result.Detail = string(lookup.Failure.Reason), lookup.Failure.Detail
	case lookup.IsBlockedInMarket:
		result.Reason = string(model.BlockedInMarket)
	case lookup.Edition != nil:
		edition := lookup.Edition
		result.Listing = &probeListing{
			Title: edition.Title, ArtistName: edition.ArtistName, Date: edition.Date,
			TrackCount: edition.TrackCount, ISRCs: edition.ISRCs(), URL: edition.URL,
		}
	}
	return result
}
