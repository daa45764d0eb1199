package website

import (
	"html/template"
	"math"
	"time"

	"stillspin.app/server/internal/alerttext"
	"stillspin.app/server/internal/catalog"
	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/reference"
)

const hoursPerDay = 24

// tone selects a "tone-" class of the stylesheet. The values equal those of model.ArtistStatus.
type tone string

const (
	toneGreen tone = "green"
	toneAmber tone = "amber"
	toneRed   tone = "red"
	toneGrey  tone = "grey"
)

var releaseTypeLabels = map[model.ReleaseType]string{model.ReleaseSingle: "Single", model.ReleaseEP: "EP", model.ReleaseAlbum: "Album"}

var alertIcons = map[model.AlertType]string{
	model.AlertTakedown:     "close-circle",
	model.AlertWrongCredit:  "alert-circle",
	model.AlertDetailChange: "pencil-circle",
	model.AlertMoveMismatch: "swap-horizontal-circle",
}

var templateFunctions = template.FuncMap{
	"describeAlert":       alerttext.DescribeAlert,
	"formatCount":         alerttext.FormatCount,
	"formatDay":           formatDay,
	"formatReleaseDate":   alerttext.FormatReleaseDate,
	"getAlertIcon":        func(alertType model.AlertType) string { return alertIcons[alertType] },
	"getAlertTone":        getAlertTone,
	"getArtistPath":       getArtistPath,
	"getAssetPath":        func(name string) string { return assetPaths[name] },
	"getCoverPath":        model.GetCoverPath,
	"getIconPath":         getIconPath,
	"getReleaseTypeLabel": func(releaseType model.ReleaseType) string { return releaseTypeLabels[releaseType] },
	"getSeverityLabel":    alerttext.GetSeverityLabel,
	"getTrialDayCount":    func() int { return countDays(model.TrialDuration) },
	"getTypeLabel":        alerttext.GetTypeLabel,
	"joinPlatformNames":   alerttext.JoinPlatformNames,
	"listDistributors":    func() []reference.Distributor { return reference.Distributors },
	"listEvidence":        alerttext.ListEvidence,
	"listPlatforms":       func() []model.PlatformCode { return model.AllPlatforms },
	"listReleaseTypes":    func() []model.ReleaseType { return catalog.ReleaseTypes },
}

func formatDay(instant time.Time) string {
	return alerttext.FormatReleaseDate(model.NewReleaseDate(instant))
}

// countDays rounds up.
func countDays(duration time.Duration) int {
	return int(math.Ceil(duration.Hours() / hoursPerDay))
}

func getAlertTone(group model.AlertGroup) tone {
	switch {
	case group.State != model.AlertOpen:
		return toneGrey
	case group.Severity == model.SeverityHigh:
		return toneRed
	default:
		return toneAmber
	}
}
