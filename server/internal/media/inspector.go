// Package media reads the headers of uploaded recordings and images. It decodes no samples or pixels.
package media

import (
	"errors"
	"fmt"
	"image"
	_ "image/jpeg" // Registers the format with image.DecodeConfig.
	_ "image/png"  // Registers the format with image.DecodeConfig.
	"io"
	"math"
	"time"

	"github.com/abema/go-mp4"
	"github.com/go-audio/riff"
)

const (
	// maxImageSide keeps a small file from expanding to gigabytes on the phones that display it.
	maxImageSide = 4096
	// maxWAVFormatBytes is the size of the largest standard fmt chunk. The parser allocates the declared size.
	maxWAVFormatBytes = 40
)

// Inspector implements service.MediaInspector.
type Inspector struct{}

// ReadDuration returns the duration of an MP4, QuickTime or WAV file.
func (Inspector) ReadDuration(content io.ReadSeeker) (time.Duration, error) {
	seconds, err := readSeconds(content)
	if err != nil {
		return 0, err
	}
	// The bound keeps the conversion from overflowing.
	return time.Duration(min(seconds, math.MaxInt32) * float64(time.Second)), nil
}

// CheckImage returns an error unless content is a JPEG or PNG image of a displayable size.
func (Inspector) CheckImage(content io.Reader) error {
	config, _, err := image.DecodeConfig(content)
	if err == nil && max(config.Width, config.Height) > maxImageSide {
		return fmt.Errorf("each side must have at most %d pixels: width=%d height=%d", maxImageSide, config.Width, config.Height)
	}
	return err
}

func readSeconds(content io.ReadSeeker) (float64, error) {
	if parser := riff.New(content); parser.ParseHeaders() == nil {
		return readWAVSeconds(parser, content)
	}
	return readMP4Seconds(content)
}

func readMP4Seconds(content io.ReadSeeker) (float64, error) {
	boxes, err := mp4.ExtractBoxWithPayload(content, nil, mp4.BoxPath{mp4.BoxTypeMoov(), mp4.BoxTypeMvhd()})
	if err != nil {
		return 0, err
	}
	for _, box := range boxes {
		if header, ok := box.Payload.(*mp4.Mvhd); ok && header.Timescale > 0 && header.GetDuration() > 0 {
			return float64(header.GetDuration()) / float64(header.Timescale), nil
		}
	}
	return 0, errors.New("no mvhd box holds a duration")
}

func readWAVSeconds(parser *riff.Parser, content io.Seeker) (float64, error) {
	chunk, err := parser.NextChunk()
	if err != nil {
		return 0, err
	}
	if chunk.ID != riff.FmtID || chunk.Size > maxWAVFormatBytes {
		return 0, errors.New("the first RIFF chunk is not a WAV fmt chunk")
	}
	if err := chunk.DecodeWavHeader(parser); err != nil {
		return 0, err
	}
	if parser.AvgBytesPerSec == 0 {
		return 0, errors.New("the WAV byte rate is 0")
	}
	sizeBytes, err := content.Seek(0, io.SeekEnd)
	return float64(sizeBytes) / float64(parser.AvgBytesPerSec), err
}
