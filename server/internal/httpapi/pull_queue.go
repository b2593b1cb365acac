package httpapi

import (
	"net/http"
	"sync"

	"github.com/gin-gonic/gin"
)

// maxAdmittedPullCount is above the engine's limit on page reads, so that pulls with nothing new pass long ones.
const maxAdmittedPullCount = 8

type releasePullKey struct{}

// queuePulls admits a few pulls at a time, before their authentication. Each write wakes every device of its company,
// and their pulls would otherwise take the connections that writes need.
func (h *handlers) queuePulls(c *gin.Context) {
	if c.Request.Method != http.MethodGet || c.FullPath() != "/sync" {
		return
	}
	if err := h.pullSlots.Acquire(c.Request.Context(), 1); err != nil {
		abortWithError(c, err)
		return
	}
	release := sync.OnceFunc(func() { h.pullSlots.Release(1) })
	defer release()
	c.Set(releasePullKey{}, release)
	// The stack that a query grows ends with this goroutine. Each device's connection would keep it.
	var handler sync.WaitGroup
	handler.Go(c.Next)
	handler.Wait()
}

// releasePullSlot admits the next pull, which must not wait for this one's download.
func releasePullSlot(c *gin.Context) { c.MustGet(releasePullKey{}).(func())() }
