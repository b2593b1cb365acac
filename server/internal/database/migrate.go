package database

import (
	"context"
	"fmt"
	"io/fs"

	"github.com/go-gormigrate/gormigrate/v2"
	"gorm.io/gorm"

	"sunwright/server/migrations"
)

// Migrate applies the pending migrations in one transaction. An advisory lock serializes instances that start together.
func (s *Store) Migrate(ctx context.Context) error {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return err
	}
	steps := make([]*gormigrate.Migration, len(fileNames))
	for index, fileName := range fileNames {
		steps[index] = &gormigrate.Migration{
			ID:      fileName,
			Migrate: func(db *gorm.DB) error { return applyMigrationFile(db, fileName) },
		}
	}
	return s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		if err := db.Exec("SELECT pg_advisory_xact_lock(hashtext('sunwright.migrations'))").Error; err != nil {
			return err
		}
		return gormigrate.New(db, &gormigrate.Options{ValidateUnknownMigrations: true}, steps).Migrate()
	})
}

func applyMigrationFile(db *gorm.DB, fileName string) error {
	statements, err := migrations.Files.ReadFile(fileName)
	if err != nil {
		return err
	}
	if err := db.Exec(string(statements)).Error; err != nil {
		return fmt.Errorf("apply migration %s: %w", fileName, err)
	}
	return nil
}
