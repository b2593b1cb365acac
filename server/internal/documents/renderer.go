// Package documents renders invoices, credit notes, purchase orders, quotes and handover packs as PDFs.
package documents

import (
	"context"

	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
)

// Renderer renders the documents of the rows that a user may read.
type Renderer struct {
	Store *database.Store
	// ReadPhoto returns the image of an uploaded photo.
	ReadPhoto func(ctx context.Context, photo *model.Photo) ([]byte, error)
}

// Request names the row of a document.
type Request struct {
	Actor model.Actor
	ID    string
	// Locale is an optional BCP 47 tag that takes precedence over the user's language.
	Locale string
}

// File is a rendered PDF.
type File struct {
	Name    string
	Content []byte
}

// source holds the rows of one document.
type source interface {
	load(tx *database.Tx, id string) error
	compose(c *composer) content
}

// RenderInvoice renders an invoice with its payments, credit notes and refunds.
func (r *Renderer) RenderInvoice(ctx context.Context, request Request) (File, error) {
	return r.renderSource(ctx, request, &invoiceSource{})
}

// RenderCreditNote renders a credit note.
func (r *Renderer) RenderCreditNote(ctx context.Context, request Request) (File, error) {
	return r.renderSource(ctx, request, &creditNoteSource{})
}

// RenderPurchaseOrder renders a purchase order.
func (r *Renderer) RenderPurchaseOrder(ctx context.Context, request Request) (File, error) {
	return r.renderSource(ctx, request, &purchaseOrderSource{})
}

// RenderQuote renders a quote with its estimate, payment schedule and signature.
func (r *Renderer) RenderQuote(ctx context.Context, request Request) (File, error) {
	return r.renderSource(ctx, request, &quoteSource{})
}

// RenderHandover renders a project's handover pack. It reads the photos after the transaction has ended.
func (r *Renderer) RenderHandover(ctx context.Context, request Request) (File, error) {
	handover := &handoverSource{}
	c, err := r.loadSource(ctx, request, handover)
	if err != nil {
		return File{}, err
	}
	if err := r.loadImages(ctx, handover.photos); err != nil {
		return File{}, err
	}
	return c.renderFile(handover.compose(c))
}

func (r *Renderer) renderSource(ctx context.Context, request Request, rows source) (File, error) {
	c, err := r.loadSource(ctx, request, rows)
	if err != nil {
		return File{}, err
	}
	return c.renderFile(rows.compose(c))
}

// loadSource fills rows from one snapshot, and returns the composer for the request.
func (r *Renderer) loadSource(ctx context.Context, request Request, rows source) (c *composer, err error) {
	err = r.Store.Read(ctx, request.Actor, func(tx *database.Tx) error {
		if err := rows.load(tx, request.ID); err != nil {
			return err
		}
		c, err = newComposer(tx, request.Locale)
		return err
	})
	return c, err
}
