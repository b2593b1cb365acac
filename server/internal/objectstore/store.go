// Package objectstore keeps binary objects on disk or in an S3-compatible bucket.
package objectstore

import "context"

// Store holds objects under slash-separated names.
type Store interface {
	// Put returns once content is durable.
	Put(ctx context.Context, name string, content []byte) error
	Get(ctx context.Context, name string) ([]byte, error)
	// Delete succeeds if the object does not exist.
	Delete(ctx context.Context, name string) error
}
