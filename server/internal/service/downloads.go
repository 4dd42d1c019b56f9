package service

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"io"
	"strconv"
	"time"

	"github.com/google/uuid"

	"baton/server/internal/model"
	"baton/server/internal/store"
)

const (
	// DownloadPathPrefix precedes the attachment id in a download link.
	DownloadPathPrefix = "/downloads/"

	downloadLinkLifetime = 15 * time.Minute
)

var errDownloadLinkInvalid = model.NewError(model.CodeDownloadLinkInvalid, "download link is expired or its signature does not match")

// DownloadRequest holds the unverified parts of a download link.
type DownloadRequest struct {
	AttachmentID string
	// Expires is in seconds since the Unix epoch.
	Expires   string
	Signature string
}

// CreateDownloadLink returns a signed link to an attachment that a user may open.
func (s *Attachments) CreateDownloadLink(ctx context.Context, userID, attachmentID uuid.UUID) (model.DownloadLink, error) {
	if err := checkDownloadAccess(s.deps.Database.WithContext(ctx), userID, attachmentID); err != nil {
		return model.DownloadLink{}, err
	}
	expiresAt := s.deps.Now().Add(downloadLinkLifetime).Truncate(time.Second)
	expires := strconv.FormatInt(expiresAt.Unix(), 10)
	path := fmt.Sprintf("%s%s?expires=%s&signature=%s", DownloadPathPrefix, attachmentID, expires, s.signDownload(attachmentID.String(), expires))
	return model.DownloadLink{Path: path, ExpiresAt: expiresAt}, nil
}

// OpenDownload returns the attachment behind a valid link, and its content, which the caller closes.
func (s *Attachments) OpenDownload(ctx context.Context, request DownloadRequest) (attachment model.Attachment, content io.ReadSeekCloser, err error) {
	attachmentID, idErr := uuid.Parse(request.AttachmentID)
	expires, expiresErr := strconv.ParseInt(request.Expires, 10, 64)
	isSigned := hmac.Equal([]byte(request.Signature), []byte(s.signDownload(request.AttachmentID, request.Expires)))
	if idErr != nil || expiresErr != nil || !isSigned || s.deps.Now().Unix() >= expires {
		return attachment, nil, errDownloadLinkInvalid
	}
	if attachment, err = s.deps.Database.WithContext(ctx).GetAttachment(attachmentID); err != nil {
		return attachment, nil, err
	}
	content, err = s.deps.Files.OpenFile(attachment.ObjectKey)
	return attachment, content, err
}

func (s *Attachments) signDownload(attachmentID, expires string) string {
	mac := hmac.New(sha256.New, []byte(s.deps.SecretKey))
	mac.Write([]byte("download\n" + attachmentID + "\n" + expires))
	return base64.RawURLEncoding.EncodeToString(mac.Sum(nil))
}

// checkDownloadAccess admits the uploader to an unclaimed upload, the participants to a
// conversation's attachment, and the members of a user's workspaces to that user's avatar.
func checkDownloadAccess(db *store.Store, userID, attachmentID uuid.UUID) error {
	attachment, err := db.GetAttachment(attachmentID)
	switch {
	case err != nil:
		return err
	case attachment.IsClaimed && attachment.ConversationID != nil:
		_, err := requireParticipant(db, userID, *attachment.ConversationID)
		return err
	case attachment.UploaderID == userID:
		return attachment.CheckComplete()
	case !attachment.IsClaimed:
		return attachment.CheckUploader(userID)
	}
	isVisible, err := db.IsUserVisible(userID, attachment.UploaderID)
	if err == nil && !isVisible {
		return model.NewError(model.CodeNotMember, "user shares no workspace with the avatar's owner: attachmentId=%s", attachmentID)
	}
	return err
}
