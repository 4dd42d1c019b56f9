package model

import (
	"mime"
	"slices"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
)

// AttachmentKind is the purpose of an upload.
type AttachmentKind string

// The attachment kinds. The first three are also message kinds.
const (
	AttachmentVoice  AttachmentKind = "voice"
	AttachmentVideo  AttachmentKind = "video"
	AttachmentFile   AttachmentKind = "file"
	AttachmentPoster AttachmentKind = "poster"
	AttachmentAvatar AttachmentKind = "avatar"
)

const (
	maxFileBytes      = 100 << 20
	maxThumbnailBytes = 5 << 20

	maxVoiceDuration = 5 * time.Minute
	maxVideoDuration = 2 * time.Minute
	// durationTolerance covers the delay with which a recorder stops at the limit.
	durationTolerance = 2 * time.Second

	binaryMime = "application/octet-stream"
)

// PhotoMimes lists the types that make a file message a photo. SVG is absent, because it can hold scripts.
var PhotoMimes = []string{"image/jpeg", "image/png", "image/gif", "image/webp", "image/heic", "image/heif", "image/avif"}

var recordingMimes = []string{"audio/mp4", "audio/wav", "video/mp4", "video/quicktime"}

// Attachment is an upload and, once it is claimed, the file of one message, video or profile.
type Attachment struct {
	ID         uuid.UUID
	ObjectKey  uuid.UUID
	Kind       AttachmentKind
	UploaderID uuid.UUID
	ClientID   uuid.UUID
	// ConversationID is nil for an avatar.
	ConversationID     *uuid.UUID
	FileName           string
	Mime               string
	SizeBytes          int64
	UploadedBytes      int64
	DurationSec        *int
	Width              *int
	Height             *int
	Waveform           []int `gorm:"serializer:json"`
	PosterAttachmentID *uuid.UUID
	IsClaimed          bool
	UpdatedAt          time.Time
}

// Normalize cleans the fields that the uploader declared, and refuses those that break a rule.
func (a *Attachment) Normalize() (err error) {
	if (a.Kind == AttachmentAvatar) != (a.ConversationID == nil) {
		return NewFieldError(CodeInvalidRequest, "conversationId", "conversationId must be set for every kind but avatar: kind=%s", a.Kind)
	}
	if a.Kind != AttachmentVideo && a.PosterAttachmentID != nil {
		return NewFieldError(CodeInvalidRequest, "posterAttachmentId", "only a video has a poster: kind=%s", a.Kind)
	}
	if maxBytes := a.getMaxBytes(); a.SizeBytes > maxBytes {
		return NewFieldError(CodeFileTooLarge, "sizeBytes", "sizeBytes must be at most %d: sizeBytes=%d", maxBytes, a.SizeBytes)
	}
	if a.Kind != AttachmentFile && a.SizeBytes == 0 {
		return NewFieldError(CodeInvalidMedia, "sizeBytes", "sizeBytes must be positive: kind=%s", a.Kind)
	}
	a.Mime = normalizeMime(a.Mime)
	a.FileName, err = NormalizeLine("fileName", strings.Map(replaceFileNameRune, a.FileName))
	return err
}

func (a *Attachment) getMaxBytes() int64 {
	if a.Kind == AttachmentPoster || a.Kind == AttachmentAvatar {
		return maxThumbnailBytes
	}
	return maxFileBytes
}

func normalizeMime(declared string) string {
	mediaType, _, err := mime.ParseMediaType(declared)
	if err != nil {
		return binaryMime
	}
	return mediaType
}

// replaceFileNameRune removes path separators, and the direction controls that can disguise an extension.
func replaceFileNameRune(r rune) rune {
	switch {
	case r == '/' || r == '\\':
		return '_'
	case unicode.Is(unicode.Bidi_Control, r):
		return -1
	}
	return r
}

// IsComplete reports whether every declared byte is stored.
func (a *Attachment) IsComplete() bool {
	return a.UploadedBytes == a.SizeBytes
}

// CheckUploader refuses a user who did not start the upload.
func (a *Attachment) CheckUploader(userID uuid.UUID) error {
	if a.UploaderID != userID {
		return NewError(CodeNotSender, "user is not the uploader: attachmentId=%s", a.ID)
	}
	return nil
}

// CheckChunk refuses a chunk that does not continue the upload or that exceeds the declared size.
func (a *Attachment) CheckChunk(offset int64, chunkBytes int) error {
	if offset != a.UploadedBytes {
		return NewFieldError(CodeUploadOffsetMismatch, "offset", "offset must equal uploadedBytes: offset=%d uploadedBytes=%d", offset, a.UploadedBytes)
	}
	if offset+int64(chunkBytes) > a.SizeBytes {
		return NewError(CodeFileTooLarge, "chunk exceeds the declared size: offset=%d chunkBytes=%d sizeBytes=%d", offset, chunkBytes, a.SizeBytes)
	}
	if chunkBytes == 0 {
		return NewError(CodeInvalidRequest, "chunk must not be empty")
	}
	return nil
}

// CheckClaimable refuses anything but a completed, unclaimed upload of one of kinds for conversationID.
func (a *Attachment) CheckClaimable(conversationID uuid.UUID, kinds []AttachmentKind) error {
	isForAnotherConversation := a.ConversationID != nil && *a.ConversationID != conversationID
	if a.IsClaimed || isForAnotherConversation || !slices.Contains(kinds, a.Kind) {
		return NewError(CodeInvalidRequest, "attachment must be an unused upload for this target: attachmentId=%s kinds=%v", a.ID, kinds)
	}
	return a.CheckComplete()
}

// CheckComplete refuses an unfinished upload.
func (a *Attachment) CheckComplete() error {
	if !a.IsComplete() {
		return NewError(CodeUploadIncomplete, "upload is incomplete: uploadedBytes=%d sizeBytes=%d", a.UploadedBytes, a.SizeBytes)
	}
	return nil
}

// SetDuration records the duration of a voice or video recording, or refuses one past its limit.
func (a *Attachment) SetDuration(duration time.Duration) error {
	maxDuration := maxVideoDuration
	if a.Kind == AttachmentVoice {
		maxDuration = maxVoiceDuration
	}
	if duration > maxDuration+durationTolerance {
		return NewError(CodeDurationTooLong, "duration must be at most %s: kind=%s duration=%s", maxDuration, a.Kind, duration)
	}
	a.DurationSec = new(max(1, int(min(duration, maxDuration).Round(time.Second).Seconds())))
	return nil
}

// HasPhotoType reports whether the app shows the file as an image.
func (a *Attachment) HasPhotoType() bool {
	return slices.Contains(PhotoMimes, a.Mime)
}

// GetServedMime returns the Content-Type of a download, which is never one that a browser executes.
func (a *Attachment) GetServedMime() string {
	if a.HasPhotoType() || slices.Contains(recordingMimes, a.Mime) {
		return a.Mime
	}
	return binaryMime
}

// ReleasedFile is a stored file that lost a reference, and must be erased if that was its last.
type ReleasedFile struct {
	ID        uuid.UUID
	ObjectKey uuid.UUID
}

// DownloadLink grants access to an attachment's content without a session.
type DownloadLink struct {
	Path      string
	ExpiresAt time.Time
}

// SharedItemCategory selects the messages of a conversation by their content.
type SharedItemCategory string

// The shared item categories.
const (
	SharedMedia SharedItemCategory = "media"
	SharedFiles SharedItemCategory = "files"
	SharedDocs  SharedItemCategory = "docs"
)
