package detection

import (
	"cmp"
	"crypto/sha256"
	"encoding/hex"
	"strings"

	"github.com/samber/lo"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/titlematch"
)

func withChanges(evidence model.Evidence, changes []model.FieldChange) model.Evidence {
	first := lo.FirstOrEmpty(changes)
	evidence.Field, evidence.Before, evidence.After = first.Field, first.Before, first.After
	evidence.Changes = changes
	return evidence
}

func withRecordings(evidence model.Evidence, recordings []model.Recording) model.Evidence {
	evidence.FoundISRC = lo.FirstOrEmpty(recordings).ISRC
	evidence.Recordings = recordings
	return evidence
}

// listFacts returns a comparison key for each changed value and each recording in evidence.
func listFacts(evidence model.Evidence) []string {
	var facts []string
	for _, change := range evidence.Changes {
		facts = append(facts, string(change.Field)+"="+model.NormalizeText(change.After))
	}
	for _, recording := range evidence.Recordings {
		facts = append(facts, cmp.Or(string(recording.ISRC), titlematch.GetKey(recording.Title)))
	}
	return facts
}

// hashKey keeps a platform's text out of indexed columns, where its length is
// limited and retention rules could not remove it.
func hashKey(parts ...string) string {
	digest := sha256.Sum224([]byte(strings.Join(parts, "\n")))
	return hex.EncodeToString(digest[:])
}
