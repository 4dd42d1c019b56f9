package samples

import (
	"encoding/binary"
	"math"
)

const (
	sampleRate = 8000
	noteCount  = 40
)

var noteFrequencies = []float64{262, 330, 392, 330, 440, 392, 294}

// SynthesizeWAV returns a melody as 8-bit mono PCM, and the level of each note from 0 to 100.
func SynthesizeWAV(durationSec uint32) (content []byte, waveform []int) {
	const pcmMono, oneByteEightBits = 0x0001_0001, 0x0008_0001
	sampleCount := durationSec * sampleRate
	content = binary.LittleEndian.AppendUint32([]byte("RIFF"), 36+sampleCount)
	content = append(content, "WAVEfmt "...)
	for _, field := range []uint32{16, pcmMono, sampleRate, sampleRate, oneByteEightBits} {
		content = binary.LittleEndian.AppendUint32(content, field)
	}
	content = binary.LittleEndian.AppendUint32(append(content, "data"...), sampleCount)

	samplesPerNote := sampleCount / noteCount
	for noteIndex := range noteCount {
		level := 20 + noteIndex*noteIndex*37%79
		waveform = append(waveform, level)
		for sampleIndex := range samplesPerNote {
			envelope := math.Sin(math.Pi * float64(sampleIndex) / float64(samplesPerNote))
			tone := math.Sin(2 * math.Pi * noteFrequencies[noteIndex%len(noteFrequencies)] * float64(sampleIndex) / sampleRate)
			content = append(content, byte(128+float64(level)*envelope*tone))
		}
	}
	return content, waveform
}
