// Package httpapi serves the routes of the OpenAPI file. A handler decodes, calls one service and responds.
package httpapi

import (
	"compress/gzip"
	"fmt"
	"net/http"

	"golang.org/x/sync/semaphore"

	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/documents"
	"sunwright/server/internal/identity"
	"sunwright/server/internal/live"
	"sunwright/server/internal/photos"
	"sunwright/server/internal/syncengine"
)

const minCompressedSize = 4 << 10

// Dependencies are the services that the handlers call.
type Dependencies struct {
	Store    *database.Store
	Engine   *syncengine.Engine
	Identity *identity.Service
	Photos   *photos.Service
	Hub      *live.Hub
}

// handlers implements api.ServerInterface.
type handlers struct {
	Dependencies
	renderer  *documents.Renderer
	pullSlots *semaphore.Weighted
}

// NewHandler returns the API. It reads X-Forwarded-For only from trustedProxies, which are IP addresses or CIDR ranges.
func NewHandler(dependencies Dependencies, trustedProxies []string) (http.Handler, error) {
	gin.SetMode(gin.ReleaseMode)
	router := gin.New()
	if err := router.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("parse trusted proxies: %w", err)
	}
	h := &handlers{
		Dependencies: dependencies,
		renderer:     &documents.Renderer{Store: dependencies.Store, ReadPhoto: dependencies.Photos.ReadImage},
		pullSlots:    semaphore.NewWeighted(maxAdmittedPullCount),
	}
	router.Use(logRequest, setDefaultHeaders, writeError, h.queuePulls, recoverPanic, removeEmptyParameters, h.authenticate)
	router.NoRoute(func(c *gin.Context) { abortWithError(c, apperror.New(api.ErrorCodeNotFound, "Route not found")) })
	api.RegisterHandlersWithOptions(router, h, api.GinServerOptions{ErrorHandler: rejectMalformedParameter})

	compress, err := gzhttp.NewWrapper(gzhttp.MinSize(minCompressedSize), gzhttp.CompressionLevel(gzip.BestSpeed),
		gzhttp.EnableZstd(false), gzhttp.ContentTypes([]string{gin.MIMEJSON}))
	if err != nil {
		return nil, err
	}
	return compress(router), nil
}

func (h *handlers) CheckHealth(c *gin.Context) {
	if err := h.Store.Ping(c.Request.Context()); err != nil {
		abortWithError(c, fmt.Errorf("%w: %w", errDatabaseUnavailable, err))
		return
	}
	c.JSON(http.StatusOK, api.Health{Service: "sunwright"})
}
