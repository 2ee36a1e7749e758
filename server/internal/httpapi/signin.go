package httpapi

import (
	"context"

	"walkingfootballsquad.org/server/api"
	"walkingfootballsquad.org/server/internal/account"
)

// SignUp handles POST /auth/signup.
func (h *Handlers) SignUp(ctx context.Context, request api.SignUpRequestObject) (api.SignUpResponseObject, error) {
	credentials := account.Credentials{Email: request.Body.Email, Password: request.Body.Password, ClientIP: getCaller(ctx).clientIP}
	signIn, err := h.Accounts.SignUp(ctx, credentials, request.Body.Name)
	if err != nil {
		return nil, err
	}
	session, err := h.loadSession(ctx, signIn)
	return api.SignUp200JSONResponse(session), err
}

// LogIn handles POST /auth/login.
func (h *Handlers) LogIn(ctx context.Context, request api.LogInRequestObject) (api.LogInResponseObject, error) {
	credentials := account.Credentials{Email: request.Body.Email, Password: request.Body.Password, ClientIP: getCaller(ctx).clientIP}
	signIn, err := h.Accounts.LogIn(ctx, credentials)
	if err != nil {
		return nil, err
	}
	session, err := h.loadSession(ctx, signIn)
	return api.LogIn200JSONResponse(session), err
}

// RequestEmailCode handles POST /auth/code/request.
func (h *Handlers) RequestEmailCode(ctx context.Context, request api.RequestEmailCodeRequestObject) (api.RequestEmailCodeResponseObject, error) {
	return api.RequestEmailCode204Response{}, h.Accounts.SendEmailCode(ctx, request.Body.Email, getCaller(ctx).clientIP)
}

// VerifyEmailCode handles POST /auth/code/verify.
func (h *Handlers) VerifyEmailCode(ctx context.Context, request api.VerifyEmailCodeRequestObject) (api.VerifyEmailCodeResponseObject, error) {
	signIn, err := h.Accounts.VerifyEmailCode(ctx, request.Body.Email, request.Body.Code, getCaller(ctx).UserID)
	if err != nil {
		return nil, err
	}
	session, err := h.loadSession(ctx, signIn)
	return api.VerifyEmailCode200JSONResponse(session), err
}

// LogOut handles POST /auth/logout.
func (h *Handlers) LogOut(ctx context.Context, _ api.LogOutRequestObject) (api.LogOutResponseObject, error) {
	return api.LogOut204Response{}, h.Accounts.RevokeSession(ctx, getCaller(ctx).ID)
}

func (h *Handlers) loadSession(ctx context.Context, signIn account.SignIn) (api.Session, error) {
	user, err := h.loadUser(ctx, signIn.UserID)
	return api.Session{Token: signIn.Token, User: user, CredentialsReset: signIn.CredentialsReset}, err
}
