package rotation

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sunwright/server/internal/database"
	"sunwright/server/internal/encryption"
	"sunwright/server/internal/model"
)

// batchSize bounds how long a company's writes wait, and a batch of the largest signatures to 20 MB.
const batchSize = 200

// columnCursor moves through one encrypted column in the order of its rows' IDs.
type columnCursor struct {
	table  string
	column string
	cipher *encryption.Cipher
	lastID string
	isDone bool
}

func newColumnCursor(table, column string, cipher *encryption.Cipher) *columnCursor {
	return &columnCursor{table: table, column: column, cipher: cipher, lastID: uuid.Nil.String()}
}

func reencryptCompanies(ctx context.Context, store *database.Store) error {
	var companyIDs []string
	if err := store.QueryAllCompanies(ctx).Table("companies").Pluck("id", &companyIDs).Error; err != nil {
		return err
	}
	for _, companyID := range companyIDs {
		if err := reencryptCompany(ctx, store, companyID); err != nil {
			return fmt.Errorf("re-encrypt company %s: %w", companyID, err)
		}
	}
	slog.Info("columns re-encrypted", "company_count", len(companyIDs))
	return nil
}

// reencryptCompany holds the company's lock for each batch, so it neither overwrites nor deadlocks with a push.
// It records no sync entry, because no plaintext changes.
func reencryptCompany(ctx context.Context, store *database.Store, companyID string) error {
	for _, cursor := range createModelCursors(store.Cipher()) {
		for !cursor.isDone {
			err := store.Write(ctx, model.Actor{CompanyID: companyID}, func(tx *database.Tx) error {
				ids, ciphertexts, err := cursor.readBatch(tx.Query(cursor.table))
				if err != nil {
					return err
				}
				return tx.Execute(cursor.buildUpdate()+" AND stored.company_id = ?", ids, ciphertexts, companyID)
			})
			if err != nil {
				return err
			}
		}
	}
	return nil
}

func createModelCursors(cipher *encryption.Cipher) (cursors []*columnCursor) {
	for _, prototype := range model.Prototypes {
		for _, field := range model.GetSchema(prototype).Fields {
			if model.IsEncrypted(field) {
				cursors = append(cursors, newColumnCursor(prototype.TableName(), field.DBName, cipher))
			}
		}
	}
	return cursors
}

// reencryptOutbox needs no lock, because nothing else updates a payload.
func reencryptOutbox(ctx context.Context, store *database.Store) error {
	cursor := newColumnCursor("outbox", "payload", store.Cipher())
	for !cursor.isDone {
		ids, ciphertexts, err := cursor.readBatch(store.QueryAllCompanies(ctx).Table(cursor.table))
		if err != nil {
			return err
		}
		if _, err := store.Execute(ctx, cursor.buildUpdate(), ids, ciphertexts); err != nil {
			return err
		}
	}
	return nil
}

// readBatch advances over the next rows of query that are under an old key, and returns their new ciphertexts.
func (c *columnCursor) readBatch(query *gorm.DB) (ids database.Array[string], ciphertexts database.Array[[]byte], err error) {
	var rows []struct {
		ID         string
		Ciphertext []byte
	}
	err = query.Select("id, "+c.column+" AS ciphertext").
		Where("id > ? AND "+buildOldKeyCondition(c.column), c.lastID, c.cipher.GetKeyID()).
		Order("id").Limit(batchSize).Scan(&rows).Error
	if err != nil {
		return nil, nil, err
	}
	for _, row := range rows {
		plaintext, err := c.cipher.Decrypt(row.Ciphertext)
		if err != nil {
			return nil, nil, fmt.Errorf("decrypt %s.%s of row %s: %w", c.table, c.column, row.ID, err)
		}
		ids, ciphertexts = append(ids, row.ID), append(ciphertexts, c.cipher.Encrypt(plaintext))
		c.lastID = row.ID
	}
	c.isDone = len(rows) < batchSize
	return ids, ciphertexts, nil
}

// buildUpdate returns a statement whose parameters are the results of readBatch.
func (c *columnCursor) buildUpdate() string {
	return fmt.Sprintf(`
		UPDATE %s AS stored SET %s = batch.ciphertext
		FROM unnest(?::uuid[], ?::bytea[]) AS batch (id, ciphertext) WHERE stored.id = batch.id`, c.table, c.column)
}
