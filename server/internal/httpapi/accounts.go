package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"sunwright/server/api"
)

func (h *handlers) SetUpCompany(c *gin.Context) {
	request, err := decodeRequest[api.CompanySetupRequest](c, "CompanySetupRequest")
	if err != nil {
		abortWithError(c, err)
		return
	}
	session, err := h.Identity.SetUpCompany(c.Request.Context(), request, c.ClientIP())
	writeResult(c, http.StatusCreated, session, err)
}

func (h *handlers) SignIn(c *gin.Context) {
	request, err := decodeRequest[api.SignInRequest](c, "SignInRequest")
	if err != nil {
		abortWithError(c, err)
		return
	}
	session, err := h.Identity.SignIn(c.Request.Context(), request, c.ClientIP())
	writeResult(c, http.StatusOK, session, err)
}

func (h *handlers) RefreshSession(c *gin.Context) {
	request, err := decodeRequest[api.RefreshTokenRequest](c, "RefreshTokenRequest")
	if err != nil {
		abortWithError(c, err)
		return
	}
	session, err := h.Identity.RefreshSession(c.Request.Context(), request.RefreshToken)
	writeResult(c, http.StatusOK, session, err)
}

func (h *handlers) SignOut(c *gin.Context) {
	request, err := decodeRequest[api.RefreshTokenRequest](c, "RefreshTokenRequest")
	if err != nil {
		abortWithError(c, err)
		return
	}
	writeResult(c, http.StatusNoContent, nil, h.Identity.SignOut(c.Request.Context(), request.RefreshToken))
}

func (h *handlers) RequestReset(c *gin.Context) {
	request, err := decodeRequest[api.ResetRequest](c, "ResetRequest")
	if err != nil {
		abortWithError(c, err)
		return
	}
	writeResult(c, http.StatusNoContent, nil, h.Identity.RequestReset(c.Request.Context(), request.Email, c.ClientIP()))
}

func (h *handlers) ConfirmReset(c *gin.Context) {
	request, err := decodeRequest[api.ResetConfirmRequest](c, "ResetConfirmRequest")
	if err != nil {
		abortWithError(c, err)
		return
	}
	session, err := h.Identity.ConfirmReset(c.Request.Context(), request, c.ClientIP())
	writeResult(c, http.StatusOK, session, err)
}

func (h *handlers) InviteUser(c *gin.Context) {
	request, err := decodeRequest[api.InviteRequest](c, "InviteRequest")
	if err != nil {
		abortWithError(c, err)
		return
	}
	user, err := h.Identity.InviteUser(c.Request.Context(), getActor(c), request)
	writeResult(c, http.StatusCreated, user, err)
}

func (h *handlers) GetUserActivity(c *gin.Context, id api.ID) {
	activity, err := h.Identity.GetUserActivity(c.Request.Context(), getActor(c), id)
	writeResult(c, http.StatusOK, activity, err)
}
