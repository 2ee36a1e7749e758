package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"

	"github.com/gin-gonic/gin"
	"github.com/go-playground/validator/v10"

	"walkingfootballsquad.org/server/api"
	"walkingfootballsquad.org/server/internal/apperror"
)

// statusClientClosedRequest is the conventional log status of a request that the client abandoned.
const statusClientClosedRequest = 499

var errBodyTooLarge = apperror.New(apperror.KindTooLarge, "body_too_large", "the request body exceeds 256 KB")

var statusByKind = map[apperror.Kind]int{
	apperror.KindInvalid:         http.StatusBadRequest,
	apperror.KindUnauthenticated: http.StatusUnauthorized,
	apperror.KindForbidden:       http.StatusForbidden,
	apperror.KindNotFound:        http.StatusNotFound,
	apperror.KindConflict:        http.StatusConflict,
	apperror.KindTooLarge:        http.StatusRequestEntityTooLarge,
	apperror.KindRateLimited:     http.StatusTooManyRequests,
	apperror.KindUnavailable:     http.StatusServiceUnavailable,
}

// toErrorResponse hides the text of any error that is not an apperror.Error.
func toErrorResponse(err error) (int, api.ErrorBody) {
	if refusal, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		return statusByKind[refusal.Kind], api.ErrorBody{Code: refusal.Code, Message: refusal.Message}
	}
	if errors.Is(err, context.Canceled) {
		return statusClientClosedRequest, api.ErrorBody{Code: "internal_error", Message: "the request was cancelled"}
	}
	return http.StatusInternalServerError, api.ErrorBody{Code: "internal_error", Message: "internal server error"}
}

func writeError(c *gin.Context, err error) {
	status, body := toErrorResponse(err)
	if status >= http.StatusInternalServerError {
		recordError(c, err)
	}
	c.AbortWithStatusJSON(status, body)
}

// recordError adds err to the request's log entry.
func recordError(c *gin.Context, err error) {
	c.Errors = append(c.Errors, &gin.Error{Err: err})
}

func writePanicError(c *gin.Context, recovered any) {
	writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}

func writeParameterError(c *gin.Context, err error, _ int) {
	writeError(c, apperror.NewInvalid("%s", err))
}

func writeBodyError(c *gin.Context, err error) {
	writeError(c, toBindingRefusal(err))
}

// toBindingRefusal describes a JSON decoding or validation error without quoting the input.
func toBindingRefusal(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return errBodyTooLarge
	}
	if fieldErrors, isInvalid := errors.AsType[validator.ValidationErrors](err); isInvalid {
		rule := fieldErrors[0].Tag()
		if parameter := fieldErrors[0].Param(); parameter != "" {
			rule += "=" + parameter
		}
		return apperror.NewInvalid("field %s fails rule %q", fieldErrors[0].Field(), rule)
	}
	if typeError, isWrongType := errors.AsType[*json.UnmarshalTypeError](err); isWrongType && typeError.Field != "" {
		return apperror.NewInvalid("field %s has the wrong type", typeError.Field)
	}
	return apperror.NewInvalid("expected a JSON object with well-formed UUIDs and RFC 3339 timestamps")
}
