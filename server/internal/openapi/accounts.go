package openapi

import "baton/server/internal/model"

// ConvertError returns the body of a refusal.
func ConvertError(refusal *model.Error) Error {
	return Error{Code: ErrorCode(refusal.Code), Message: refusal.Message, Field: omitEmptyText(refusal.Field)}
}

// ConvertSignIn returns a new session's token and profile.
func ConvertSignIn(signIn model.SignIn) Session {
	return Session{Token: signIn.Token, Profile: ConvertProfile(signIn.User), IsNameDerived: &signIn.IsNameDerived}
}

// ConvertProfile returns a user's own view of their account.
func ConvertProfile(user model.User) Profile {
	return Profile{
		ID:                   user.ID,
		Email:                user.Email,
		DisplayName:          user.DisplayName,
		AvatarKey:            user.AvatarKey,
		Timezone:             user.Timezone,
		IsTimezoneAutomatic:  user.IsTimezoneAutomatic,
		IsEmailVerified:      user.EmailVerifiedAt != nil,
		HasPassword:          user.PasswordHash != "",
		NotificationSettings: NotificationSettings(user.NotificationSettings),
		CreatedAt:            Timestamp(user.CreatedAt),
		UpdatedAt:            Timestamp(user.UpdatedAt),
	}
}
