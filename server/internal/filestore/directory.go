// Package filestore keeps the content of attachments on disk.
package filestore

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/google/uuid"
)

const (
	directoryMode = 0o700
	fileMode      = 0o600
)

// Directory implements service.FileStore. It holds no state, so several servers can share one path.
type Directory struct {
	path string
}

// OpenDirectory creates path if it is missing.
func OpenDirectory(path string) (*Directory, error) {
	if err := os.MkdirAll(path, directoryMode); err != nil {
		return nil, fmt.Errorf("create FILE_DIRECTORY: %w", err)
	}
	return &Directory{path: path}, nil
}

// WriteChunk stores chunk at offset and waits for the disk. A failed write frees the space that it took.
func (d *Directory) WriteChunk(objectKey uuid.UUID, offset int64, chunk []byte) (err error) {
	path := d.getFilePath(objectKey)
	if err := os.MkdirAll(filepath.Dir(path), directoryMode); err != nil {
		return err
	}
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE, fileMode) //nolint:gosec // The file name is a UUID.
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, file.Close()) }()
	info, err := file.Stat()
	if err != nil {
		return err
	}
	// WriteAt would fill the gap with zeros, and the upload would complete with wrong content.
	if info.Size() < offset {
		return fmt.Errorf("FILE_DIRECTORY lacks earlier chunks: objectKey=%s offset=%d storedBytes=%d", objectKey, offset, info.Size())
	}
	if _, err := file.WriteAt(chunk, offset); err != nil {
		return errors.Join(err, file.Truncate(offset))
	}
	if err := file.Sync(); err != nil || offset > 0 {
		return err
	}
	return errors.Join(syncDirectory(filepath.Dir(path)), syncDirectory(d.path))
}

// syncDirectory makes a new entry durable, which syncing the file itself does not guarantee.
func syncDirectory(path string) error {
	directory, err := os.Open(path) //nolint:gosec // The path is FILE_DIRECTORY or one of its subdirectories.
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}

// OpenFile opens a stored file for reading.
func (d *Directory) OpenFile(objectKey uuid.UUID) (io.ReadSeekCloser, error) {
	return os.Open(d.getFilePath(objectKey))
}

// DeleteFile erases a stored file. A missing file is not an error.
func (d *Directory) DeleteFile(objectKey uuid.UUID) error {
	if err := os.Remove(d.getFilePath(objectKey)); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}

// getFilePath spreads the files over 256 subdirectories by the random end of their key.
func (d *Directory) getFilePath(objectKey uuid.UUID) string {
	name := objectKey.String()
	return filepath.Join(d.path, name[len(name)-2:], name)
}
