package youtube

import (
	"context"
	"net/url"
	"slices"

	"github.com/samber/lo"

	"stillspin.app/server/internal/platform/titlematch"
)

const musicCategoryID = "10"

// trackReader reads Art Tracks for one check, and requests each video and channel at most once.
type trackReader struct {
	api    *apiCaller
	market string
	tracks map[string]artTrack
	// videoErrors has an entry, usually nil, for every requested video ID.
	videoErrors map[string]error
	uploads     map[string]uploadsResult
}

type uploadsResult struct {
	tracks []artTrack
	err    error
}

func newTrackReader(api *apiCaller, market string) *trackReader {
	return &trackReader{
		api:         api,
		market:      market,
		tracks:      map[string]artTrack{},
		videoErrors: map[string]error{},
		uploads:     map[string]uploadsResult{},
	}
}

// loadVideos requests the new IDs in batches. After a failed batch it fails the rest without a request.
func (reader *trackReader) loadVideos(ctx context.Context, videoIDs []string) {
	newIDs := lo.Reject(lo.Uniq(videoIDs), func(videoID string, _ int) bool { return lo.HasKey(reader.videoErrors, videoID) })
	var err error
	for batch := range slices.Chunk(newIDs, pageSize) {
		var videos []video
		if err == nil {
			videos, err = reader.api.listVideos(ctx, batch)
		}
		for _, videoID := range batch {
			reader.videoErrors[videoID] = err
		}
		for _, item := range videos {
			reader.tracks[item.ID] = convertVideo(item, reader.market)
		}
	}
}

// listTracks returns the videos that still exist, in the order of videoIDs.
func (reader *trackReader) listTracks(ctx context.Context, videoIDs []string) ([]artTrack, error) {
	reader.loadVideos(ctx, videoIDs)
	var tracks []artTrack
	for _, videoID := range lo.Uniq(videoIDs) {
		if err := reader.videoErrors[videoID]; err != nil {
			return nil, err
		}
		if track, exists := reader.tracks[videoID]; exists {
			tracks = append(tracks, track)
		}
	}
	return tracks, nil
}

func (reader *trackReader) listUploads(ctx context.Context, channelID string) ([]artTrack, error) {
	result, isLoaded := reader.uploads[channelID]
	if !isLoaded {
		var videoIDs []string
		if videoIDs, result.err = reader.api.listUploadedArtTrackIDs(ctx, channelID); result.err == nil {
			result.tracks, result.err = reader.listTracks(ctx, videoIDs)
		}
		reader.uploads[channelID] = result
	}
	return result.tracks, result.err
}

// searchTracks returns the Art Tracks in a search result that credit artistName.
// Anyone can copy an Art Track's description, but only YouTube fills a Topic channel.
func (reader *trackReader) searchTracks(ctx context.Context, purpose searchPurpose, artistName, releaseTitle string) ([]artTrack, error) {
	videoIDs, err := reader.api.searchWithinBudget(ctx, purpose, url.Values{
		"type":            {"video"},
		"videoCategoryId": {musicCategoryID},
		"regionCode":      {reader.market},
		"q":               {artistName + " " + releaseTitle},
	})
	if err != nil {
		return nil, err
	}
	tracks, err := reader.listTracks(ctx, videoIDs)
	creditsArtist := func(credit string) bool { return titlematch.CreditsArtist(credit, artistName) }
	return lo.Filter(tracks, func(track artTrack, _ int) bool {
		return isTopicChannel(track.channelTitle) && slices.ContainsFunc(track.artistNames, creditsArtist)
	}), err
}
