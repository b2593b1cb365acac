package httpapi

import (
	"cmp"
	"net/http"

	"github.com/gin-gonic/gin"

	"sunwright/server/api"
	"sunwright/server/internal/audit"
)

const maxAuditPageSize = 200

func (h *handlers) ListAuditLogs(c *gin.Context, params api.ListAuditLogsParams) {
	err := cmp.Or(
		normalizeParameter("entity", "TableName", params.Entity),
		normalizeParameter("user_id", "Id", params.UserID),
		normalizeParameter("action", "AuditAction", params.Action),
		validateLimit(params.Limit, maxAuditPageSize),
	)
	if err != nil {
		abortWithError(c, err)
		return
	}
	page, err := audit.ListLogs(c.Request.Context(), h.Store, getActor(c), params)
	writeResult(c, http.StatusOK, page, err)
}
