package httpapi

import (
	"context"
	"mime"
	"net/http"

	"github.com/gin-gonic/gin"

	"sunwright/server/api"
	"sunwright/server/internal/documents"
)

type renderFunc func(ctx context.Context, request documents.Request) (documents.File, error)

func (h *handlers) GetInvoicePdf(c *gin.Context, id api.ID, params api.GetInvoicePdfParams) {
	writeDocument(c, h.renderer.RenderInvoice, id, params.Locale)
}

func (h *handlers) GetCreditNotePdf(c *gin.Context, id api.ID, params api.GetCreditNotePdfParams) {
	writeDocument(c, h.renderer.RenderCreditNote, id, params.Locale)
}

func (h *handlers) GetPurchaseOrderPdf(c *gin.Context, id api.ID, params api.GetPurchaseOrderPdfParams) {
	writeDocument(c, h.renderer.RenderPurchaseOrder, id, params.Locale)
}

func (h *handlers) GetQuotePdf(c *gin.Context, id api.ID, params api.GetQuotePdfParams) {
	writeDocument(c, h.renderer.RenderQuote, id, params.Locale)
}

func (h *handlers) GetHandoverPdf(c *gin.Context, id api.ID, params api.GetHandoverPdfParams) {
	writeDocument(c, h.renderer.RenderHandover, id, params.Locale)
}

func writeDocument(c *gin.Context, render renderFunc, id string, locale *api.Locale) {
	request := documents.Request{Actor: getActor(c), ID: id}
	if locale != nil {
		request.Locale = *locale
	}
	file, err := render(c.Request.Context(), request)
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.Header("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": file.Name}))
	c.Data(http.StatusOK, "application/pdf", file.Content)
}
