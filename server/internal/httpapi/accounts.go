package httpapi

import (
	"context"

	"baton/server/internal/model"
	"baton/server/internal/openapi"
	"baton/server/internal/service"
)

func (h *handler) SignUp(c context.Context, request openapi.SignUpRequestObject) (openapi.SignUpResponseObject, error) {
	signIn, err := h.services.Accounts.SignUp(getRequestContext(c), service.SignUpInput(*request.Body))
	return openapi.SignUp200JSONResponse(openapi.ConvertSignIn(signIn)), err
}

func (h *handler) LogIn(c context.Context, request openapi.LogInRequestObject) (openapi.LogInResponseObject, error) {
	signIn, err := h.services.Accounts.LogIn(getRequestContext(c), request.Body.Email, request.Body.Password)
	return openapi.LogIn200JSONResponse(openapi.ConvertSignIn(signIn)), err
}

func (h *handler) RequestMagicLink(c context.Context, request openapi.RequestMagicLinkRequestObject) (openapi.RequestMagicLinkResponseObject, error) {
	return openapi.RequestMagicLink204Response{}, h.services.Accounts.RequestMagicLink(getRequestContext(c), request.Body.Email)
}

func (h *handler) VerifyMagicLink(c context.Context, request openapi.VerifyMagicLinkRequestObject) (openapi.VerifyMagicLinkResponseObject, error) {
	signIn, err := h.services.Accounts.VerifyMagicLink(getRequestContext(c), service.MagicLinkProof{
		Token: openapi.GetValue(request.Body.Token),
		Email: openapi.GetValue(request.Body.Email),
		Code:  openapi.GetValue(request.Body.Code),
	}, request.Body.Timezone)
	return openapi.VerifyMagicLink200JSONResponse(openapi.ConvertSignIn(signIn)), err
}

func (h *handler) LogOut(c context.Context, request openapi.LogOutRequestObject) (openapi.LogOutResponseObject, error) {
	ctx, command := getCommand(c, request.Params.ClientID)
	return openapi.LogOut204Response{}, h.services.Accounts.LogOut(ctx, command)
}

func (h *handler) GetProfile(c context.Context, _ openapi.GetProfileRequestObject) (openapi.GetProfileResponseObject, error) {
	ctx, userID := getViewer(c)
	user, err := h.services.Accounts.GetProfile(ctx, userID)
	return openapi.GetProfile200JSONResponse(openapi.ConvertProfile(user)), err
}

func (h *handler) UpdateProfile(c context.Context, request openapi.UpdateProfileRequestObject) (openapi.UpdateProfileResponseObject, error) {
	ctx, command := getCommand(c, request.Params.ClientID)
	user, err := h.services.Accounts.UpdateProfile(ctx, command, service.ProfileUpdate{
		DisplayName:          request.Body.DisplayName,
		AvatarKey:            request.Body.AvatarKey,
		RemoveAvatar:         openapi.GetValue(request.Body.RemoveAvatar),
		Timezone:             request.Body.Timezone,
		IsTimezoneAutomatic:  request.Body.IsTimezoneAutomatic,
		NotificationSettings: (*model.NotificationSettings)(request.Body.NotificationSettings),
	})
	return openapi.UpdateProfile200JSONResponse(openapi.ConvertProfile(user)), err
}

func (h *handler) DeleteAccount(c context.Context, request openapi.DeleteAccountRequestObject) (openapi.DeleteAccountResponseObject, error) {
	ctx, command := getCommand(c, request.Params.ClientID)
	return openapi.DeleteAccount204Response{}, h.services.Accounts.DeleteAccount(ctx, command)
}

func (h *handler) SetPassword(c context.Context, request openapi.SetPasswordRequestObject) (openapi.SetPasswordResponseObject, error) {
	ctx, command := getCommand(c, request.Params.ClientID)
	user, err := h.services.Accounts.SetPassword(ctx, command, request.Body.Password, openapi.GetValue(request.Body.CurrentPassword))
	return openapi.SetPassword200JSONResponse(openapi.ConvertProfile(user)), err
}

func (h *handler) VerifyEmail(c context.Context, request openapi.VerifyEmailRequestObject) (openapi.VerifyEmailResponseObject, error) {
	ctx, command := getCommand(c, request.Params.ClientID)
	user, err := h.services.Accounts.VerifyEmail(ctx, command, openapi.GetValue(request.Body.Token), openapi.GetValue(request.Body.Code))
	return openapi.VerifyEmail200JSONResponse(openapi.ConvertProfile(user)), err
}

func (h *handler) RegisterPushToken(c context.Context, request openapi.RegisterPushTokenRequestObject) (openapi.RegisterPushTokenResponseObject, error) {
	ctx, command := getCommand(c, request.Params.ClientID)
	return openapi.RegisterPushToken204Response{}, h.services.Notifications.RegisterPushToken(ctx, command, request.Body.Token, request.Body.Platform)
}
