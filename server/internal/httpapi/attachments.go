package httpapi

import (
	"bytes"
	"context"
	"errors"
	"mime"
	"net/http"
	"sync"
	"time"

	"github.com/gin-gonic/gin"

	"baton/server/internal/model"
	"baton/server/internal/openapi"
	"baton/server/internal/service"
)

// downloadTimeout replaces the server's write timeout, which 100 MB on a slow network would exceed.
const downloadTimeout = time.Hour

var chunkBuffers = sync.Pool{New: func() any { return bytes.NewBuffer(make([]byte, 0, maxBodyBytes+bytes.MinRead)) }}

func (h *handler) StartUpload(c context.Context, request openapi.StartUploadRequestObject) (openapi.StartUploadResponseObject, error) {
	ctx, command := getCommand(c, request.Params.ClientID)
	upload, err := h.services.Attachments.StartUpload(ctx, command, request.Body.ToAttachment())
	return openapi.StartUpload200JSONResponse(openapi.ConvertUpload(upload)), err
}

// UploadChunk receives the whole chunk first, so that a slow client holds no database connection.
func (h *handler) UploadChunk(c context.Context, request openapi.UploadChunkRequestObject) (openapi.UploadChunkResponseObject, error) {
	ctx, userID := getViewer(c)
	chunk := chunkBuffers.Get().(*bytes.Buffer)
	defer chunkBuffers.Put(chunk)
	chunk.Reset()
	if _, err := chunk.ReadFrom(request.Body); err != nil {
		return nil, convertBodyError(err)
	}
	upload, err := h.services.Attachments.AppendChunk(ctx, userID, request.AttachmentID, request.Params.Offset, chunk.Bytes())
	return openapi.UploadChunk200JSONResponse(openapi.ConvertUpload(upload)), err
}

func (h *handler) GetDownload(c context.Context, request openapi.GetDownloadRequestObject) (openapi.GetDownloadResponseObject, error) {
	ctx, userID := getViewer(c)
	link, err := h.services.Attachments.CreateDownloadLink(ctx, userID, request.AttachmentID)
	return openapi.GetDownload200JSONResponse(openapi.ConvertDownload(link)), err
}

func (h *handler) ListSharedItems(c context.Context, request openapi.ListSharedItemsRequestObject) (openapi.ListSharedItemsResponseObject, error) {
	ctx, userID := getViewer(c)
	page, err := openapi.ParsePageRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	messages, err := h.services.Messages.ListSharedItems(ctx, userID, request.ConversationID, model.SharedItemCategory(request.Params.Category), page)
	return openapi.ListSharedItems200JSONResponse(openapi.ConvertMessageResultPage(messages)), err
}

func (h *handler) serveDownload(c *gin.Context) {
	if err := h.writeDownload(c); err != nil {
		writeError(c, err)
	}
}

func (h *handler) writeDownload(c *gin.Context) (err error) {
	attachment, content, err := h.services.Attachments.OpenDownload(c.Request.Context(), service.DownloadRequest{
		AttachmentID: c.Param("attachmentId"),
		Expires:      c.Query("expires"),
		Signature:    c.Query("signature"),
	})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, content.Close()) }()
	if err := http.NewResponseController(c.Writer).SetWriteDeadline(time.Now().Add(downloadTimeout)); err != nil {
		return err
	}
	c.Header("Content-Type", attachment.GetServedMime())
	c.Header("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": attachment.FileName}))
	c.Header("X-Content-Type-Options", "nosniff")
	c.Header("Content-Security-Policy", "default-src 'none'; sandbox")
	c.Header("Cache-Control", "private, max-age=900")
	http.ServeContent(c.Writer, c.Request, "", attachment.UpdatedAt, content)
	return nil
}
