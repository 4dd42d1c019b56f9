package filestore

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

func TestWriteChunkRefusesAnOffsetPastTheStoredBytes(t *testing.T) {
	directory, err := OpenDirectory(t.TempDir())
	require.NoError(t, err)
	objectKey := uuid.New()
	require.NoError(t, directory.WriteChunk(objectKey, 0, []byte("abc")))

	err = directory.WriteChunk(objectKey, 4, []byte("e"))

	require.ErrorContains(t, err, "offset=4 storedBytes=3")
}
