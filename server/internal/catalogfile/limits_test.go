package catalogfile

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestAdd_RefusesReleaseAboveTheLimit(t *testing.T) {
	builder := newCatalogBuilder()
	builder.releases = make([]*releaseDraft, 59_999)
	require.NoError(t, builder.add(entry{identifiers: identifiers{upc: "036000291452"}}))

	assert.ErrorIs(t, builder.add(entry{identifiers: identifiers{upc: "810121774182"}}), errTooManyItems)
}

func TestAdd_RefusesTrackAboveTheLimit(t *testing.T) {
	builder := newCatalogBuilder()
	builder.trackCount = 299_999
	require.NoError(t, builder.add(entry{identifiers: identifiers{upc: "036000291452", isrc: "QZABC2400001"}}))

	assert.ErrorIs(t, builder.add(entry{identifiers: identifiers{isrc: "QZABC2400002"}}), errTooManyItems)
}

func TestAdd_RefusesTextAboveTheLimit(t *testing.T) {
	builder := newCatalogBuilder()
	builder.textByteCount = 20<<20 - len("Tide")
	repeatedRow := entry{identifiers: identifiers{isrc: "QZABC2400001"}, trackTitle: "Tide"}
	require.NoError(t, builder.add(repeatedRow))
	require.NoError(t, builder.add(repeatedRow))

	assert.ErrorIs(t, builder.add(entry{identifiers: identifiers{isrc: "QZABC2400002"}, trackTitle: "X"}), errTooMuchText)
}
