package pandora_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"stillspin.app/server/internal/model"
	"stillspin.app/server/internal/platform/platformtest"
)

// scanAfterForeignAlbum scans a profile on which the previous scan found the album AL:9.
func scanAfterForeignAlbum(t *testing.T, stubs ...stub) *model.ProfileScan {
	request := newRequest("")
	request.ScanProfile, request.ScannedEditions = true, map[string]model.Edition{"AL:9": {ID: "AL:9"}}
	search := stub{"search(", formatSearch("", formatAlbum("AL:1", "Glass", "AR:1", "Marlowe Vane"))}
	return newStubbedClient(t, append(stubs, search)...).Observe(t.Context(), request).ProfileScan
}

func TestObserve_ScanKeepsAnAlbumThatLeftTheSearchResults(t *testing.T) {
	batch := `{"data":{"entities":[` + formatAlbum("AL:9", "Deep Sleep", "AR:1", "Marlowe Vane") + `]}}`

	scan := scanAfterForeignAlbum(t, stub{"entities(", batch})

	assert.Equal(t, []string{"Glass", "Deep Sleep"}, platformtest.ListTitles(scan.Editions))
}

func TestObserve_ScanFailsWhenAScannedAlbumCannotBeRechecked(t *testing.T) {
	const batch = `{"data":{"entities":[null]},"errors":[{"path":["entities",0]}]}`
	cases := map[string]string{
		"error":     `{"data":{"entity":null},"errors":[{"path":["entity"]}]}`,
		"no artist": `{"data":{"entity":{"id":"AL:9","name":"Deep Sleep","artist":null}}}`,
	}
	for name, entity := range cases {
		t.Run(name, func(t *testing.T) {
			assert.NotNil(t, scanAfterForeignAlbum(t, stub{"entities(", batch}, stub{"entity(", entity}).Failure)
		})
	}
}

func TestObserve_EmptySearchBesideLiveReleaseFailsScan(t *testing.T) {
	batch := `{"data":{"entities":[` + formatAlbum(storedAlbumID, "Glass", "AR:1", "Marlowe Vane") + `]}}`
	artist := `{"data":{"entity":{"id":"AR:1","name":"Marlowe Vane"}}}`
	client := newStubbedClient(t, stub{"entities(", batch}, stub{"entity(", artist}, stub{"search(", emptySearch})
	request := newRequest(storedAlbumID)
	request.ScanProfile = true

	assert.NotNil(t, client.Observe(t.Context(), request).ProfileScan.Failure)
}
