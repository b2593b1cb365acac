package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"sunwright/server/api"
	"sunwright/server/internal/syncengine"
)

func (h *handlers) PullChanges(c *gin.Context, params api.PullChangesParams) {
	if err := validateLimit(params.Limit, syncengine.MaxPullLimit); err != nil {
		abortWithError(c, err)
		return
	}
	limit := syncengine.MaxPullLimit
	if params.Limit != nil {
		limit = *params.Limit
	}
	if err := h.Identity.RecordSync(c.Request.Context(), getPrincipal(c)); err != nil {
		abortWithError(c, err)
		return
	}
	page, err := h.Engine.Pull(c.Request.Context(), getActor(c), getPrincipal(c).SyncClock, params.Since, limit)
	if err != nil {
		abortWithError(c, err)
		return
	}
	releasePullSlot(c)
	c.Data(http.StatusOK, "application/json; charset=utf-8", page)
}

// PushChanges leaves the validation of each change to the engine, so that a malformed one rejects only itself.
func (h *handlers) PushChanges(c *gin.Context) {
	request, err := decodePushRequest(c)
	if err != nil {
		abortWithError(c, err)
		return
	}
	results, err := h.Engine.Push(c.Request.Context(), getActor(c), request)
	writeResult(c, http.StatusOK, api.PushResponse{Results: results}, err)
}

func (h *handlers) OpenLiveSocket(c *gin.Context) {
	if err := h.Hub.Accept(c.Writer, c.Request); err != nil {
		abortWithError(c, err)
	}
}
