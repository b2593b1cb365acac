package httpapi

import (
	"cmp"
	"database/sql/driver"
	"errors"
	"io"
	"math"
	"net"
	"net/http"
	"strconv"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgconn"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/ratelimit"
)

// shutdownCodePrefix starts the SQLSTATE codes with which PostgreSQL ends a session.
const shutdownCodePrefix = "57P"

var errDatabaseUnavailable = apperror.New(api.ErrorCodeUnavailable, "The database is unavailable")

// statusesByCode omits the rejections of business rules, whose status is 409.
var statusesByCode = map[api.ErrorCode]int{
	api.ErrorCodeValidationFailed:   http.StatusBadRequest,
	api.ErrorCodeInvalidCode:        http.StatusBadRequest,
	api.ErrorCodeInvalidImage:       http.StatusBadRequest,
	api.ErrorCodeUnauthorized:       http.StatusUnauthorized,
	api.ErrorCodeInvalidCredentials: http.StatusUnauthorized,
	api.ErrorCodeAccountDeactivated: http.StatusUnauthorized,
	api.ErrorCodeForbidden:          http.StatusForbidden,
	api.ErrorCodeNotFound:           http.StatusNotFound,
	api.ErrorCodePayloadTooLarge:    http.StatusRequestEntityTooLarge,
	api.ErrorCodeRateLimited:        http.StatusTooManyRequests,
	api.ErrorCodeInternalError:      http.StatusInternalServerError,
	api.ErrorCodeUnavailable:        http.StatusServiceUnavailable,
}

// abortWithError ends the request. The writeError middleware writes the response.
func abortWithError(c *gin.Context, err error) {
	_ = c.Error(err) // It returns its argument, wrapped.
	c.Abort()
}

// writeResult responds with err if it is set, and otherwise with body as JSON.
func writeResult(c *gin.Context, status int, body any, err error) {
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.JSON(status, body)
}

// writeError is the one place where an error becomes a status and an ApiError.
func writeError(c *gin.Context) {
	c.Next()
	if len(c.Errors) == 0 || c.Writer.Written() {
		return
	}
	err := c.Errors.Last().Err
	if exceeded, isRateLimited := errors.AsType[*ratelimit.ExceededError](err); isRateLimited {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(exceeded.RetryAfter.Seconds()))))
	}
	rejection := convertToAppError(err)
	body := api.APIError{Code: rejection.Code, Message: rejection.Message}
	if rejection.Field != "" {
		body.Field = &rejection.Field
	}
	c.JSON(cmp.Or(statusesByCode[rejection.Code], http.StatusConflict), body)
}

func convertToAppError(err error) *apperror.Error {
	if rejection, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		return rejection
	}
	if isDatabaseOutage(err) {
		return errDatabaseUnavailable
	}
	return apperror.New(api.ErrorCodeInternalError, "The server could not complete the request")
}

// isDatabaseOutage reports whether err is a refused or lost connection. The errors of the object store
// and of the request body are already rejections, so only PostgreSQL's reach it.
func isDatabaseOutage(err error) bool {
	_, isConnectErr := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkErr := errors.AsType[*net.OpError](err)
	postgresErr, isPostgresErr := errors.AsType[*pgconn.PgError](err)
	isShutdown := isPostgresErr && strings.HasPrefix(postgresErr.Code, shutdownCodePrefix)
	return isConnectErr || isNetworkErr || isShutdown || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, driver.ErrBadConn)
}

// rejectMalformedParameter drops the generated error, which echoes the parameter's value.
func rejectMalformedParameter(c *gin.Context, _ error, _ int) {
	abortWithError(c, apperror.New(api.ErrorCodeValidationFailed, "A path or query parameter is malformed"))
}
