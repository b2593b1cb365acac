package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"sunwright/server/api"
)

func (h *handlers) SetUpCompany(c *gin.Context) {
	handleJSON(c, http.StatusCreated, func(request api.CompanySetupRequest) (any, error) {
		return h.Identity.SetUpCompany(c.Request.Context(), request, c.ClientIP())
	})
}

func (h *handlers) SignIn(c *gin.Context) {
	handleJSON(c, http.StatusOK, func(request api.SignInRequest) (any, error) {
		return h.Identity.SignIn(c.Request.Context(), request, c.ClientIP())
	})
}

func (h *handlers) RefreshSession(c *gin.Context) {
	handleJSON(c, http.StatusOK, func(request api.RefreshTokenRequest) (any, error) {
		return h.Identity.RefreshSession(c.Request.Context(), request.RefreshToken)
	})
}

func (h *handlers) SignOut(c *gin.Context) {
	handleJSON(c, http.StatusNoContent, func(request api.RefreshTokenRequest) (any, error) {
		return nil, h.Identity.SignOut(c.Request.Context(), request.RefreshToken)
	})
}

func (h *handlers) RequestReset(c *gin.Context) {
	handleJSON(c, http.StatusNoContent, func(request api.ResetRequest) (any, error) {
		return nil, h.Identity.RequestReset(c.Request.Context(), request.Email, c.ClientIP())
	})
}

func (h *handlers) ConfirmReset(c *gin.Context) {
	handleJSON(c, http.StatusOK, func(request api.ResetConfirmRequest) (any, error) {
		return h.Identity.ConfirmReset(c.Request.Context(), request, c.ClientIP())
	})
}

func (h *handlers) InviteUser(c *gin.Context) {
	handleJSON(c, http.StatusCreated, func(request api.InviteRequest) (any, error) {
		return h.Identity.InviteUser(c.Request.Context(), getActor(c), request)
	})
}

func (h *handlers) GetUserActivity(c *gin.Context, id api.ID) {
	activity, err := h.Identity.GetUserActivity(c.Request.Context(), getActor(c), id)
	writeResult(c, http.StatusOK, activity, err)
}
