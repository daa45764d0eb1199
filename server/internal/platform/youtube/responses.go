package youtube

type listResponse[Item any] struct {
	Kind string `json:"kind"`
	// Items is nil when the key is absent, and empty for [].
	Items         []Item `json:"items"`
	NextPageToken string `json:"nextPageToken"`
}

type video struct {
	ID      string `json:"id"`
	Snippet struct {
		Title        string `json:"title"`
		Description  string `json:"description"`
		ChannelID    string `json:"channelId"`
		ChannelTitle string `json:"channelTitle"`
	} `json:"snippet"`
	ContentDetails *struct {
		RegionRestriction regionRestriction `json:"regionRestriction"`
	} `json:"contentDetails"`
	Status struct {
		PrivacyStatus string `json:"privacyStatus"`
		UploadStatus  string `json:"uploadStatus"`
	} `json:"status"`
}

type regionRestriction struct {
	// Allowed is nil for "no restriction", and empty for "viewable nowhere".
	Allowed []string `json:"allowed"`
	Blocked []string `json:"blocked"`
}

type playlistItem struct {
	Snippet struct {
		Description string `json:"description"`
		// VideoOwnerChannelTitle is empty on the placeholder of a deleted or private video.
		VideoOwnerChannelTitle string `json:"videoOwnerChannelTitle"`
		ResourceID             struct {
			VideoID string `json:"videoId"`
		} `json:"resourceId"`
	} `json:"snippet"`
}

type channel struct {
	ID      string `json:"id"`
	Snippet struct {
		Title string `json:"title"`
	} `json:"snippet"`
}

// searchResult omits the snippet, whose title is HTML-escaped and whose description is truncated.
type searchResult struct {
	ID struct {
		VideoID   string `json:"videoId"`
		ChannelID string `json:"channelId"`
	} `json:"id"`
}

type errorResponse struct {
	Error *struct {
		Message string        `json:"message"`
		Errors  []errorDetail `json:"errors"`
		Details []errorDetail `json:"details"`
	} `json:"error"`
}

type errorDetail struct {
	Reason   string `json:"reason"`
	Metadata struct {
		QuotaLimit string `json:"quota_limit"`
	} `json:"metadata"`
}
