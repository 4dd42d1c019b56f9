package media

import (
	"fmt"
	"io"
	"slices"

	"github.com/abema/go-mp4"

	"baton/server/internal/model"
)

const (
	// boxTypeOffset is the position of the type within a box's header.
	boxTypeOffset = 4
	maxWriteBytes = 1 << 20
)

// metadataPaths lists the boxes in which cameras store the location.
var metadataPaths = []mp4.BoxPath{
	{mp4.BoxTypeMeta()},
	{mp4.BoxTypeMoov(), mp4.BoxTypeMeta()},
	{mp4.BoxTypeMoov(), mp4.BoxTypeUdta()},
	{mp4.BoxTypeMoov(), mp4.BoxTypeTrak(), mp4.BoxTypeMeta()},
	{mp4.BoxTypeMoov(), mp4.BoxTypeTrak(), mp4.BoxTypeUdta()},
}

// EraseMetadata turns the metadata boxes of an MP4 or QuickTime file into zeroed free boxes of the
// same size, so every sample offset stays valid.
func (Inspector) EraseMetadata(content io.ReadSeeker, overwrite func(offset int64, data []byte) error) error {
	boxes, err := findMetadataBoxes(content)
	if err != nil {
		return model.NewError(model.CodeInvalidMedia, "video must be a well-formed MP4 or QuickTime file")
	}
	for _, box := range boxes {
		start, end := int64(box.Offset), int64(box.Offset+box.Size)                               //nolint:gosec // The box lies within the file.
		for offset := int64(box.Offset + box.HeaderSize); offset < end; offset += maxWriteBytes { //nolint:gosec // As above.
			if err := overwrite(offset, make([]byte, min(end-offset, maxWriteBytes))); err != nil {
				return err
			}
		}
		if err := overwrite(start+boxTypeOffset, []byte("free")); err != nil {
			return err
		}
	}
	return nil
}

func findMetadataBoxes(content io.ReadSeeker) ([]*mp4.BoxInfo, error) {
	const maxBoxCount = 64
	fileBytes, err := content.Seek(0, io.SeekEnd)
	if err != nil {
		return nil, err
	}
	boxes, err := mp4.ExtractBoxes(content, nil, metadataPaths)
	exceedsFile := func(box *mp4.BoxInfo) bool { return box.Size > uint64(fileBytes)-box.Offset } //nolint:gosec // A file size is not negative.
	if len(boxes) > maxBoxCount || slices.ContainsFunc(boxes, exceedsFile) {
		return nil, fmt.Errorf("metadata boxes must number at most %d and lie within the file: count=%d", maxBoxCount, len(boxes))
	}
	return boxes, err
}
