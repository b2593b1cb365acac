package objectstore

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"runtime"
)

const (
	directoryMode = 0o700
	// partialDirectory holds the temporary files of Put.
	partialDirectory = ".partial"
)

// DiskStore keeps each object in a file under one directory.
type DiskStore struct {
	directory string
}

// NewDiskStore creates directory if it is missing.
func NewDiskStore(directory string) (*DiskStore, error) {
	if err := os.MkdirAll(filepath.Join(directory, partialDirectory), directoryMode); err != nil {
		return nil, fmt.Errorf("create object directory: %w", err)
	}
	return &DiskStore{directory: directory}, nil
}

// Put implements Store. It renames a complete temporary file, so a crash leaves no partial object.
func (s *DiskStore) Put(_ context.Context, name string, content []byte) error {
	path := filepath.Join(s.directory, name)
	if err := os.MkdirAll(filepath.Dir(path), directoryMode); err != nil {
		return err
	}
	file, err := os.CreateTemp(filepath.Join(s.directory, partialDirectory), buildPartialPattern(name))
	if err != nil {
		return err
	}
	defer os.Remove(file.Name())
	_, err = file.Write(content)
	if err := errors.Join(err, file.Sync(), file.Close()); err != nil {
		return err
	}
	if err := os.Rename(file.Name(), path); err != nil {
		return err
	}
	return syncDirectory(filepath.Dir(path))
}

func buildPartialPattern(name string) string { return filepath.Base(name) + "-*" }

// syncDirectory makes a rename durable. Windows cannot sync a directory.
func syncDirectory(path string) error {
	if runtime.GOOS == "windows" {
		return nil
	}
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}

// Get implements Store.
func (s *DiskStore) Get(_ context.Context, name string) ([]byte, error) {
	return os.ReadFile(filepath.Join(s.directory, name))
}

// Delete implements Store. It also removes the temporary files that a crash left of the object.
func (s *DiskStore) Delete(_ context.Context, name string) error {
	partialNames, err := fs.Glob(os.DirFS(s.directory), partialDirectory+"/"+buildPartialPattern(name))
	if err != nil {
		return err
	}
	for _, fileName := range append(partialNames, name) {
		if err := os.Remove(filepath.Join(s.directory, fileName)); err != nil && !errors.Is(err, fs.ErrNotExist) {
			return err
		}
	}
	return nil
}
